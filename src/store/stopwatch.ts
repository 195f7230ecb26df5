import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Attempt } from '../../core/records/attempt';
import { withTimeSpent } from '../../core/sitting/answerSheet';
import {
  advanceReading,
  clockReadingSchema,
  readSimulationClock,
  type ClockReading,
} from '../../core/sitting/timing';
import type { Clock } from '../services/deviceServices';
import type { Shelf } from '../services/shelf';

/** What the user is looking at: an attempt's question, or its summary. */
export interface Attention {
  attemptId: string;
  onQuestion: boolean;
}

/** Times the running attempts. */
export interface Stopwatch {
  /** Whole seconds used, by attempt. A store of its own, so that a tick redraws only timers. */
  seconds: StoreApi<Record<string, number>>;
  /** Reads the clock, and gives the milliseconds used. */
  read(attempt: Attempt): number;
  /** The attempt with the time read so far written into it. */
  record(attempt: Attempt): Attempt;
  /** Time before the change must have been read and recorded. */
  setAttention(attention: Attention | null): void;
  keepOnly(running: readonly Attempt[]): void;
}

export async function openStopwatch(
  shelf: Shelf,
  clock: Clock,
): Promise<Stopwatch> {
  const readings = await shelf.readAll('reading', clockReadingSchema);
  const seconds = createStore<Record<string, number>>(() => ({}));
  let attention: Attention | null = null;
  let unrecordedMs = 0;

  const isOnQuestion = ({ id }: Attempt): boolean =>
    attention?.attemptId === id && attention.onQuestion;

  function nextReading(
    attempt: Attempt,
    last: ClockReading,
    now: number,
  ): ClockReading {
    if (attempt.kind === 'simulation')
      return readSimulationClock(attempt, last, now);
    // A practice counts only the time spent in it.
    return attention?.attemptId === attempt.id
      ? advanceReading(last, now)
      : { ...last, at: now };
  }

  return {
    seconds,
    read(attempt) {
      const now = clock.now();
      const last = readings.get(attempt.id) ?? {
        at: now,
        elapsedMs: attempt.elapsedSec * 1000,
      };
      const reading = nextReading(attempt, last, now);
      readings.set(attempt.id, reading);
      if (isOnQuestion(attempt))
        unrecordedMs += reading.elapsedMs - last.elapsedMs;
      const elapsedSec = Math.floor(reading.elapsedMs / 1000);
      if (elapsedSec !== seconds.getState()[attempt.id]) {
        seconds.setState({ [attempt.id]: elapsedSec });
        shelf.write('reading', attempt.id, reading);
      }
      return reading.elapsedMs;
    },
    record(attempt) {
      const timed = {
        ...attempt,
        elapsedSec: seconds.getState()[attempt.id] ?? attempt.elapsedSec,
      };
      if (!isOnQuestion(attempt)) return timed;
      const spentMs = unrecordedMs;
      unrecordedMs = 0;
      return withTimeSpent(timed, spentMs);
    },
    setAttention(next) {
      attention = next;
      unrecordedMs = 0;
    },
    keepOnly(running) {
      for (const id of readings.keys()) {
        if (running.some(attempt => attempt.id === id)) continue;
        readings.delete(id);
        shelf.write('reading', id, null);
      }
    },
  };
}
