import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../../core/records/attempt';
import { sheetCounts } from '../../../core/sitting/overview';
import { AppText } from '../AppText';

/** Says what finishing a practice early would leave out. */
export function UnseenNote({
  attempt,
}: {
  attempt: Attempt;
}): ReactElement | null {
  const { t } = useTranslation();
  const count = sheetCounts(attempt).unseen;
  if (attempt.kind !== 'practice' || count === 0) return null;
  return (
    <AppText variant="small" tone="quiet">
      {t('sitting.practice.unseen', { count })}
    </AppText>
  );
}
