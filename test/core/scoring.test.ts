import fc from 'fast-check';
import { currentAverage, historyOf } from '../../core/analysis/history';
import { defaultDurationMin } from '../../core/examFormat';
import { accuracyPercent, scoreText } from '../../core/scoring';
import { withAnswer, withScore } from '../../core/sitting/answerSheet';
import { MINUTE } from '../support/time';
import { finishedAttempt, keysAtA, runningAttempt, START } from './sittings';

const shownScore = attempt => scoreText(withScore(attempt, keysAtA).score);
const sheet = (right, wrong, blank) =>
  finishedAttempt([
    ...Array(right).fill(0),
    ...Array(wrong).fill(1),
    ...Array(blank).fill(null),
  ]);

test.each([
  [100, 20, 20, '95.00'],
  [100, 21, 19, '94.75'],
  [0, 140, 0, '-35.00'],
  [1, 4, 0, '0.00'],
])('%i right, %i wrong and %i blank score %s', (right, wrong, blank, text) => {
  expect(shownScore(sheet(right, wrong, blank))).toBe(text);
});

test('a score is the sum of +1, -0.25 and 0', () => {
  const answers = fc.array(fc.option(fc.nat(4)), {
    minLength: 1,
    maxLength: 40,
  });
  fc.assert(
    fc.property(answers, given => {
      const points = given.map(answer =>
        answer === null ? 0 : answer === 0 ? 1 : -0.25,
      );
      expect(withScore(finishedAttempt(given), keysAtA).score).toBe(
        points.reduce((a, b) => a + b, 0),
      );
    }),
  );
});

test('option A is an answer, and a cleared answer costs nothing', () => {
  let attempt = withAnswer(runningAttempt(2), 0, 0, 0);
  attempt = withAnswer(withAnswer(attempt, 1, 3, 0), 1, null, 0);
  expect(attempt.answers).toEqual([0, null]);
  expect(shownScore(attempt)).toBe('1.00');
});

test('a right answer changed to a wrong one takes the penalty', () => {
  expect(
    shownScore(withAnswer(withAnswer(runningAttempt(1), 0, 0, 0), 0, 2, 0)),
  ).toBe('-0.25');
});

test('a tiny negative figure never shows as -0.00', () => {
  expect([-0, -0.004].map(scoreText)).toEqual(['0.00', '0.00']);
});

test.each([
  [29, 100, 29],
  [58, 100, 58],
  [20, 30, 66],
  [87, 125, 69],
])('%i of %i is %i%%', (correct, questions, percent) => {
  expect(
    accuracyPercent({ correct, wrong: 1, blank: questions - correct - 1 }),
  ).toBe(percent);
});

test('a paper without a duration keeps the official pace', () => {
  expect([140, 60, 1].map(defaultDurationMin)).toEqual([210, 90, 2]);
});

test('the average takes the last five simulations, on the scale of 140', () => {
  const sat = (day, score, questions, kind = 'simulation') => ({
    ...sheet(0, 0, questions),
    id: `day-${day}`,
    submittedAt: new Date(START + day * 1440 * MINUTE).toISOString(),
    score,
    kind,
  });
  const attempts = [
    sat(0, 0, 140),
    ...[1, 2, 3, 4].map(day => sat(day, 70, 140)),
    sat(5, 20, 40),
    sat(6, 10, 10, 'practice'),
  ];
  expect(currentAverage(historyOf(attempts.reverse()))).toBe(70);
  expect(currentAverage(historyOf([sat(1, 10, 10, 'practice')]))).toBeNull();
});
