import { useMemo } from 'react';
import type { QuestionStats } from '../../../core/analysis/questionStats';
import {
  filterByFacets,
  searchableIds,
  type SearchFilter,
} from '../../../core/search/filter';
import { termsOf, type Terms } from '../../../core/search/matching';
import { useTextMatches } from '../useTextMatches';
import { allLoaded, type LoadState } from './loadState';
import { useHistory, useSealedQuestionIds } from './useAttempts';
import { useFavorites } from './useFavorites';
import { useQuestionIndex } from './useQuestionIndex';
import { useQuestionStats } from './useQuestionStats';

export interface QuestionSearch extends LoadState {
  /** Latest first. */
  ids: readonly string[];
  terms: Terms;
  searching: boolean;
  stats: QuestionStats;
  /** Nothing has been sat or starred yet. */
  nothingToSearch: boolean;
}

export function useQuestionSearch(filter: SearchFilter): QuestionSearch {
  const { text, subjectId, topicId, result, favorite, from, to } = filter;
  const { history } = useHistory();
  const { index } = useQuestionIndex();
  const { stats, ...statsState } = useQuestionStats();
  const { favorites, ...favoritesState } = useFavorites();
  const sealed = useSealedQuestionIds();

  const searchable = useMemo(
    () => searchableIds(stats, favorites),
    [stats, favorites],
  );
  const candidates = useMemo(
    () =>
      filterByFacets(
        searchable,
        { subjectId, topicId, result, favorite, from, to },
        { history, stats, favorites, index, sealed },
      ),
    [
      searchable,
      subjectId,
      topicId,
      result,
      favorite,
      from,
      to,
      history,
      stats,
      favorites,
      index,
      sealed,
    ],
  );
  const { failed, retry, ...matches } = useTextMatches(
    useMemo(
      () => ({ ids: candidates, terms: termsOf(text), sealed }),
      [candidates, text, sealed],
    ),
  );

  return {
    ...matches,
    stats,
    nothingToSearch: searchable.length === 0,
    ...allLoaded(statsState, favoritesState, {
      status: failed ? 'failed' : 'ready',
      refresh: async () => retry(),
    }),
  };
}
