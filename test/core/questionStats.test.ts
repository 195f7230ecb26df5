import fc from 'fast-check';
import { replayQuestionStats } from '../../core/analysis/questionStats';
import { createStatsReplay } from '../../core/analysis/statsReplay';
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

test('every sitting of a question adds to its record', () => {
  expect(statFor('WCCB')).toMatchObject({
    seen: 4,
    correct: 2,
    wrong: 1,
    blank: 1,
    lastResult: 'blank',
  });
});

test('a replay that keeps its place agrees with a whole one, and never changes stats that it gave', () => {
  const steps = ['sit', 'delete', 'confirm', 'key', 'advance', 'read'];
  const step = fc.tuple(fc.constantFrom(...steps), fc.nat(2), fc.nat(1));
  fc.assert(
    fc.property(fc.array(step, { minLength: 30, maxLength: 60 }), script => {
      const replay = createStatsReplay();
      const given = [];
      let history = [];
      let index = new Map();
      for (const [action, n, correctIndex] of script) {
        const id = `q${n}`;
        if (action === 'sit')
          history = [...history, finishedAttempt([n, correctIndex, null])];
        if (action === 'delete') history = history.toSpliced(n, 1);
        if (action === 'confirm') history = history.map(sat => ({ ...sat }));
        if (action === 'key')
          index = new Map(index).set(id, { id, correctIndex });
        if (action === 'advance') replay.advance(history, index, n);
        if (action === 'read')
          given.push([
            replay.statsOf(history, index),
            replayQuestionStats(history, index),
          ]);
      }
      for (const [stats, whole] of given) expect(stats).toEqual(whole);
    }),
  );
});

test('neither the server’s copy of an attempt nor a new paper replays the history', () => {
  const replay = createStatsReplay();
  const [attempt] = historyFor('W');
  const index = new Map().set('q0', { id: 'q0', correctIndex: 0 });
  const stats = replay.statsOf([attempt], index);
  const grown = new Map(index).set('q9', { id: 'q9', correctIndex: 0 });
  expect(replay.statsOf([{ ...attempt, revision: 7 }], grown)).toBe(stats);
});
