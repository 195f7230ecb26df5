import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** Like `useStore`, but a hidden screen catches up only when it is shown again. */
export function useStoreOnShow<State, Slice>(
  store: StoreApi<State>,
  select: (state: State) => Slice,
): Slice {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener('focus', redraw),
      ];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
