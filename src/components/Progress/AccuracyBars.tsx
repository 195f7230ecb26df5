import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

export const BAR_THICKNESS = 8;

export interface AccuracyBar {
  percent: number;
  color: string;
  rowHeight: number;
}

interface AccuracyBarsProps {
  bars: readonly AccuracyBar[];
  /** Of a bar at 100%. */
  length: number;
}

/**
 * Draws one bar along the foot of each row. The library's own horizontal mode gives
 * names one line of fixed width, so an upright chart is turned under rows that wrap.
 */
export function AccuracyBars({
  bars,
  length,
}: AccuracyBarsProps): ReactElement {
  const breadth = bars.reduce((sum, bar) => sum + bar.rowHeight, 0);
  const gapBefore = (row: number): number =>
    (bars[row]?.rowHeight ?? BAR_THICKNESS) - BAR_THICKNESS;
  const shift = (breadth - length) / 2;
  return (
    <View aria-hidden style={styles.layer}>
      <View
        style={[
          styles.turned,
          {
            width: breadth,
            height: length,
            left: -shift,
            top: shift + gapBefore(0),
          },
        ]}
      >
        <BarChart
          data={bars.map(({ percent, color }, row) => ({
            value: percent,
            frontColor: color,
            spacing: gapBefore(row + 1),
          }))}
          maxValue={100}
          width={breadth}
          height={length}
          barWidth={BAR_THICKNESS}
          barBorderRadius={BAR_THICKNESS / 2}
          initialSpacing={0}
          endSpacing={0}
          hideAxesAndRules
          xAxisThickness={0}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          disableScroll
          disablePress
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  turned: { position: 'absolute', transform: [{ rotate: '90deg' }] },
});
