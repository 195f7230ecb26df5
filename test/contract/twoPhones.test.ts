import type { Attempt } from '../../core/records/attempt';
import {
  endSimulation,
  withAnswer,
  withMarkToggled,
} from '../../core/sitting/answerSheet';
import { MINUTE } from '../support/time';
import { onBothBackends } from './support/backends';
import { RIGHT, shortPaper, WRONG } from './support/content';
import { outcome } from './support/outcome';
import { newCandidate, secondPhone, type Phone } from './support/phones';
import { afterStart, answered, finished, plainForm } from './support/sittings';

onBothBackends(backend => {
  let phone: Phone;
  let tablet: Phone;
  let sitting: Attempt;
  beforeEach(async () => {
    phone = await newCandidate(backend);
    tablet = await secondPhone(backend, phone);
    await phone.unlock(shortPaper);
    sitting = phone.newSitting(shortPaper);
  });

  test('a repeat changes nothing, not even the revision', async () => {
    for (const copy of [
      answered(sitting, [RIGHT]),
      finished(sitting, [RIGHT]),
    ]) {
      const [first, second] = await Promise.all([
        phone.api.putAttempt(copy),
        phone.api.putAttempt(copy),
      ]);

      expect(second).toEqual(first);
      expect(await phone.attempts()).toEqual([first]);
    }
    expect(
      (await phone.api.listQuestionStats()).map(({ seen }) => seen),
    ).toEqual([1, 1, 1]);
  });

  test('the later stamp wins, a clear included, and a tie keeps the stored answer', async () => {
    await phone.api.putAttempt({
      ...sitting,
      answers: [1, 1, 1],
      changedAt: [20, 20, 20],
    });
    const merged = await tablet.api.putAttempt({
      ...sitting,
      answers: [2, 2, null],
      changedAt: [10, 20, 30],
    });

    expect(merged).toMatchObject({
      answers: [1, 1, null],
      changedAt: [20, 20, 30],
    });
  });

  test('copies that arrive together lose no answer', async () => {
    await Promise.all(
      [phone, tablet, phone].map(({ api }, position) =>
        api.putAttempt(withAnswer(sitting, position, RIGHT, 1_000)),
      ),
    );

    expect(await phone.attempts()).toMatchObject([
      { answers: [RIGHT, RIGHT, RIGHT] },
    ]);
  });

  test('marks follow the latest upload, which clears no answer it never touched', async () => {
    await phone.api.putAttempt(withMarkToggled(answered(sitting, [RIGHT]), 0));

    expect(
      await tablet.api.putAttempt(withMarkToggled(sitting, 2)),
    ).toMatchObject({
      answers: [RIGHT, null, null],
      marked: [false, false, true],
    });
  });

  test.each(['first', 'last'])(
    'the earliest end stands when it arrives %s, with the answers given before it',
    async order => {
      const early = endSimulation(
        withAnswer(sitting, 0, RIGHT, MINUTE),
        3 * MINUTE,
      );
      let late = withAnswer(sitting, 1, RIGHT, 2 * MINUTE);
      late = withAnswer(late, 1, WRONG, 4 * MINUTE);
      late = endSimulation(withAnswer(late, 2, RIGHT, 5 * MINUTE), 6 * MINUTE);
      const [first, last] = order === 'first' ? [early, late] : [late, early];
      await phone.api.putAttempt(first);

      expect(await tablet.api.putAttempt(last)).toMatchObject({
        submittedAt: afterStart(sitting, 3 * MINUTE),
        answers: [RIGHT, RIGHT, null],
        score: 2,
      });
    },
  );

  test('a phone that still has the exam open gets the result, and changes nothing', async () => {
    const result = await phone.api.putAttempt(finished(sitting, [RIGHT]));
    const stillOpen = withMarkToggled(
      withAnswer(sitting, 1, RIGHT, 2 * MINUTE),
      1,
    );

    expect(await tablet.api.putAttempt(stillOpen)).toEqual(result);
  });

  test('unstamped answers win while the attempt runs, and never after', async () => {
    const plain = plainForm(answered(sitting, [null, WRONG]));
    await phone.api.putAttempt(answered(sitting, [RIGHT, RIGHT]));
    const replaced = await tablet.api.putAttempt(plain);
    expect(replaced.answers).toEqual([null, WRONG, null]);

    const result = await phone.api.putAttempt(finished(replaced, []));
    expect(
      await tablet.api.putAttempt({ ...plain, answers: [RIGHT, RIGHT, RIGHT] }),
    ).toEqual(result);
  });

  test('a second running simulation is refused, and both are kept once they end', async () => {
    const second = tablet.newSitting(shortPaper);
    await phone.api.putAttempt(sitting);
    expect(await outcome(tablet.api.putAttempt(second))).toBe(
      'already_running',
    );

    await tablet.api.putAttempt(finished(second, [WRONG]));
    await phone.api.putAttempt(finished(sitting, [RIGHT]));
    expect(await phone.attempts()).toMatchObject([
      { score: -0.25 },
      { score: 1 },
    ]);
  });

  test('of two simulations started together, one runs', async () => {
    const outcomes = await Promise.all(
      [phone, tablet].map(each =>
        outcome(each.api.putAttempt(each.newSitting(shortPaper))),
      ),
    );

    expect(outcomes.sort()).toEqual(['already_running', 'done']);
  });

  test('a running simulation blocks no practice, and no simulation past its deadline', async () => {
    await phone.api.putAttempt(sitting);
    expect(
      await outcome(tablet.api.putAttempt(tablet.newPractice('free-1'))),
    ).toBe('done');

    backend.clock.advance(10 * MINUTE);
    expect(
      await outcome(tablet.api.putAttempt(tablet.newSitting(shortPaper))),
    ).toBe('done');
  });
});
