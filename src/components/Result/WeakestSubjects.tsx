import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Breakdown } from '../../../core/analysis/breakdown';
import { pointsLost } from '../../../core/analysis/standing';
import { weakestSubjects } from '../../../core/analysis/weakest';
import type { Attempt } from '../../../core/records/attempt';
import { questionCountOf, scoreText } from '../../../core/scoring';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { useSuggestedSets } from '../../hooks/useSuggestedSets';
import { shareText } from '../../utils/tallyText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { SuggestedSetButton } from '../SuggestedSetButton';

interface WeakestSubjectsProps {
  kind: Attempt['kind'];
  breakdown: Breakdown;
}

export function WeakestSubjects({
  kind,
  breakdown,
}: WeakestSubjectsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'result.weakest' });
  const { subjectName } = useSubjects();
  const suggestSet = useSuggestedSets();
  const weakest = weakestSubjects(breakdown, subjectName);
  const isAllBlank = breakdown.tally.blank === questionCountOf(breakdown.tally);

  if (weakest.length === 0) {
    return (
      <Card>
        <EmptyState
          compact
          illustration="allClear"
          title={t('perfectTitle')}
          text={t('perfectText')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <AppText variant="caption" tone="quiet">
        {t(isAllBlank ? 'allBlank' : kind)}
      </AppText>
      {weakest.map(({ subjectId, tally }, rank) => (
        <Fragment key={subjectId}>
          {rank > 0 && <Divider />}
          <ListRow
            title={subjectName(subjectId)}
            subtitle={t('evidence', {
              share: shareText(tally),
              points: scoreText(pointsLost(tally)),
            })}
            trailing={
              <SuggestedSetButton
                look="row"
                name={subjectName(subjectId)}
                plan={suggestSet({ subjectId })}
              />
            }
          />
        </Fragment>
      ))}
    </Card>
  );
}
