export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A server's clock, which moves only when told. A phone's timers need `ManualClock`. */
export function stoppedClock(time: number) {
  return { now: () => time, advance: (ms: number) => void (time += ms) };
}
