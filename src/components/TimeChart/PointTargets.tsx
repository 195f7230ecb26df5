import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { SeriesPoint } from '../../../core/analysis/series';
import { TOUCH_TARGET } from '../../theme';
import { Tappable } from '../Tappable';
import type { Plot } from './layout';

interface PointTargetsProps<Point> {
  points: readonly Point[];
  plot: Plot;
  summary: string;
  spokenText: (point: Point) => string;
  onOpen: (attemptId: string) => void;
}

/** A button over each point. Where a thumb covers several, a tap goes to the nearest. */
export function PointTargets<Point extends SeriesPoint>({
  points,
  plot,
  summary,
  spokenText,
  onOpen,
}: PointTargetsProps<Point>): ReactElement | ReactElement[] {
  if (plot.spacing >= TOUCH_TARGET) {
    return points.map((point, position) => (
      <Tappable
        key={point.attempt.id}
        aria-label={spokenText(point)}
        onPress={() => onOpen(point.attempt.id)}
        style={[styles.column, { left: plot.xOf(position) - TOUCH_TARGET / 2 }]}
      />
    ));
  }

  function openNearest({ nativeEvent }: GestureResponderEvent): void {
    const distances = points.map(({ value }, position) =>
      Math.hypot(
        plot.xOf(position) - nativeEvent.locationX,
        plot.yOf(value) - nativeEvent.locationY,
      ),
    );
    const nearest = points[distances.indexOf(Math.min(...distances))];
    if (nearest) onOpen(nearest.attempt.id);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onStartShouldSetResponder={() => true}
      onResponderRelease={openNearest}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
});
