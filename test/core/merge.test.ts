import fc from 'fast-check';
import {
  attemptUploadSchema,
  MAX_SUPERSEDED_PER_QUESTION,
} from '../../core/records/attempt';
import { firstAnswersOf } from '../../core/sitting/answerLog';
import {
  endPractice,
  endSimulation,
  withAnswer,
  withMarkToggled,
  withTimeSpent,
} from '../../core/sitting/answerSheet';
import { mergeAttempt } from '../../core/sitting/merge';
import { MINUTE } from '../support/time';
import { runningAttempt, STARTED_AT } from './sittings';

const blank = runningAttempt(3);
const outcome = ({ answers, changedAt, state, submittedAt }) => ({
  answers,
  changedAt,
  state,
  submittedAt,
});
const withoutStamps = ({ changedAt, superseded, ...copy }) => copy;

/** One phone's copy. Each phone stamps in its own hundred of each second, so none tie. */
const copyFrom = (phone: number) =>
  fc
    .tuple(
      fc.array(fc.tuple(fc.nat(2), fc.option(fc.nat(4)), fc.nat(30))),
      fc.option(fc.nat(200)),
    )
    .map(([changes, endSec]) => {
      let copy = blank;
      let second = 0;
      for (const [position, answer, pause] of changes) {
        second += 1 + pause;
        copy = withAnswer(copy, position, answer, second * 1000 + phone * 100);
      }
      return endSec === null ? copy : endSimulation(copy, endSec * 1000);
    });

test('copies give one outcome in any order, and a repeat changes nothing', () => {
  fc.assert(
    fc.property(copyFrom(1), copyFrom(2), copyFrom(3), (a, b, c) => {
      const merged = [a, b, c].reduce(mergeAttempt, blank);
      expect(outcome([c, a, b].reduce(mergeAttempt, blank))).toEqual(
        outcome(merged),
      );
      expect(outcome([b, c, a, b].reduce(mergeAttempt, blank))).toEqual(
        outcome(merged),
      );
      expect(mergeAttempt(merged, c)).toEqual(merged);
    }),
    { numRuns: 300 },
  );
});

test('in a tie the stored answer stays, and marks follow the upload', () => {
  const merged = mergeAttempt(
    withAnswer(blank, 0, 1, 500),
    withMarkToggled(withAnswer(blank, 0, 2, 500), 1),
  );
  expect(merged).toMatchObject({
    answers: [1, null, null],
    marked: [false, true, false],
  });
});

test('an earlier end brings back the answer that stood then', () => {
  const carriedOn = withAnswer(withAnswer(blank, 0, 1, 40_000), 0, 2, 100_000);
  expect(mergeAttempt(carriedOn, endSimulation(blank, 50_000))).toMatchObject({
    answers: [1, null, null],
    elapsedSec: 50,
  });
});

test('unstamped answers win while the attempt runs, and never after', () => {
  const stored = withAnswer(blank, 0, 1, 500);
  const upload = withoutStamps({ ...blank, answers: [null, 4, null] });
  expect(mergeAttempt(stored, upload).answers).toEqual([null, 4, null]);
  const ended = endSimulation(stored, MINUTE);
  expect(mergeAttempt(ended, upload)).toEqual(ended);
});

test('a submit from a clock set back keeps its answers and has no negative duration', () => {
  const upload = {
    ...withAnswer(blank, 0, 1, 5_000),
    state: 'submitted',
    submittedAt: '2027-01-12T07:00:00.000Z',
    elapsedSec: -3600,
  };
  expect(mergeAttempt(blank, upload)).toMatchObject({
    answers: [1, null, null],
    elapsedSec: 5,
  });
});

test('endless changes of mind stay within what the server takes, first answer included', () => {
  let attempt = withAnswer(blank, 0, 4, 0);
  for (let i = 0; i < 100; i++) attempt = withAnswer(attempt, 0, i % 2, 0);
  expect(attempt.superseded).toHaveLength(MAX_SUPERSEDED_PER_QUESTION);
  expect(firstAnswersOf(attempt)).toEqual([4, null, null]);
  expect(attemptUploadSchema.safeParse(attempt).success).toBe(true);
});

describe('a practice', () => {
  const practice = feedback =>
    withTimeSpent(
      runningAttempt(4, { simulationId: null, durationMin: null, feedback }),
      0,
    );

  test('finished early drops the questions never shown', () => {
    const jumped = withTimeSpent({ ...practice('end'), position: 2 }, 10);
    const ended = endPractice(
      withAnswer(withAnswer(jumped, 2, 1, 10), 2, 3, 20),
      0,
    );
    expect(ended).toMatchObject({
      questionIds: ['q0', 'q2'],
      answers: [null, 3],
      submittedAt: STARTED_AT,
    });
    expect(firstAnswersOf(ended)).toEqual([null, 1]);
    expect(mergeAttempt(jumped, ended)).toEqual(ended);
  });

  test('with immediate feedback takes no second answer', () => {
    const answered = withAnswer(practice('immediate'), 0, 1, 0);
    expect(withAnswer(answered, 0, 0, 10)).toBe(answered);
  });
});
