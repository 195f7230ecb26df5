import type { QuestionIndex } from '../../../core/records/content';
import { useAccount } from '../useAccount';
import { useStoreOnShow } from '../useStoreOnShow';
import { useLoadState, type LoadState } from './loadState';
import { usePull } from './usePull';

/** Subject, topic and key of every question that this phone knows of. */
export function useQuestionIndex(): LoadState & { index: QuestionIndex } {
  const { store } = useAccount().index;
  const index = useStoreOnShow(store, state => state.entries);
  const loaded = useStoreOnShow(store, state => state.loaded);
  const fetched = useStoreOnShow(store, state => state.cursor !== null);
  const state = useLoadState(usePull('index'), fetched || index.size > 0);
  return { index, ...state, status: loaded ? state.status : 'loading' };
}
