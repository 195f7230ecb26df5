import { useMemo } from 'react';
import { drawAtRandom } from '../../core/practice/draw';
import {
  countBySource,
  countByTopic,
  matchesFilter,
  shortageOf,
  type PoolFilter,
  type Shortage,
  type SourceCounts,
  type TopicCounts,
} from '../../core/practice/filter';
import { allLoaded, type LoadState } from './queries/loadState';
import { useFavorites } from './queries/useFavorites';
import { usePracticePool } from './queries/usePracticePool';

interface PracticeOffer extends LoadState {
  byTopic: TopicCounts;
  /** Within the filter's subjects and topics. */
  bySource: SourceCounts;
  /** Null while any question matches. */
  shortage: Shortage | null;
  draw(count: number): string[];
}

/** What there is to practise under a filter. */
export function usePracticeOffer(filter: PoolFilter): PracticeOffer {
  const { pool, notOnDevice, sealed, stats, ...poolState } = usePracticePool();
  const { favorites, ...favoritesState } = useFavorites();

  const past = useMemo(() => ({ stats, favorites }), [stats, favorites]);
  const byTopic = useMemo(() => countByTopic(pool, past), [pool, past]);
  const bySource = useMemo(
    () => countBySource(byTopic, filter.scope),
    [byTopic, filter.scope],
  );
  const shortage = useMemo(
    () =>
      bySource[filter.source] > 0
        ? null
        : shortageOf(filter, { byTopic, notOnDevice, sealed }, past),
    [bySource, filter, byTopic, notOnDevice, sealed, past],
  );

  function draw(count: number): string[] {
    const matching = pool.filter(matchesFilter(filter, past));
    return drawAtRandom(matching, count, Math.random).map(({ id }) => id);
  }

  return {
    ...allLoaded(poolState, favoritesState),
    byTopic,
    bySource,
    shortage,
    draw,
  };
}
