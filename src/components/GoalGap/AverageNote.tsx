import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SIMULATIONS_IN_AVERAGE } from '../../../core/analysis/history';
import { FULL_PAPER_QUESTIONS } from '../../../core/examFormat';
import { AppText } from '../AppText';

/** Says what the current average is made of. */
export function AverageNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" tone="quiet">
      {t('goals.averageNote', {
        simulations: SIMULATIONS_IN_AVERAGE,
        scale: FULL_PAPER_QUESTIONS,
      })}
    </AppText>
  );
}
