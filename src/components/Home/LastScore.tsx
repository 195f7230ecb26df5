import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../../core/records/attempt';
import { attemptScoreText } from '../../../core/scoring';
import { Figure } from '../Figure';
import { NO_SCORE } from '../GoalGap/averageText';

export function LastScore({
  attempt,
}: {
  attempt: Attempt | undefined;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Figure
      labelFirst
      label={t('home.lastScore')}
      value={attempt ? attemptScoreText(attempt) : NO_SCORE}
    />
  );
}
