import { i18n } from '../i18n';

type Units = Record<'hours' | 'minutes' | 'seconds', number>;

function unitsOf(totalSec: number): Units {
  const whole = Math.max(0, Math.floor(totalSec));
  return {
    hours: Math.floor(whole / 3600),
    minutes: Math.floor(whole / 60) % 60,
    seconds: whole % 60,
  };
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "2:41:07", "2:14", "0:00" */
export function clockText(totalSec: number): string {
  const { hours, minutes, seconds } = unitsOf(totalSec);
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${twoDigits(seconds)}`
    : `${minutes}:${twoDigits(seconds)}`;
}

/** "3 h 12 min", "12 min", "45 s": the symbols are the same in both languages. */
export function durationText(totalSec: number): string {
  const { hours, minutes, seconds } = unitsOf(totalSec);
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  return minutes > 0 ? `${minutes} min` : `${seconds} s`;
}

/** "2 ore e 41 minuti", for sentences and screen readers. */
export function spokenDurationText(totalSec: number): string {
  const units = unitsOf(totalSec);
  const say = (unit: keyof Units): string =>
    i18n.t(`common.duration.${unit}`, { count: units[unit] });
  if (units.hours === 0) {
    return say(units.minutes > 0 ? 'minutes' : 'seconds');
  }
  return units.minutes === 0
    ? say('hours')
    : i18n.t('common.duration.both', {
        hours: say('hours'),
        minutes: say('minutes'),
      });
}

/** For a running timer's name, which a screen reader repeats whenever it changes. */
export function spokenMinutesText(totalSec: number): string {
  return totalSec < 60
    ? i18n.t('common.duration.underAMinute')
    : spokenDurationText(totalSec);
}
