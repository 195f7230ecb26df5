import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sheetCounts } from '../../../core/sitting/overview';
import { useSitting, type SittingTerms } from '../../hooks/useSitting';
import { AppText } from '../AppText';

/** Says what finishing a practice early would leave out. */
export function UnseenNote({
  attempt,
}: {
  attempt: SittingTerms;
}): ReactElement | null {
  const { t } = useTranslation();
  const count = useSitting(attempt.id, sheetCounts)?.unseen;
  if (attempt.kind !== 'practice' || !count) return null;
  return (
    <AppText variant="small" tone="quiet">
      {t('sitting.practice.unseen', { count })}
    </AppText>
  );
}
