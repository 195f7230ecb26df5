import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { QuestionStats } from '../../../core/analysis/questionStats';
import { practicePool, sealedQuestionIds } from '../../../core/practice/pool';
import type { IndexEntry } from '../../../core/records/content';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useRuntime';
import { useStoreOnShow } from '../useStoreOnShow';
import type { LoadState } from './loadState';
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
  const account = useAccount();
  const favorites = useStoreOnShow(account.favorites.store, all => all);
  const { enrolled } = useProfile();
  const sealedIds = useStoreOnShow(
    account.attempts.store,
    useShallow(({ running }) => sealedQuestionIds(running)),
  );
  const online = useIsOnline();
  const isOnDevice = useStoreOnShow(account.texts.store, texts =>
    online ? null : texts.isOnDevice,
  );
  const pool = useMemo(() => {
    const sealed = new Set(sealedIds);
    const all = practicePool(index, { enrolled, stats, favorites, sealed });
    return isOnDevice ? all.filter(entry => isOnDevice(entry.id)) : all;
  }, [index, enrolled, stats, favorites, sealedIds, isOnDevice]);
  return { pool, stats, ...state };
}
