import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SIMULATIONS_IN_AVERAGE } from '../../../core/analysis/history';
import { FULL_PAPER_QUESTIONS } from '../../../core/examFormat';
import type { Tone } from '../../theme';
import { AppText } from '../AppText';

/** Says what the current average is made of. */
export function AverageNote({ tone = 'quiet' }: { tone?: Tone }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" tone={tone}>
      {t('goals.averageNote', {
        simulations: SIMULATIONS_IN_AVERAGE,
        scale: FULL_PAPER_QUESTIONS,
      })}
    </AppText>
  );
}
