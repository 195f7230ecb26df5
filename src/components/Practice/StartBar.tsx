import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shortage } from '../../../core/practice/filter';
import { MAX_LARGE_FONT_SCALE } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { AvailableCount } from './AvailableCount';

interface StartBarProps {
  available: number;
  /** Undefined while what is typed is not a count. */
  requested: number | undefined;
  shortage: Shortage | null;
  busy: boolean;
  onStart: (count: number) => void;
}

export function StartBar({
  available,
  requested = 0,
  shortage,
  busy,
  onStart,
}: StartBarProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice' });
  const count = Math.min(requested, available);
  return (
    <>
      {shortage ? (
        <AppText
          aria-live="polite"
          variant="label"
          tone="caution"
          align="center"
          maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
        >
          {t(`shortage.${shortage}`)}
        </AppText>
      ) : (
        <AvailableCount count={available} />
      )}
      <Button
        label={count > 0 ? t('startWith', { count }) : t('start')}
        disabled={count === 0}
        busy={busy}
        onPress={() => onStart(count)}
      />
    </>
  );
}
