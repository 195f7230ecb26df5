import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { QuestionStats } from '../../../core/analysis/questionStats';
import { practicePool, sealedPapers } from '../../../core/practice/pool';
import type { IndexEntry } from '../../../core/records/content';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useRuntime';
import { useStoreOnShow } from '../useStoreOnShow';
import type { LoadState } from './loadState';
import { useProfile } from './useProfile';
import { useQuestionIndex } from './useQuestionIndex';
import { useQuestionStats } from './useQuestionStats';

interface Supply {
  pool: IndexEntry[];
  /** What the pool lacks because the phone is offline. */
  notOnDevice: IndexEntry[];
}

/** The questions that a practice can start with now; offline, those on the device. */
export function usePracticePool(): LoadState & {
  /** Of one subject, or of all. Each call goes through the index. */
  supplyOf: (subjectId?: string) => Supply;
  /** What the pool lacks because a simulation is running. */
  sealed: IndexEntry[];
  stats: QuestionStats;
} {
  const { stats, ...state } = useQuestionStats();
  const { index } = useQuestionIndex();
  const account = useAccount();
  const favorites = useStoreOnShow(account.favorites.store, all => all);
  const { enrolled } = useProfile();
  const papers = useStoreOnShow(
    account.attempts.store,
    useShallow(({ running }) => sealedPapers(running)),
  );
  const sealedIds = useMemo(() => papers.flat(), [papers]);
  const online = useIsOnline();
  const isOnDevice = useStoreOnShow(account.texts.store, texts =>
    online ? null : texts.isOnDevice,
  );
  const supplyOf = useCallback(
    (subjectId?: string): Supply => {
      const owner = { enrolled, stats, favorites, sealed: new Set(sealedIds) };
      const all = practicePool(index, owner, subjectId);
      if (!isOnDevice) return { pool: all, notOnDevice: [] };
      return {
        pool: all.filter(entry => isOnDevice(entry.id)),
        notOnDevice: all.filter(entry => !isOnDevice(entry.id)),
      };
    },
    [index, enrolled, stats, favorites, sealedIds, isOnDevice],
  );
  const sealedEntries = useMemo(
    () => sealedIds.flatMap(id => index.get(id) ?? []),
    [sealedIds, index],
  );
  return { supplyOf, sealed: sealedEntries, stats, ...state };
}
