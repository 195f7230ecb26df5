import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accuracySeries } from '../../../core/analysis/series';
import { STRONG_PERCENT } from '../../../core/analysis/standing';
import type { SubjectRecord } from '../../../core/analysis/subjectRecords';
import { trendOf } from '../../../core/analysis/trend';
import { percentText, shareText, trendText } from '../../utils/tallyText';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { TREND_LOOKS } from '../Progress/looks';
import { TimeChart } from '../TimeChart';

interface AccuracyOverTimeProps {
  record: SubjectRecord;
  onOpen: (attemptId: string) => void;
}

export function AccuracyOverTime({
  record,
  onOpen,
}: AccuracyOverTimeProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'progress' });
  const points = useMemo(() => accuracySeries(record), [record]);
  const trend = trendOf(record);
  return (
    <TimeChart
      title={t('subject.overTime')}
      points={points}
      ceiling={100}
      unit="%"
      reference={{
        value: STRONG_PERCENT,
        label: t('subject.strongLine', { strong: STRONG_PERCENT }),
        tone: 'correct',
      }}
      valueText={({ tally }) => `${percentText(tally)}, ${shareText(tally)}`}
      onOpen={onOpen}
    >
      {trend && (
        <Badge {...TREND_LOOKS[trend.direction]} label={trendText(trend)} />
      )}
      {!trend && points.length > 1 && (
        <AppText variant="caption" tone="quiet">
          {t('trend.none')}
        </AppText>
      )}
    </TimeChart>
  );
}
