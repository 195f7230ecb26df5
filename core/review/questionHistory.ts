import type { History } from '../analysis/history';
import type { Answer, FinishedAttempt } from '../records/attempt';

export interface PastAnswer {
  attempt: FinishedAttempt;
  answer: Answer;
}

/** Every time that a question was sat, newest first. */
export function questionHistory(
  history: History,
  questionId: string,
): PastAnswer[] {
  return history
    .flatMap(attempt => {
      const answer = attempt.answers[attempt.questionIds.indexOf(questionId)];
      return answer === undefined ? [] : { attempt, answer };
    })
    .reverse();
}
