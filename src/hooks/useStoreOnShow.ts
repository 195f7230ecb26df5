import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
  type Context,
} from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { createShowing, type Showing } from '../store/showing';

export const ShowingContext: Context<Showing> = createContext(
  createShowing(true),
);

/** Like `useStore`, but what is hidden catches up only when it is shown again, or told to. */
export function useStoreOnShow<State, Slice>(
  store: StoreApi<State>,
  select: (state: State) => Slice,
): Slice {
  const navigation = useNavigation();
  const showing = useContext(ShowingContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const isShown = (): boolean =>
        showing.store.getState().shown && navigation.isFocused();
      const stops = [
        store.subscribe(() => isShown() && redraw()),
        showing.store.subscribe(
          (now, before) => now.catchUps > before.catchUps && redraw(),
        ),
        navigation.addListener('focus', redraw),
      ];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation, showing],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
