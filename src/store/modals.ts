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

/** iOS can be left deaf to touches if a screen is replaced under an open modal. */
export async function closeModals(clock: Clock): Promise<void> {
  if (dismissers.getState().length === 0) return;
  const stops: Cancel[] = [];
  await new Promise<void>(resolve => {
    stops.push(
      dismissers.subscribe(all => all.length === 0 && resolve()),
      clock.schedule(resolve, LONGEST_CLOSING_MS),
    );
    dismissers.getState().forEach(dismiss => dismiss());
  });
  stops.forEach(stop => stop());
}
