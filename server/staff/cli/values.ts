import { InvalidArgumentError } from 'commander';
import { DateTime } from 'luxon';
import {
  durationMinSchema,
  MAX_DURATION_MIN,
} from '../../../core/records/content';

/** Staff mean the school's time, wherever the computer thinks it is. */
const ITALIAN_TIME = { zone: 'Europe/Rome', locale: 'en' };

export function parseDate(text: string): string {
  const iso =
    /^\d{4}-\d\d-\d\d/.test(text) &&
    DateTime.fromISO(
      text.replace(/ (?=\d:)/, ' 0').replace(' ', 'T'),
      ITALIAN_TIME,
    )
      .toUTC()
      .toISO();
  if (iso) return iso;
  throw new InvalidArgumentError(
    'Write the year, the month and the day, as in 2027-03-01 or "2027-03-01 09:00".',
  );
}

export function dateText(iso: string): string {
  return DateTime.fromISO(iso, ITALIAN_TIME).toFormat(
    "d MMMM yyyy, HH:mm 'Italian time'",
  );
}

export function parseMinutes(text: string): number {
  const minutes = durationMinSchema.safeParse(Number(text)).data;
  if (minutes) return minutes;
  throw new InvalidArgumentError(
    `Write a whole number from 1 to ${MAX_DURATION_MIN}.`,
  );
}

export function parseFilled(text: string): string {
  if (text.trim()) return text.trim();
  throw new InvalidArgumentError('It cannot be empty.');
}
