import { useMemo } from 'react';
import {
  reviewedQuestions,
  type ReviewedQuestion,
} from '../../../core/review/reviewedQuestions';
import { allLoaded, type LoadState } from './loadState';
import { useHistory, useSealedQuestionIds } from './useAttempts';
import { useQuestionIndex } from './useQuestionIndex';
import { useQuestions, type QuestionLookup } from './useQuestions';

const NO_IDS: string[] = [];

interface AttemptReview extends LoadState {
  deleted: boolean;
  questions: ReviewedQuestion[];
  questionOf: QuestionLookup;
}

export function useAttemptReview(attemptId: string): AttemptReview {
  const { history, ...historyState } = useHistory();
  const { index } = useQuestionIndex();
  const sealed = useSealedQuestionIds();
  const attempt = history.find(({ id }) => id === attemptId);
  const ids = attempt?.questionIds ?? NO_IDS;
  const { questionOf, status, refresh } = useQuestions(ids);
  // Without a connection, the part of the paper that is on the device still shows.
  const partlyThere = status === 'failed' && ids.some(questionOf);

  return {
    deleted: !attempt,
    questions: useMemo(
      () =>
        attempt
          ? reviewedQuestions(
              attempt,
              id => questionOf(id) ?? index.get(id),
              sealed,
            )
          : [],
      [attempt, questionOf, index, sealed],
    ),
    questionOf,
    ...allLoaded(historyState, {
      status: partlyThere ? 'ready' : status,
      refresh,
    }),
  };
}
