import { createStore, type StoreApi } from 'zustand/vanilla';

/** Whether a part of a screen is on show. It stays drawn while it is not. */
export interface Showing {
  store: StoreApi<{ shown: boolean; catchUps: number }>;
  show(): void;
  hide(): void;
  /** Brings it up to date while it is hidden, so that showing it has nothing to redraw. */
  catchUp(): void;
}

export function createShowing(shown: boolean): Showing {
  const store = createStore(() => ({ shown, catchUps: 0 }));
  const catchUp = (): void =>
    store.setState(({ catchUps }) => ({ catchUps: catchUps + 1 }));
  return {
    store,
    catchUp,
    show() {
      store.setState({ shown: true });
      catchUp();
    },
    hide: () => store.setState({ shown: false }),
  };
}
