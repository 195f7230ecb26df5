import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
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
export const SheetLegend = memo(function SheetLegend({
  attemptId,
}: {
  attemptId: string;
}): ReactElement {
  const fills = useCellFills();
  return (
    <WrapRow accessible justify="space-between">
      {STATES.map(state => (
        <View key={state} style={styles.entry}>
          <View aria-hidden style={[styles.swatch, fills[state]]}>
            {state === 'marked' && (
              <Flag size={10} color={brand.black} fill={brand.black} />
            )}
          </View>
          <StateCount attemptId={attemptId} state={state} />
        </View>
      ))}
    </WrapRow>
  );
});

interface StateCountProps {
  attemptId: string;
  state: CellState;
}

function StateCount({ attemptId, state }: StateCountProps): ReactElement {
  const { t } = useTranslation();
  const count = useSitting(attemptId, sitting => sheetCounts(sitting)[state]);
  return (
    <AppText variant="captionStrong" style={styles.count}>
      {t(`sitting.summary.${state}`, { count: count ?? 0 })}
    </AppText>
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
    borderRadius: radius.xs,
  },
  count: { flexShrink: 1 },
});
