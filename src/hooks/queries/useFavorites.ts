import { useStore } from 'zustand';
import type { Favorite } from '../../../core/records/favorite';
import { useAccount } from '../useAccount';
import { useRuntime } from '../useRuntime';
import { useStoreOnShow } from '../useStoreOnShow';
import { useLoadState, type LoadState } from './loadState';
import { usePull } from './usePull';

/** By question id. */
export function useFavorites(): LoadState & {
  favorites: ReadonlyMap<string, Favorite>;
} {
  const favorites = useStoreOnShow(useAccount().favorites.store, all => all);
  const known = useStore(useAccount().favorites.known);
  const query = usePull('favorites');
  return {
    favorites,
    ...useLoadState(query, favorites.size > 0 || known),
  };
}

export function useStar(questionId: string): {
  starred: boolean;
  toggle(): void;
} {
  const { favorites, profile } = useAccount();
  const { clock } = useRuntime().services;
  const starred = useStore(favorites.store, all => all.has(questionId));
  return {
    starred,
    toggle() {
      const { uid, dataEpoch } = profile.store.getState();
      const addedAt = new Date(clock.now()).toISOString();
      if (starred) favorites.remove(questionId);
      else favorites.put({ uid, questionId, addedAt, dataEpoch });
    },
  };
}
