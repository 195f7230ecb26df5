import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Sheet, type SheetControls } from '../Sheet';
import { RULE_FIGURES } from './ruleFigures';

const RULES = [
  'next',
  'accuracy',
  'standing',
  'score',
  'trend',
  'attention',
] as const;

export function MethodSheet(
  controls: Omit<SheetControls, 'title'>,
): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'progress.method' });
  return (
    <Sheet title={t('title')} {...controls}>
      {RULES.map(rule => (
        <View key={rule}>
          <AppText header variant="bodyStrong">
            {t(`${rule}.title`)}
          </AppText>
          <AppText variant="small" tone="quiet">
            {t(`${rule}.text`, RULE_FIGURES)}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}
