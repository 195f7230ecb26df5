import fc from 'fast-check';
import { historyOf } from '../../core/analysis/history';
import { questionHistory } from '../../core/review/questionHistory';
import {
  filterReview,
  reviewedQuestions,
} from '../../core/review/reviewedQuestions';
import { finishedAttempt } from './sittings';

test('the filter keeps a subject’s missed questions under their numbers, and never a sealed one', () => {
  const row = fc.record({
    answer: fc.constantFrom(null, 0, 1),
    subjectId: fc.constantFrom('a', 'b'),
    sealed: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(row, { minLength: 1 }), rows => {
      const attempt = finishedAttempt(rows.map(({ answer }) => answer));
      const questions = reviewedQuestions(
        attempt,
        id => ({ ...rows[attempt.questionIds.indexOf(id)]!, correctIndex: 0 }),
        new Set(attempt.questionIds.filter((_, i) => rows[i]!.sealed)),
      );
      const missed = filterReview(questions, {
        subjectId: 'a',
        missedOnly: true,
      });
      expect(missed.map(({ number }) => number)).toEqual(
        rows.flatMap(({ answer, subjectId, sealed }, i) =>
          subjectId === 'a' && answer !== 0 && !sealed ? i + 1 : [],
        ),
      );
      expect(
        filterReview(questions, { subjectId: null, missedOnly: false }),
      ).toHaveLength(rows.length);
    }),
  );
});

test('a question’s history holds blanks and option A, newest first', () => {
  const history = historyOf([
    finishedAttempt([3, 0], { id: 'a' }),
    finishedAttempt([2], { id: 'b' }),
    finishedAttempt([1, null], { id: 'c' }),
  ]);
  expect(
    questionHistory(history, 'q1').map(({ attempt, answer }) => [
      attempt.id,
      answer,
    ]),
  ).toEqual([
    ['c', null],
    ['a', 0],
  ]);
});
