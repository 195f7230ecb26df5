import { createStore } from 'zustand/vanilla';
import type { Cancel, Clock } from '../services/deviceServices';

/** A sheet that declines to close, or cannot slide in the background, is not awaited for ever. */
const LONGEST_CLOSING_MS = 1000;

const dismissers = createStore<readonly (() => void)[]>(() => []);

/** Counts a modal as on screen, until the returned function is called. */
export function trackModal(dismiss: () => void): Cancel {
  dismissers.setState(all => [...all, dismiss], true);
  return () =>
    dismissers.setState(all => all.filter(each => each !== dismiss), true);
}

export function whenNoModalShows(): Promise<void> {
  return new Promise(resolve => {
    if (dismissers.getState().length === 0) return resolve();
    const stop = dismissers.subscribe(all => {
      if (all.length > 0) return;
      stop();
      resolve();
    });
  });
}

/** iOS can be left deaf to touches if a screen is replaced under an open modal. */
export function closeModals(clock: Clock): Promise<void> {
  dismissers.getState().forEach(dismiss => dismiss());
  return Promise.race([
    whenNoModalShows(),
    new Promise<void>(resolve => clock.schedule(resolve, LONGEST_CLOSING_MS)),
  ]);
}
