import { useMemo } from 'react';
import type { QuestionStats } from '../../../core/analysis/questionStats';
import {
  filterByFacets,
  searchableIds,
  type Facets,
} from '../../../core/search/filter';
import { allLoaded, type LoadState } from './loadState';
import { useHistory, useSealedQuestionIds } from './useAttempts';
import { useFavorites } from './useFavorites';
import { useQuestionIndex } from './useQuestionIndex';
import { useQuestionStats } from './useQuestionStats';

export interface SearchCandidates extends LoadState {
  /** Latest first. */
  ids: readonly string[];
  sealed: ReadonlySet<string>;
  stats: QuestionStats;
  /** Nothing has been sat or starred yet. */
  nothingToSearch: boolean;
}

/** The questions whose text a search looks through. Keep `facets` stable. */
export function useSearchCandidates(facets: Facets): SearchCandidates {
  const { history } = useHistory();
  const { index } = useQuestionIndex();
  const { stats, ...statsState } = useQuestionStats();
  const { favorites, ...favoritesState } = useFavorites();
  const sealed = useSealedQuestionIds();

  const searchable = useMemo(
    () => searchableIds(stats, favorites),
    [stats, favorites],
  );
  const ids = useMemo(() => {
    const sources = { history, stats, favorites, index, sealed };
    return filterByFacets(searchable, facets, sources);
  }, [searchable, facets, history, stats, favorites, index, sealed]);

  return {
    ids,
    sealed,
    stats,
    nothingToSearch: searchable.length === 0,
    ...allLoaded(statsState, favoritesState),
  };
}
