import fc from 'fast-check';
import { breakdownOf, secondsPerQuestion } from '../../core/analysis/breakdown';
import { replayQuestionStats } from '../../core/analysis/questionStats';
import { changeFromPrevious } from '../../core/analysis/series';
import { pointsLost } from '../../core/analysis/standing';
import { techniqueOf, wasInterrupted } from '../../core/analysis/technique';
import { weakestSubjects } from '../../core/analysis/weakest';
import { suggestedSet } from '../../core/practice/suggestedSet';
import { attemptScoreText, scoreOf } from '../../core/scoring';
import { withAnswer } from '../../core/sitting/answerSheet';
import { runningAttempt } from '../core/sittings';
import { anyCounts, index, nameOf, paper, practice, tally } from './papers';

const weakestOf = (subjects, names = nameOf) =>
  weakestSubjects(breakdownOf(paper(subjects), index), names).map(
    ({ subjectId }) => subjectId,
  );

test('subject scores add up to the total, and points lost to the rest', () => {
  fc.assert(
    fc.property(anyCounts, counts => {
      const attempt = paper(counts);
      const parts = [...breakdownOf(attempt, index).subjects.values()];
      const sum = figure =>
        parts.reduce((total, part) => total + figure(part.tally), 0);
      expect(sum(scoreOf)).toBe(attempt.score);
      expect(sum(pointsLost)).toBe(attempt.questionIds.length - attempt.score);
    }),
  );
});

test('a score shows its total unless the paper is a full one', () => {
  expect(attemptScoreText(paper({ a: [100, 21, 19] }))).toBe('94.75');
  expect(attemptScoreText(paper({ a: [4, 0, 1] }))).toBe('4.00 / 5');
});

describe('the three weakest subjects', () => {
  test('nine misses in fourteen count for more than a lone one', () => {
    expect(weakestOf({ a: [0, 1], b: [5, 5, 4], c: [93, 32] })).toEqual([
      'b',
      'a',
      'c',
    ]);
    expect(pointsLost(tally(5, 5, 4))).toBe(10.25);
  });

  test('among equals the costlier leads, and then the alphabet', () => {
    const names = {
      a: 'Urologia',
      b: 'Ematologia',
      c: 'Pediatria',
      d: 'anestesia',
    };
    expect(
      weakestOf(
        { a: [1, 0, 2], b: [1, 0, 2], c: [1, 2], d: [1, 0, 2] },
        id => names[id],
      ),
    ).toEqual(['c', 'd', 'b']);
  });

  test('a flawless subject is left out', () => {
    expect(weakestOf({ a: [1], b: [60, 1], c: [0, 70] })).toEqual(['c', 'b']);
    expect(weakestOf({ a: [10], b: [4] })).toEqual([]);
  });

  test('an all-blank paper lists its largest subjects', () => {
    expect(
      weakestOf({ a: [0, 0, 2], b: [0, 0, 9], c: [0, 0, 4], d: [0, 0, 7] }),
    ).toEqual(['b', 'd', 'c']);
  });
});

test('a suggested set takes the missed, the unseen, then those seen longest ago', () => {
  const history = [
    paper({ a: [3, 1, 1], b: [0, 1] }, 0),
    practice({ a: [1] }, 1),
  ];
  const stats = replayQuestionStats(history, index);
  const bank = [...index.values()];
  const small = bank.filter(({ id }) => /^[ab][0-5]$/.test(id));

  expect(suggestedSet(small, stats, { subjectId: 'a' })).toEqual([
    'a3',
    'a4',
    'a5',
    'a1',
    'a2',
    'a0',
  ]);
  expect(
    suggestedSet(small, stats, { subjectId: 'a', topicId: 'odd' }),
  ).toEqual(['a3', 'a5', 'a1']);
  expect(suggestedSet(bank, stats, { subjectId: 'a' })).toHaveLength(20);
});

test('the change is from the simulation before, on the scale of 140', () => {
  const history = [
    paper({ a: [70, 0, 70] }, 0),
    practice({ a: [1] }, 1),
    paper({ a: [4, 0, 1] }, 2),
    paper({ a: [100, 20, 20] }, 3),
  ];
  expect(
    history.map(attempt => changeFromPrevious(attempt, history)?.points),
  ).toEqual([undefined, undefined, 42, -17]);
});

describe('exam technique', () => {
  test('compares the first option chosen with the one that stood', () => {
    const choices = [
      [0, 1],
      [2, 0],
      [1, null, 0],
      [0, 1, 0],
      [0, null],
      [1, 2],
      [],
    ];
    let attempt = runningAttempt(0, {
      questionIds: choices.map((_, i) => `a${i}`),
    });
    choices.forEach((answers, position) =>
      answers.forEach(
        answer => (attempt = withAnswer(attempt, position, answer, 0)),
      ),
    );
    expect(techniqueOf(attempt, index)).toEqual({
      penalties: 2,
      penaltyPoints: 0.5,
      rightToWrong: 1,
      wrongToRight: 2,
      neverOpened: 1,
      slowSubjects: [],
    });
  });

  test('a subject is slow by its pace, not by its size', () => {
    const slowIn = (...seconds: number[]) =>
      techniqueOf(
        paper({ a: [4], b: [2, 0, 1] }, 0, {
          spentMs: seconds.map(each => each * 1000),
        }),
        index,
      ).slowSubjects.map(part => [part.subjectId, secondsPerQuestion(part)]);
    expect(slowIn(70, 70, 70, 70, 110, 130, 0)).toEqual([['b', 120]]);
    expect(slowIn(70, 70, 70, 70, 72, 75, 0)).toEqual([]);
  });

  test('only a paper that ran out with most questions unopened was interrupted', () => {
    const ended = (state, spentMs) =>
      wasInterrupted(paper({ a: [1, 0, 3] }, 0, { state, spentMs }));
    expect(ended('expired_submitted', [9, 0, 0, 0])).toBe(true);
    expect(ended('expired_submitted', [9, 9, 0, 0])).toBe(false);
    expect(ended('expired_submitted', null)).toBe(false);
    expect(ended('submitted', [9, 0, 0, 0])).toBe(false);
  });
});
