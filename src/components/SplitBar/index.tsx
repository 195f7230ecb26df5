import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tally } from '../../../core/scoring';
import { radius, space, usePalette } from '../../theme';
import { Figure } from '../Figure';
import { WrapRow } from '../WrapRow';

const HEIGHT = 10;
const OUTCOMES: readonly (keyof Tally)[] = ['correct', 'wrong', 'blank'];

interface SplitBarProps {
  tally: Tally;
  /** More figures, shown after the three counts. */
  children?: ReactNode;
}

/** Correct, wrong and blank answers as shares of one bar, with their counts. */
export function SplitBar({ tally, children }: SplitBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.block}>
      <View style={styles.bar}>
        {OUTCOMES.filter(outcome => tally[outcome] > 0).map(outcome => (
          <View
            key={outcome}
            style={[
              styles.share,
              { flexGrow: tally[outcome], backgroundColor: palette[outcome] },
            ]}
          />
        ))}
      </View>
      <WrapRow justify="space-around">
        {OUTCOMES.map(outcome => (
          <Figure
            key={outcome}
            label={t(`common.tally.${outcome}`)}
            value={tally[outcome]}
            tone={outcome === 'blank' ? 'quiet' : outcome}
          />
        ))}
        {children}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignSelf: 'stretch', gap: space.sm },
  bar: { flexDirection: 'row', gap: 3 },
  share: { width: HEIGHT, height: HEIGHT, borderRadius: radius.pill },
});
