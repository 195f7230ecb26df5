import fc from 'fast-check';
import { replayQuestionStats } from '../../core/analysis/questionStats';
import {
  lastStarredFirst,
  mistakesByDay,
  needingAttention,
  outcomesByQuestion,
} from '../../core/practice/lists';
import { finishedAttempt, keysAtA } from './sittings';

/** One letter a question, from `q0` on, at a local time in October 2026. */
const sat = (results: string, day = 1, hour = 12) => ({
  ...finishedAttempt(
    [...results].map(result => ({ C: 0, W: 1, B: null })[result]),
  ),
  submittedAt: new Date(2026, 9, day, hour, 30).toISOString(),
});
const statsOf = history => replayQuestionStats(history, keysAtA);
const NONE_SEALED = new Set<string>();

test('a mistake belongs to the local day of its last result', () => {
  const stats = statsOf([
    sat('WWWWW', 24, 23),
    sat('WWBC', 25, 0),
    sat('WW', 25, 23),
    sat('B', 26, 0),
  ]);
  expect(mistakesByDay(stats, NONE_SEALED)).toEqual([
    { day: '2026-10-26', questionIds: ['q0'], wrong: 0, blank: 1 },
    { day: '2026-10-25', questionIds: ['q1', 'q2'], wrong: 1, blank: 1 },
    { day: '2026-10-24', questionIds: ['q4'], wrong: 1, blank: 0 },
  ]);
});

test('the most often missed lead, each with its results in order', () => {
  const history = [sat('CWWW', 1), sat('CCB', 2), sat('W', 3)];
  const ids = needingAttention(statsOf(history), NONE_SEALED);
  expect([...outcomesByQuestion(history, keysAtA, ids)]).toEqual([
    ['q2', ['wrong', 'blank']],
    ['q0', ['correct', 'correct', 'wrong']],
    ['q1', ['wrong', 'correct']],
    ['q3', ['wrong']],
  ]);
});

test('each list holds its questions once, and no sealed one', () => {
  fc.assert(
    fc.property(
      fc.array(fc.stringMatching(/^[CWB]{1,5}$/)),
      fc.subarray(['q0', 'q1', 'q2']),
      (papers, sealedIds) => {
        const stats = statsOf(
          papers.map((results, i) => sat(results, 1, 9 * i)),
        );
        const sealed = new Set(sealedIds);
        const idsWhere = holds =>
          [...stats.keys()].filter(
            id => !sealed.has(id) && holds(stats.get(id)),
          );
        expect(
          mistakesByDay(stats, sealed)
            .flatMap(day => day.questionIds)
            .sort(),
        ).toEqual(idsWhere(stat => stat.lastResult !== 'correct'));
        expect(needingAttention(stats, sealed).sort()).toEqual(
          idsWhere(stat => stat.needsAttention),
        );
      },
    ),
  );
});

test('favorites run from the last starred, whatever the time zone', () => {
  expect(
    lastStarredFirst([
      { questionId: 'q0', addedAt: '2026-10-01T10:00:00+02:00' },
      { questionId: 'q1', addedAt: '2026-10-01T09:00:00Z' },
    ]),
  ).toEqual(['q1', 'q0']);
});
