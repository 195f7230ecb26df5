import type { History } from '../../../core/analysis/history';
import {
  replayQuestionStats,
  type QuestionStats,
} from '../../../core/analysis/questionStats';
import type { QuestionIndex } from '../../../core/records/content';
import { allLoaded, type LoadState } from './loadState';
import { useHistory } from './useAttempts';
import { useQuestionIndex } from './useQuestionIndex';

const lastReplay = new WeakMap<
  QuestionIndex,
  { history: History; stats: QuestionStats }
>();

/** Shared by all screens. After a submit only the new attempt is replayed. */
function statsOf(history: History, index: QuestionIndex): QuestionStats {
  const last = lastReplay.get(index);
  if (last?.history === history) return last.stats;
  const stats = last?.history.every((attempt, i) => attempt === history[i])
    ? replayQuestionStats(history.slice(last.history.length), index, last.stats)
    : replayQuestionStats(history, index);
  lastReplay.set(index, { history, stats });
  return stats;
}

export function useQuestionStats(): LoadState & { stats: QuestionStats } {
  const attempts = useHistory();
  const questions = useQuestionIndex();
  return {
    stats: statsOf(attempts.history, questions.index),
    ...allLoaded(attempts, questions),
  };
}
