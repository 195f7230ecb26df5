import type { Clock } from '../../src/services/deviceServices';
import { CLOCK_OFFSET_KEY } from './storageKeys';

export interface MovableClock extends Clock {
  moveAhead(ms: number): void;
}

interface Alarm {
  task(): void;
  dueAt: number;
  timer?: number;
}

function savedOffsetMs(): number {
  return Number(localStorage.getItem(CLOCK_OFFSET_KEY));
}

/**
 * The browser's time plus a saved offset. Moving ahead is time passing, so the
 * tasks that fall due run. Moving back only resets the hands, as on a phone.
 */
export function createMovableClock(): MovableClock {
  const alarms = new Set<Alarm>();
  let offsetMs = savedOffsetMs();
  const now = (): number => Date.now() + offsetMs;

  function disarm(alarm: Alarm): void {
    clearTimeout(alarm.timer);
    alarms.delete(alarm);
  }

  function arm(alarm: Alarm): void {
    clearTimeout(alarm.timer);
    alarms.add(alarm);
    alarm.timer = window.setTimeout(
      () => {
        disarm(alarm);
        alarm.task();
      },
      Math.max(0, alarm.dueAt - now()),
    );
  }

  function followSavedOffset(): void {
    const movedMs = savedOffsetMs() - offsetMs;
    offsetMs += movedMs;
    for (const alarm of alarms) {
      alarm.dueAt += Math.min(movedMs, 0);
      arm(alarm);
    }
  }

  window.addEventListener('storage', event => {
    if (event.key === CLOCK_OFFSET_KEY) followSavedOffset();
  });

  return {
    now,
    schedule(task, delayMs) {
      const alarm: Alarm = { task, dueAt: now() + delayMs };
      arm(alarm);
      return () => disarm(alarm);
    },
    moveAhead(ms) {
      localStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs + ms));
      followSavedOffset();
    },
  };
}
