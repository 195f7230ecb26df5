import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LARGE_FONT_SCALE } from '../../theme';
import { AppText, Emphasis } from '../AppText';

export function AvailableCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      aria-live="polite"
      align="center"
      maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
    >
      <Emphasis>{count}</Emphasis> {t('practice.available', { count })}
    </AppText>
  );
}
