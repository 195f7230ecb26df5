import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import { usePalette } from '../../theme';

const HEIGHT = 8;

interface MeterProps {
  /** From 0 to 1. */
  value: number;
  tone?: 'main' | 'accent' | 'correct' | 'wrong' | 'caution' | 'quiet';
  /** `page` is for the band behind a sitting's top bar. */
  track?: 'field' | 'page';
  /** Without a name, the bar only repeats a figure beside it and is not read out. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Meter({
  value,
  tone = 'main',
  track = 'field',
  label,
  style,
}: MeterProps): ReactElement {
  const palette = usePalette();
  const share = value > 0 ? Math.min(value, 1) : 0;
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={style}
    >
      <Bar
        progress={share}
        animated={false}
        width={null}
        height={HEIGHT}
        borderWidth={0}
        borderRadius={HEIGHT / 2}
        color={palette[tone]}
        unfilledColor={palette[track]}
      >
        {share > 0 && (
          <View
            style={[
              styles.roundEnd,
              { left: `${share * 100}%`, backgroundColor: palette[tone] },
            ]}
          />
        )}
      </Bar>
    </View>
  );
}

const styles = StyleSheet.create({
  roundEnd: {
    position: 'absolute',
    width: HEIGHT,
    height: HEIGHT,
    marginLeft: -HEIGHT / 2,
    borderRadius: HEIGHT / 2,
  },
});
