import fc from 'fast-check';
import { replayQuestionStats } from '../../core/analysis/questionStats';
import { finishedAttempt, keysAtA } from './sittings';

const historyFor = (results: string) =>
  [...results].map(result =>
    finishedAttempt([{ C: 0, W: 1, B: null }[result]]),
  );
const statFor = (results: string) =>
  replayQuestionStats(historyFor(results), keysAtA).get('q0');

test.each(['W', 'BB', 'WC', 'WWC', 'BCB', 'WCCB', 'WCCW'])(
  '%s needs attention',
  results => {
    expect(statFor(results).needsAttention).toBe(true);
  },
);

test.each(['B', 'BC', 'C', 'WCC', 'WWCC', 'WWCCC'])(
  '%s needs none',
  results => {
    expect(statFor(results).needsAttention).toBe(false);
  },
);

test('a question counts each time that it is sat', () => {
  expect(statFor('WCCB')).toMatchObject({
    seen: 4,
    correct: 2,
    wrong: 1,
    blank: 1,
    lastResult: 'blank',
  });
});

test('carrying on from earlier stats gives what a whole replay does', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[CWB]{0,12}$/),
      fc.nat(12),
      (results, cut) => {
        const history = historyFor(results);
        const earlier = replayQuestionStats(history.slice(0, cut), keysAtA);
        expect(
          replayQuestionStats(history.slice(cut), keysAtA, earlier),
        ).toEqual(replayQuestionStats(history, keysAtA));
      },
    ),
  );
});
