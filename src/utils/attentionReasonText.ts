import type { QuestionStat } from '../../core/records/attempt';
import { i18n } from '../i18n';

/** Why a flagged question needs attention. */
export function attentionReasonText(stat: QuestionStat): string {
  if (stat.lastResult === 'correct')
    return i18n.t('question.attention.oneMore');
  const missed = stat.wrong + stat.blank;
  return missed > 1
    ? i18n.t('question.attention.missed', { missed, seen: stat.seen })
    : i18n.t('question.attention.wrongLast');
}
