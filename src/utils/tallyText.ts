import type { Trend } from '../../core/analysis/trend';
import {
  accuracyPercent,
  questionCountOf,
  type Tally,
} from '../../core/scoring';
import { i18n } from '../i18n';

/** "41%" */
export function percentText(tally: Tally): string {
  return `${accuracyPercent(tally)}%`;
}

/** "5 su 14" */
export function shareText(tally: Tally): string {
  return i18n.t('progress.share', {
    correct: tally.correct,
    total: questionCountOf(tally),
  });
}

/** "Neurologia: 35%, 5 su 14" */
export function spokenAccuracyText(name: string, tally: Tally): string {
  return `${name}: ${percentText(tally)}, ${shareText(tally)}`;
}

export function trendText({ direction, earlier, later }: Trend): string {
  return i18n.t(`progress.trend.${direction}`, {
    earlier: accuracyPercent(earlier),
    later: accuracyPercent(later),
  });
}
