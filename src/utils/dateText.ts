import { uses24HourClock } from 'react-native-localize';
import { i18n } from '../i18n';

/** An ISO timestamp, milliseconds since the epoch, or a date. */
type Moment = string | number | Date;

const FORMS = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function momentText(moment: Moment, form: keyof typeof FORMS): string {
  const date = new Date(moment);
  // British English puts the day first, as candidates in Italy expect.
  const locale = i18n.language === 'en' ? 'en-GB' : 'it-IT';
  // A formatter keeps the time zone in which it was built, and phones travel.
  const key = `${locale} ${form} ${date.getTimezoneOffset()}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, FORMS[form]);
  formatters.set(key, formatter);
  return formatter.format(date);
}

/** "12 gen 2027" */
export function dateText(moment: Moment): string {
  return momentText(moment, 'date');
}

/** "27 ott" */
export function dayMonthText(moment: Moment): string {
  return momentText(moment, 'dayMonth');
}

/** "21:05" or "9:05 pm", as the phone is set. */
export function timeText(moment: Moment): string {
  return momentText(moment, uses24HourClock() ? 'time24' : 'time12');
}

/** "12 gen 2027, 21:05" */
export function dateTimeText(moment: Moment): string {
  return `${dateText(moment)}, ${timeText(moment)}`;
}
