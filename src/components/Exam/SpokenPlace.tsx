import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSitting, type SittingTerms } from '../../hooks/useSitting';

interface SpokenPlaceProps {
  attempt: SittingTerms;
  onSummary: boolean;
}

/** Tells a screen reader which page has opened, as its focus does not follow. */
export function SpokenPlace({ attempt, onSummary }: SpokenPlaceProps): null {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting' });
  const number = useSitting(attempt.id, ({ position }) => position + 1);
  const total = attempt.questionIds.length;
  useAnnouncement(
    onSummary ? t('summary.title') : t('questionOf', { number, total }),
  );
  return null;
}
