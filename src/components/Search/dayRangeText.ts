import { startOfDay, type Day, type DayRange } from '../../../core/search/days';
import { i18n } from '../../i18n';
import { dateText } from '../../utils/dateText';

export function dayText(day: Day | null): string | undefined {
  return day ? dateText(startOfDay(day)) : undefined;
}

/** Undefined for a range that is open at both ends. */
export function dayRangeText(range: DayRange): string | undefined {
  const from = dayText(range.from);
  const to = dayText(range.to);
  if (from === to) return from;
  if (!to) return i18n.t('search.days.since', { day: from });
  if (!from) return i18n.t('search.days.until', { day: to });
  return `${from} – ${to}`;
}
