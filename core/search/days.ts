import { z } from 'zod';

/** A day of the phone's own calendar: `2026-10-25`. */
export const daySchema = z.iso.date();
export type Day = z.infer<typeof daySchema>;

export interface DayRange {
  from: Day | null;
  to: Day | null;
}

export function dayOf(moment: Date): Day {
  const midnight = Date.UTC(
    moment.getFullYear(),
    moment.getMonth(),
    moment.getDate(),
  );
  return new Date(midnight).toISOString().slice(0, 10);
}

/** Counted on the calendar, because a day can last 23 or 25 hours. */
export function startOfDay(day: Day, daysLater = 0): Date {
  const date = new Date(day);
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate() + daysLater,
  );
}

/** Tests a timestamp against whole local days, both ends included. */
export function withinDays({
  from,
  to,
}: DayRange): (timestamp: string) => boolean {
  const start = from ? startOfDay(from).getTime() : -Infinity;
  const end = to ? startOfDay(to, 1).getTime() : Infinity;
  return timestamp => {
    const at = Date.parse(timestamp);
    return start <= at && at < end;
  };
}
