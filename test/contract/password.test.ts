import { hashPaperPassword } from '../../core/paperPassword';
import { onBothBackends } from './support/backends';
import { fullPaper, shortPaper, shortQuestions } from './support/content';
import { outcome, repeatedly } from './support/outcome';
import { newCandidate, secondPhone, type Phone } from './support/phones';

const type = ({ api }: Phone, password: string) =>
  api.checkPassword(shortPaper.id, hashPaperPassword(shortPaper.id, password));
const fail = (phone: Phone, times: number) =>
  repeatedly(times, () => type(phone, 'errata'));

onBothBackends(backend => {
  test('only the right password releases the paper, with its keys, and only to that user', async () => {
    const phone = await newCandidate(backend);
    const classmate = await newCandidate(backend);
    expect(await type(phone, 'Perché')).toBe(false);
    expect(await outcome(phone.api.getPaper('short'))).toBe('paper_locked');

    expect(await type(phone, ' perche\u0301 ')).toBe(true);
    expect(await phone.api.getPaper('short')).toMatchObject({
      simulation: { id: 'short', questionIds: shortPaper.questionIds },
      questions: shortQuestions,
    });
    expect(await outcome(classmate.api.getPaper('short'))).toBe('paper_locked');
  });

  test('the fifth failure starts a minute’s wait, on every phone of the user', async () => {
    const phone = await newCandidate(backend);
    expect(await fail(phone, 5)).toEqual(Array(5).fill(false));
    await expect(phone.unlock(shortPaper)).rejects.toMatchObject({
      code: 'too_many_tries',
      retryAfterSec: 60,
    });

    backend.clock.advance(59_000);
    const tablet = await secondPhone(backend, phone);
    await expect(tablet.unlock(shortPaper)).rejects.toMatchObject({
      retryAfterSec: 1,
    });
    backend.clock.advance(1_000);
    expect(await phone.unlock(shortPaper)).toBe(true);
  });

  test('the wait touches neither a classmate nor another paper', async () => {
    const phone = await newCandidate(backend);
    const classmate = await newCandidate(backend);
    await fail(phone, 5);

    expect(await classmate.unlock(shortPaper)).toBe(true);
    expect(await phone.unlock(fullPaper)).toBe(true);
  });

  test('only failures in a row count', async () => {
    const phone = await newCandidate(backend);
    await fail(phone, 4);
    await phone.unlock(shortPaper);
    await fail(phone, 4);

    expect(await phone.unlock(shortPaper)).toBe(true);
  });

  test('of eight tries sent together, five are judged', async () => {
    const phone = await newCandidate(backend);
    const outcomes = await Promise.all(
      [...'abcdefgh'].map(guess => outcome(type(phone, guess))),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(5).fill('done'),
      ...Array(3).fill('too_many_tries'),
    ]);
  });

  test('a password that is not hashed, or an unknown paper, is refused', async () => {
    const { api } = await newCandidate(backend);

    expect(await outcome(api.checkPassword('short', 'perché'))).toBe(
      'invalid_request',
    );
    expect(
      await outcome(api.checkPassword('nowhere', shortPaper.passwordHash)),
    ).toBe('not_found');
  });
});
