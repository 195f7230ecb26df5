import { MINUTE } from '../support/time';
import { onBothBackends } from './support/backends';
import { outcome, repeatedly } from './support/outcome';
import {
  guestOf,
  newCandidate,
  newEmail,
  PASSWORD,
  secondPhone,
} from './support/phones';

onBothBackends(backend => {
  const outliveAccessTokens = () => backend.clock.advance(16 * MINUTE);
  const login = (email: string, password: string) =>
    outcome(guestOf(backend).login({ email, password }));

  test('a new account is an Italian-speaking free candidate, under a trimmed, lower-case address', async () => {
    const { profile } = await newCandidate(backend, ' Anna.Neri@Example.org ');

    expect(profile).toEqual({
      uid: expect.any(String),
      email: 'anna.neri@example.org',
      language: 'it',
      enrolled: false,
      emailConfirmed: false,
      dataEpoch: 0,
      createdAt: new Date(backend.clock.now()).toISOString(),
    });
    expect(await login('ANNA.NERI@example.org ', PASSWORD)).toBe('done');
    expect(await outcome(newCandidate(backend, 'anna.NERI@example.org'))).toBe(
      'email_taken',
    );
  });

  test.each([
    [7, 'invalid_request'],
    [8, 'done'],
    [128, 'done'],
    [129, 'invalid_request'],
  ])('a password of %d characters: %s', async (length, expected) => {
    const registration = { email: newEmail(), password: 'a'.repeat(length) };

    expect(await outcome(guestOf(backend).register(registration))).toBe(
      expected,
    );
  });

  test('ten wrong passwords make that address wait, known or not, and nobody else', async () => {
    const { email } = await newCandidate(backend);
    const classmate = await newCandidate(backend);
    for (const address of [email, newEmail()]) {
      expect(await repeatedly(10, () => login(address, 'errata'))).toEqual(
        Array(10).fill('wrong_credentials'),
      );
      expect(await login(address, PASSWORD)).toBe('too_many_tries');
    }
    expect(await login(classmate.email, PASSWORD)).toBe('done');

    backend.clock.advance(15 * MINUTE);
    expect(await login(email, PASSWORD)).toBe('done');
  });

  test('a guest can check the server’s health, and read nothing', async () => {
    expect(await outcome(guestOf(backend).checkHealth())).toBe('done');
    expect(await outcome(guestOf(backend).listSimulations())).toBe(
      'signed_out',
    );
  });

  test('the language chosen before registering can be changed, for every phone', async () => {
    const { profile } = await guestOf(backend).register({
      email: newEmail(),
      password: PASSWORD,
      language: 'en',
    });
    expect(profile.language).toBe('en');

    const phone = await newCandidate(backend);
    const changed = await phone.api.setLanguage('en');
    expect(changed).toEqual({ ...phone.profile, language: 'en' });
    expect((await secondPhone(backend, phone)).profile).toEqual(changed);
  });

  test('five calls that meet an expired token share one refresh', async () => {
    const { api, tokens, profile } = await newCandidate(backend);
    const replace = jest.spyOn(tokens, 'replace');
    outliveAccessTokens();

    expect(
      await Promise.all(Array.from({ length: 5 }, () => api.getProfile())),
    ).toEqual(Array(5).fill(profile));
    expect(replace).toHaveBeenCalledTimes(1);
  });

  test('a refresh whose reply was lost can be repeated, until its successor is used', async () => {
    const { api, tokens } = await newCandidate(backend);
    const first = tokens.current();
    const callLater = () => {
      outliveAccessTokens();
      return outcome(api.getProfile());
    };
    await callLater();
    await tokens.replace(first);
    expect(await repeatedly(2, callLater)).toEqual(['done', 'done']);
    expect(tokens.expire).not.toHaveBeenCalled();

    await tokens.replace(first);
    expect(await callLater()).toBe('signed_out');
  });

  test('signing out ends that phone’s sign-in alone', async () => {
    const phone = await newCandidate(backend);
    const tablet = await secondPhone(backend, phone);
    await repeatedly(2, () =>
      phone.api.logout(phone.tokens.current().refreshToken),
    );

    expect(await outcome(phone.api.getProfile())).toBe('signed_out');
    expect(phone.tokens.expire).toHaveBeenCalledTimes(1);
    expect(await outcome(tablet.api.getProfile())).toBe('done');
  });
});
