import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { WrapRow } from '../WrapRow';
import { Dot } from './Dot';
import type { Reference } from './Line';

const KINDS = ['simulation', 'practice'] as const;

interface LegendProps {
  reference?: Reference;
  hasBothKinds: boolean;
}

export function Legend({
  reference,
  hasBothKinds,
}: LegendProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!reference && !hasBothKinds) return null;
  const dash = reference && (
    <View style={[styles.dash, { backgroundColor: palette[reference.tone] }]} />
  );
  return (
    <WrapRow style={styles.legend}>
      {reference && (
        <View style={styles.entry}>
          {dash}
          {dash}
          <AppText variant="captionStrong" tone={reference.tone}>
            {reference.label}
          </AppText>
        </View>
      )}
      {hasBothKinds &&
        KINDS.map(kind => (
          <View key={kind} aria-hidden style={styles.entry}>
            <Dot kind={kind} />
            <AppText variant="caption" tone="quiet">
              {t(`progress.chart.${kind}`)}
            </AppText>
          </View>
        ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.gap },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dash: { width: 5, height: 2 },
});
