import {
  breakdownOf,
  coversAttempt,
  type Breakdown,
} from '../../../core/analysis/breakdown';
import type { Attempt } from '../../../core/records/attempt';
import type { QuestionIndex } from '../../../core/records/content';
import type { LoadState } from './loadState';
import { useQuestionIndex } from './useQuestionIndex';

/** There is none while a key of the attempt is still being read. */
export function useBreakdown(
  attempt: Attempt,
): LoadState & { index: QuestionIndex; breakdown?: Breakdown } {
  const keys = useQuestionIndex();
  const breakdown = breakdownOf(attempt, keys.index);
  return coversAttempt(breakdown, attempt) ? { breakdown, ...keys } : keys;
}
