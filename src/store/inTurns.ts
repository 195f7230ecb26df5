import type { Cancel, Clock } from '../services/deviceServices';

/** Lets taps and drawing go first. */
export type Turn = (delayMs?: number) => Promise<void>;

/** Runs work that awaits a turn before each slice. Once cancelled, it gets no more. */
export function inTurns(
  clock: Clock,
  work: (turn: Turn) => Promise<void>,
): Cancel {
  let cancelled = false;
  void work(
    (delayMs = 0) =>
      new Promise(resolve =>
        clock.schedule(() => cancelled || resolve(), delayMs),
      ),
  );
  return () => {
    cancelled = true;
  };
}
