import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { secondsPerQuestion } from '../../../core/analysis/breakdown';
import { answersMissing, standingOf } from '../../../core/analysis/standing';
import type { SubjectRecord } from '../../../core/analysis/subjectRecords';
import { clockText } from '../../utils/durationText';
import { percentText } from '../../utils/tallyText';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { STANDING_LOOKS } from '../Progress/looks';
import { SplitBar } from '../SplitBar';
import { WrapRow } from '../WrapRow';

export function SubjectSummary({
  record,
}: {
  record: SubjectRecord;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'progress' });
  const standing = standingOf(record.tally);
  const pace = secondsPerQuestion(record);
  return (
    <Card>
      <WrapRow justify="space-between">
        <AppText variant="display">{percentText(record.tally)}</AppText>
        <Badge
          {...STANDING_LOOKS[standing].badge}
          label={t(`verdict.${standing}`)}
        />
      </WrapRow>
      <SplitBar tally={record.tally}>
        {pace !== null && (
          <Figure label={t('subject.pace')} value={clockText(pace)} />
        )}
      </SplitBar>
      {standing === 'unjudged' && (
        <AppText variant="small" tone="quiet" align="center">
          {t('group.needs', { count: answersMissing(record.tally) })}
        </AppText>
      )}
    </Card>
  );
}
