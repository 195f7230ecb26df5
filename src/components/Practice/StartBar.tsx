import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countBySource, recordedFilter } from '../../../core/practice/filter';
import type { Feedback } from '../../../core/records/attempt';
import type { Subject } from '../../../core/records/content';
import { usePracticeFilter } from '../../hooks/usePracticeFilter';
import type { PracticeOffer } from '../../hooks/usePracticeOffer';
import { useStartPractice } from '../../hooks/useStartPractice';
import { MAX_LARGE_FONT_SCALE } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { AvailableCount } from './AvailableCount';

interface StartBarProps {
  subjects: readonly Subject[];
  offer: PracticeOffer;
  /** Undefined while what is typed is not a count. */
  requested: number | undefined;
  feedback: Feedback;
}

export function StartBar({
  subjects,
  offer,
  requested = 0,
  feedback,
}: StartBarProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice' });
  const [filter] = usePracticeFilter(subjects);
  const { startPractice, starting } = useStartPractice();
  const available = countBySource(offer.byTopic, filter.scope)[filter.source];
  const count = Math.min(requested, available);
  return (
    <>
      {available === 0 ? (
        <AppText
          aria-live="polite"
          variant="label"
          tone="caution"
          align="center"
          maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
        >
          {t(`shortage.${offer.shortageUnder(filter)}`)}
        </AppText>
      ) : (
        <AvailableCount count={available} />
      )}
      <Button
        label={count > 0 ? t('startWith', { count }) : t('start')}
        disabled={count === 0}
        busy={starting}
        onPress={() =>
          startPractice({
            questionIds: offer.draw(filter, count),
            filter: recordedFilter(filter),
            feedback,
          })
        }
      />
    </>
  );
}
