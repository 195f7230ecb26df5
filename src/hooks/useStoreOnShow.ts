import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
  type Context,
} from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** `resting` is hidden too, but with no tap under way, which is the time to catch up. */
export type Showing = 'shown' | 'hidden' | 'resting';

/** For a part of a screen that stays drawn while it is hidden. */
export const ShowingContext: Context<StoreApi<Showing>> = createContext(
  createStore<Showing>(() => 'shown'),
);

/** Like `useStore`, but a hidden screen catches up only when it is shown again. */
export function useStoreOnShow<State, Slice>(
  store: StoreApi<State>,
  select: (state: State) => Slice,
): Slice {
  const navigation = useNavigation();
  const showing = useContext(ShowingContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const isShown = (): boolean =>
        showing.getState() === 'shown' && navigation.isFocused();
      const stops = [
        store.subscribe(() => isShown() && redraw()),
        showing.subscribe(now => now !== 'hidden' && redraw()),
        navigation.addListener('focus', redraw),
      ];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation, showing],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
