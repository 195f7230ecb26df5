import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { QuestionStats } from '../../../core/analysis/questionStats';
import { practicePool } from '../../../core/practice/pool';
import type { IndexEntry } from '../../../core/records/content';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useRuntime';
import type { LoadState } from './loadState';
import { useSealedQuestionIds } from './useAttempts';
import { useFavorites } from './useFavorites';
import { useProfile } from './useProfile';
import { useQuestionIndex } from './useQuestionIndex';
import { useQuestionStats } from './useQuestionStats';

/** The questions that a practice can start with now; offline, those on the device. */
export function usePracticePool(): LoadState & {
  pool: IndexEntry[];
  stats: QuestionStats;
} {
  const { stats, ...state } = useQuestionStats();
  const { index } = useQuestionIndex();
  const { favorites } = useFavorites();
  const { enrolled } = useProfile();
  const sealed = useSealedQuestionIds();
  const online = useIsOnline();
  const isOnDevice = useStore(useAccount().texts.store, texts =>
    online ? null : texts.isOnDevice,
  );
  const pool = useMemo(() => {
    const all = practicePool(index, { enrolled, stats, favorites, sealed });
    return isOnDevice ? all.filter(entry => isOnDevice(entry.id)) : all;
  }, [index, enrolled, stats, favorites, sealed, isOnDevice]);
  return { pool, stats, ...state };
}
