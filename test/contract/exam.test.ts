import type { Attempt } from '../../core/records/attempt';
import {
  withAnswer,
  withMarkToggled,
  withStrikeToggled,
  withTimeSpent,
} from '../../core/sitting/answerSheet';
import { MINUTE } from '../support/time';
import { onBothBackends } from './support/backends';
import { fullPaper, RIGHT, shortPaper, WRONG } from './support/content';
import { outcome } from './support/outcome';
import { newCandidate, type Phone } from './support/phones';
import {
  afterStart,
  answered,
  finished,
  plainForm,
  shifted,
} from './support/sittings';

onBothBackends(backend => {
  let phone: Phone;
  let sitting: Attempt;
  beforeEach(async () => {
    phone = await newCandidate(backend);
    await phone.unlock(shortPaper);
    sitting = phone.newSitting(shortPaper);
  });

  test.each([
    [100, 20, 95],
    [100, 21, 94.75],
    [0, 140, -35],
    [1, 4, 0],
  ])('%d right and %d wrong score %d', async (right, wrong, score) => {
    await phone.unlock(fullPaper);
    const answers = [...Array(right).fill(RIGHT), ...Array(wrong).fill(WRONG)];
    const stored = await phone.api.putAttempt(
      finished(phone.newSitting(fullPaper), answers),
    );

    expect(stored).toMatchObject({ state: 'submitted', score });
    expect(await phone.attempts()).toEqual([stored]);
  });

  test('a running attempt comes back whole, for another phone to resume', async () => {
    const changed = withAnswer(answered(sitting, [WRONG]), 0, RIGHT, 5_000);
    const noted = withStrikeToggled(withMarkToggled(changed, 1), 1, 4);
    const sheet = withTimeSpent({ ...noted, position: 1, elapsedSec: 9 }, 700);
    await phone.api.putAttempt(sheet);

    expect(await phone.attempts()).toEqual([
      { ...sheet, revision: expect.any(Number) },
    ]);
  });

  test('the score, the owner and the duration are the server’s to set', async () => {
    const classmate = await newCandidate(backend);
    const forged = {
      ...finished(sitting, [WRONG]),
      score: 140,
      uid: classmate.uid,
      durationMin: 600,
    };

    expect(await phone.api.putAttempt(forged)).toMatchObject({
      score: -0.25,
      uid: phone.uid,
      durationMin: 10,
    });
    expect(await classmate.attempts()).toEqual([]);
  });

  test('the plain record form is enough, with a timestamp in any zone', async () => {
    const stored = await phone.api.putAttempt({
      ...plainForm(finished(sitting, [RIGHT, null, WRONG])),
      startedAt: '2026-10-25T02:58:00+02:00',
      submittedAt: '2026-10-25T02:03:00+01:00',
    });

    expect(stored).toMatchObject({
      score: 0.75,
      state: 'submitted',
      submittedAt: '2026-10-25T01:03:00.000Z',
      elapsedSec: 300,
    });
  });

  test.each([
    ['expired_submitted', 1],
    ['expired_submitted', 900],
    ['submitted', 11],
  ] as const)(
    'an attempt sent as %s after %d minutes ends at the deadline',
    async (state, minutes) => {
      const stored = await phone.api.putAttempt({
        ...answered(sitting, [RIGHT]),
        state,
        submittedAt: afterStart(sitting, minutes * MINUTE),
        elapsedSec: minutes * 60,
      });

      expect(stored).toMatchObject({
        state: 'expired_submitted',
        submittedAt: afterStart(sitting, 10 * MINUTE),
        elapsedSec: 600,
        score: 1,
      });
    },
  );

  test('only a phone ends an attempt, so a submit that arrives two hours late keeps its score', async () => {
    await phone.api.putAttempt(sitting);
    backend.clock.advance(120 * MINUTE);
    expect(await phone.attempts()).toMatchObject([{ state: 'in_progress' }]);

    expect(
      await phone.api.putAttempt(finished(sitting, [RIGHT, RIGHT, RIGHT])),
    ).toMatchObject({ state: 'submitted', score: 3 });
  });

  test.each([-400, 400])(
    'a phone whose clock is %d days out loses nothing',
    async days => {
      const skewed = shifted(sitting, days * 24 * 60 * MINUTE);
      await phone.api.putAttempt(skewed);

      expect(
        await phone.api.putAttempt(finished(skewed, [RIGHT, RIGHT])),
      ).toMatchObject({ state: 'submitted', score: 2, elapsedSec: 60 });
    },
  );

  test('an answer stamped before the start, by a clock set back, counts', async () => {
    expect(
      await phone.api.putAttempt({
        ...plainForm(finished(sitting, [RIGHT, RIGHT])),
        changedAt: [1500.5, -60 * MINUTE, null],
      }),
    ).toMatchObject({ score: 2, changedAt: [1500, 0, null] });
  });

  test('a malformed attempt is refused by its field, and changes nothing', async () => {
    const stored = await phone.api.putAttempt(sitting);
    for (const [field, value] of [
      ['answers', [RIGHT]],
      ['answers', [5, null, null]],
      ['startedAt', 'ieri'],
      ['simulationId', null],
    ] as const) {
      await expect(
        phone.api.putAttempt({ ...sitting, [field]: value }),
      ).rejects.toMatchObject({
        code: 'invalid_request',
        message: expect.stringContaining(field),
      });
    }
    expect(await phone.attempts()).toEqual([stored]);
  });

  test('a practice draws on a paper already sat, up to 140 questions', async () => {
    await phone.unlock(fullPaper);
    await phone.api.putAttempt(finished(phone.newSitting(fullPaper), []));
    const practise = (...ids: string[]) =>
      outcome(phone.api.putAttempt(phone.newPractice(...ids)));

    expect(await practise(...fullPaper.questionIds)).toBe('done');
    expect(await practise(...fullPaper.questionIds, 'free-1')).toBe(
      'invalid_request',
    );
  });

  test('a practice finished early keeps only the questions shown, whatever comes late', async () => {
    const practice = phone.newPractice('free-1', 'free-2', 'free-3');
    await phone.api.putAttempt(practice);
    const stored = await phone.api.putAttempt(
      finished(practice, [RIGHT, WRONG]),
    );

    expect(stored).toMatchObject({
      questionIds: ['free-1', 'free-2'],
      score: 0.75,
    });
    expect(await phone.api.putAttempt(practice)).toEqual(stored);
  });
});
