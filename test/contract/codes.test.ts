import { MINUTE } from '../support/time';
import { onBothBackends } from './support/backends';
import { outcome, repeatedly } from './support/outcome';
import {
  guestOf,
  newCandidate,
  newEmail,
  secondPhone,
  type Phone,
} from './support/phones';

const NEW_PASSWORD = 'guardia medica';
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

onBothBackends(backend => {
  let phone: Phone;
  beforeEach(async () => {
    phone = await newCandidate(backend);
  });
  const mailsTo = (email: string) =>
    backend.mails.filter(({ to }) => to === email);
  const askReset = (email = phone.email) =>
    outcome(guestOf(backend).requestPasswordReset(email));
  const reset = (code: string, email = phone.email) =>
    outcome(
      guestOf(backend).confirmPasswordReset({
        email,
        code,
        password: NEW_PASSWORD,
      }),
    );
  const confirm = (code: string) => outcome(phone.api.confirmEmail(code));

  describe.each([
    ['confirmation', () => phone.api.resendEmailCode(), confirm],
    ['reset', askReset, reset],
  ])('a %s code', (_, ask, redeem) => {
    async function freshCode() {
      backend.clock.advance(MINUTE);
      await ask();
      return phone.lastCode();
    }

    test('outlasts four wrong tries and 14 minutes, and works once', async () => {
      const code = await freshCode();
      expect(await repeatedly(4, () => redeem(otherThan(code)))).toEqual(
        Array(4).fill('wrong_code'),
      );
      backend.clock.advance(14 * MINUTE);

      expect(await redeem(code)).toBe('done');
      expect(await redeem(code)).toBe('wrong_code');
    });

    test('is dead after five wrong tries, and the next one starts afresh', async () => {
      const code = await freshCode();
      await repeatedly(5, () => redeem(otherThan(code)));

      expect(await redeem(code)).toBe('wrong_code');
      expect(await redeem(await freshCode())).toBe('done');
    });

    test('is dead after 15 minutes', async () => {
      const code = await freshCode();
      backend.clock.advance(15 * MINUTE);

      expect(await redeem(code)).toBe('wrong_code');
    });
  });

  test('confirmation and reset codes have separate resend waits', async () => {
    backend.clock.advance(20_000);
    await expect(phone.api.resendEmailCode()).rejects.toMatchObject({
      code: 'too_many_tries',
      retryAfterSec: 40,
    });

    expect(await repeatedly(2, askReset)).toEqual(['done', 'done']);
    expect(mailsTo(phone.email)).toHaveLength(2);
  });

  test('a confirmation code resets no password', async () => {
    expect(await reset(phone.lastCode())).toBe('wrong_code');
  });

  test('an unknown address gets the same answers, and no mail', async () => {
    const unknown = newEmail();

    expect(await repeatedly(2, () => askReset(unknown))).toEqual([
      'done',
      'done',
    ]);
    expect(await reset('123456', unknown)).toBe('wrong_code');
    expect(mailsTo(unknown)).toEqual([]);
  });

  test('after a reset the address is confirmed, and older sign-ins are over', async () => {
    await backend.enrol(phone.email);
    await askReset(phone.email.toUpperCase());
    await reset(phone.lastCode());

    expect(await outcome(phone.api.getProfile())).toBe('signed_out');
    expect(await outcome(secondPhone(backend, phone))).toBe(
      'wrong_credentials',
    );
    const { profile } = await secondPhone(backend, phone, NEW_PASSWORD);
    expect(profile).toMatchObject({ emailConfirmed: true, enrolled: true });
  });
});
