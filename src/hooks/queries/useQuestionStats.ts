import type { QuestionStats } from '../../../core/analysis/questionStats';
import { useAccount } from '../useAccount';
import { allLoaded, type LoadState } from './loadState';
import { useHistory } from './useAttempts';
import { useQuestionIndex } from './useQuestionIndex';

export function useQuestionStats(): LoadState & { stats: QuestionStats } {
  const attempts = useHistory();
  const questions = useQuestionIndex();
  return {
    stats: useAccount().statsReplay.statsOf(attempts.history, questions.index),
    ...allLoaded(attempts, questions),
  };
}
