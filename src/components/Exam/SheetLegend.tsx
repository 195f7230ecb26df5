import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sheetCounts } from '../../../core/sitting/overview';
import { useSitting } from '../../hooks/useSitting';
import { brand, radius, scaled } from '../../theme';
import { AppText } from '../AppText';
import { WrapRow } from '../WrapRow';
import { useCellFills, type CellState } from './SheetCell';

const STATES: readonly CellState[] = ['answered', 'blank', 'marked'];

/** How many questions are in each state, beside the look that the grid gives it. */
export function SheetLegend({
  attemptId,
}: {
  attemptId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const fills = useCellFills();
  const counts = useSitting(attemptId, sheetCounts);
  if (!counts) return null;
  return (
    <WrapRow accessible justify="space-between">
      {STATES.map(state => (
        <View key={state} style={styles.entry}>
          <View aria-hidden style={[styles.swatch, fills[state]]}>
            {state === 'marked' && (
              <Flag size={10} color={brand.black} fill={brand.black} />
            )}
          </View>
          <AppText variant="captionStrong" style={styles.count}>
            {t(`sitting.summary.${state}`, { count: counts[state] })}
          </AppText>
        </View>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  entry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: scaled(6),
  },
  swatch: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.xs,
  },
  count: { flexShrink: 1 },
});
