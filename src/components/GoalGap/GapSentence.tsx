import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { gapTo } from '../../../core/goals';
import type { Goal } from '../../../core/records/goal';
import { scoreText } from '../../../core/scoring';
import type { TextVariant } from '../../theme';
import { AppText, Emphasis } from '../AppText';

interface GapSentenceProps {
  goal: Goal;
  average: number | null;
  variant: TextVariant;
}

export function GapSentence({
  goal,
  average,
  variant,
}: GapSentenceProps): ReactElement {
  const { t } = useTranslation();
  const { met, points } = gapTo(goal, average);
  const metAs = points === 0 ? 'reached' : 'passed';
  return (
    <AppText variant={variant}>
      <Trans
        t={t}
        i18nKey={`goals.gap.${met ? metAs : 'missing'}`}
        values={{ points: scoreText(points) }}
        components={{ em: <Emphasis tone={met ? 'correct' : 'accentText'} /> }}
      />
    </AppText>
  );
}
