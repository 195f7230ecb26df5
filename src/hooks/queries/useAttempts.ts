import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { History } from '../../../core/analysis/history';
import { sealedPapers } from '../../../core/practice/pool';
import type { Attempt } from '../../../core/records/attempt';
import { useAccount } from '../useAccount';
import { useStoreOnShow } from '../useStoreOnShow';
import { useLoadState, type LoadState } from './loadState';
import { usePull } from './usePull';

export function useHistory(): LoadState & { history: History } {
  const { store } = useAccount().attempts;
  const history = useStoreOnShow(store, state => state.history);
  const loaded = useStoreOnShow(store, state => state.historyLoaded);
  const fetched = useStoreOnShow(store, state => state.cursor !== null);
  const state = useLoadState(
    usePull('attempts'),
    loaded && (fetched || history.length > 0),
  );
  return { history, ...state };
}

export function useRunningIds(kind: Attempt['kind']): string[] {
  return useStoreOnShow(
    useAccount().attempts.store,
    useShallow(state =>
      state.running
        .filter(attempt => attempt.kind === kind)
        .map(attempt => attempt.id),
    ),
  );
}

/** Questions whose key, commentary and past results must stay hidden for now. */
export function useSealedQuestionIds(): ReadonlySet<string> {
  const papers = useStore(
    useAccount().attempts.store,
    useShallow(state => sealedPapers(state.running)),
  );
  return useMemo(() => new Set(papers.flat()), [papers]);
}

export function useIsSealed(questionId: string | null): boolean {
  return useStore(
    useAccount().attempts.store,
    ({ running }) =>
      questionId !== null &&
      sealedPapers(running).some(paper => paper.includes(questionId)),
  );
}
