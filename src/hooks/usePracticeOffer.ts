import { useMemo } from 'react';
import { drawAtRandom } from '../../core/practice/draw';
import {
  countByTopic,
  matchesFilter,
  shortageOf,
  type PoolFilter,
  type Shortage,
  type TopicCounts,
} from '../../core/practice/filter';
import { allLoaded, type LoadState } from './queries/loadState';
import { useFavorites } from './queries/useFavorites';
import { usePracticePool } from './queries/usePracticePool';

export interface PracticeOffer extends LoadState {
  byTopic: TopicCounts;
  /** For a filter that matches nothing. */
  shortageUnder(filter: PoolFilter): Shortage;
  draw(filter: PoolFilter, count: number): string[];
}

/** What there is to practise. */
export function usePracticeOffer(): PracticeOffer {
  const { supplyOf, sealed, stats, ...poolState } = usePracticePool();
  const { favorites, ...favoritesState } = useFavorites();

  const { pool, notOnDevice } = useMemo(() => supplyOf(), [supplyOf]);
  const past = useMemo(() => ({ stats, favorites }), [stats, favorites]);
  const byTopic = useMemo(() => countByTopic(pool, past), [pool, past]);

  function draw(filter: PoolFilter, count: number): string[] {
    const matching = pool.filter(matchesFilter(filter, past));
    return drawAtRandom(matching, count, Math.random).map(({ id }) => id);
  }

  return {
    ...allLoaded(poolState, favoritesState),
    byTopic,
    shortageUnder: filter =>
      shortageOf(filter, { byTopic, notOnDevice, sealed }, past),
    draw,
  };
}
