import { z } from 'zod';
import type { Attempt } from '../records/attempt';

/** How far into an attempt a phone was when its clock said `at`. */
export const clockReadingSchema = z.object({
  at: z.number(),
  elapsedMs: z.number(),
});
export type ClockReading = z.infer<typeof clockReadingSchema>;

type Timed = Pick<Attempt, 'startedAt' | 'durationMin'>;
type Ending = Pick<Attempt, 'state' | 'submittedAt' | 'elapsedSec'>;

/** A practice has no limit. */
export function durationMsOf({
  durationMin,
}: Pick<Attempt, 'durationMin'>): number {
  return durationMin === null ? Infinity : durationMin * 60_000;
}

/** Adds the time since the last reading; a clock set back adds none. */
export function advanceReading(last: ClockReading, now: number): ClockReading {
  return { at: now, elapsedMs: last.elapsedMs + Math.max(0, now - last.at) };
}

/**
 * A simulation's time follows the clock from `startedAt`. While the clock is
 * behind what has been seen already, time runs on from the last reading.
 */
export function readSimulationClock(
  attempt: Timed & Pick<Attempt, 'elapsedSec'>,
  last: ClockReading,
  now: number,
): ClockReading {
  const byClock = now - Date.parse(attempt.startedAt);
  const elapsedMs =
    byClock >= last.elapsedMs ? byClock : advanceReading(last, now).elapsedMs;
  return {
    at: now,
    elapsedMs: Math.min(
      Math.max(elapsedMs, attempt.elapsedSec * 1000),
      durationMsOf(attempt),
    ),
  };
}

/** What a simulation records when it ends `endMs` after its start. */
export function simulationEnding(attempt: Timed, endMs: number): Ending {
  const durationMs = durationMsOf(attempt);
  const usedMs = Math.min(endMs, durationMs);
  return {
    state: endMs < durationMs ? 'submitted' : 'expired_submitted',
    submittedAt: new Date(Date.parse(attempt.startedAt) + usedMs).toISOString(),
    elapsedSec: Math.floor(usedMs / 1000),
  };
}
