import type { Answer, Attempt, Outcome } from '../records/attempt';
import type { IndexEntry } from '../records/content';
import { outcomeOf } from '../scoring';

export interface ReviewedQuestion {
  questionId: string;
  /** Its place on the paper, from 1. */
  number: number;
  subjectId: string;
  answer: Answer;
  outcome: Outcome | 'sealed';
}

export interface ReviewFilter {
  subjectId: string | null;
  missedOnly: boolean;
}

/** A question of which nothing is known is left out, as it is from the score. */
export function reviewedQuestions(
  attempt: Pick<Attempt, 'questionIds' | 'answers'>,
  entryOf: (
    questionId: string,
  ) => Pick<IndexEntry, 'subjectId' | 'correctIndex'> | undefined,
  sealed: ReadonlySet<string>,
): ReviewedQuestion[] {
  return attempt.questionIds.flatMap((questionId, position) => {
    const entry = entryOf(questionId);
    if (!entry) return [];
    const answer = attempt.answers[position] ?? null;
    return {
      questionId,
      number: position + 1,
      subjectId: entry.subjectId,
      answer,
      outcome: sealed.has(questionId)
        ? 'sealed'
        : outcomeOf(answer, entry.correctIndex),
    };
  });
}

/** A sealed question is never among the missed: being there would tell its outcome. */
export function filterReview(
  questions: readonly ReviewedQuestion[],
  { subjectId, missedOnly }: ReviewFilter,
): ReviewedQuestion[] {
  return questions.filter(
    question =>
      (subjectId === null || question.subjectId === subjectId) &&
      (!missedOnly ||
        question.outcome === 'wrong' ||
        question.outcome === 'blank'),
  );
}
