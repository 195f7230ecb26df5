import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import type { SeriesPoint } from '../../../core/analysis/series';
import type { Attempt } from '../../../core/records/attempt';
import {
  fonts,
  paletteStyles,
  scaled,
  usePalette,
  type Tone,
} from '../../theme';
import { dayMonthText } from '../../utils/dateText';
import { AppText } from '../AppText';
import { Dot } from './Dot';
import { AXIS_WIDTH, PLOT_HEIGHT, PLOT_TOP, type Plot } from './layout';

const DATE_WIDTH: number = scaled(52);
const DATES_HEIGHT: number = scaled(24);
export const CHART_HEIGHT: number = PLOT_TOP + PLOT_HEIGHT + DATES_HEIGHT;

export interface Reference {
  value: number;
  label: string;
  tone: Tone;
}

interface LineProps {
  points: readonly SeriesPoint[];
  plot: Plot;
  unit: string;
  reference?: Reference;
  joins?: Attempt['kind'];
}

/** As many dates as fit, counted back from the latest, and each day once. */
function datesUnder(
  points: readonly SeriesPoint[],
  plot: Plot,
): { x: number; text: string }[] {
  const stride = Math.ceil(DATE_WIDTH / plot.spacing);
  return points
    .flatMap(({ attempt }, position) =>
      (points.length - 1 - position) % stride === 0
        ? [{ x: plot.xOf(position), text: dayMonthText(attempt.submittedAt) }]
        : [],
    )
    .filter(({ text }, i, dates) => text !== dates[i - 1]?.text);
}

export function Line({
  points,
  plot,
  unit,
  reference,
  joins,
}: LineProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { min, max, ticks } = plot.axis;
  const { isDotted } = plot;
  const ofKind = points.map(({ attempt }) => attempt.kind === joins);
  const canSkip = isDotted && ofKind.indexOf(true) < ofKind.lastIndexOf(true);
  const joined = ofKind.map(isOfKind => isOfKind || !canSkip);
  const start = joined.indexOf(true);
  const data = points
    // Counted from the foot of the axis: a negative value would grow a second quadrant.
    .map(({ value }, i) => ({ value: joined[i] ? value - min : undefined }))
    .slice(start, joined.lastIndexOf(true) + 1);

  return (
    <View aria-hidden style={styles.frame}>
      <LineChart
        data={data}
        width={plot.width}
        height={PLOT_HEIGHT}
        initialSpacing={plot.firstX + start * plot.spacing}
        spacing={plot.spacing}
        endSpacing={0}
        maxValue={max - min}
        noOfSections={ticks.length - 1}
        yAxisLabelTexts={ticks.map(tick => `${tick}${unit}`)}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisTextStyle={styles.axisText}
        yAxisThickness={0}
        yAxisExtraHeight={PLOT_TOP}
        allowFontScaling={false}
        xAxisColor={palette.divider}
        rulesColor={palette.divider}
        rulesType="solid"
        color={palette.text}
        thickness={isDotted ? 2 : 1}
        areaChart={points.length > 1}
        startFillColor={palette.accent}
        endFillColor={palette.accent}
        startOpacity={0.32}
        endOpacity={0.16}
        hideDataPoints
        showReferenceLine1={reference !== undefined}
        referenceLine1Position={reference && reference.value - min}
        referenceLine1Config={
          reference && {
            type: 'dashed',
            color: palette[reference.tone],
            width: plot.width,
            thickness: 1.5,
            dashWidth: 4,
            dashGap: 4,
          }
        }
        disableScroll
      />
      {/* The library's own dots have no outline, and are cut in half at the foot of the axis. */}
      {isDotted &&
        points.map(({ attempt, value }, position) => (
          <Dot
            key={attempt.id}
            kind={attempt.kind}
            centre={{ x: plot.xOf(position), y: plot.yOf(value) }}
          />
        ))}
      {datesUnder(points, plot).map(({ x, text }) => (
        <AppText
          key={x}
          variant="caption"
          align="center"
          allowFontScaling={false}
          style={[styles.axisText, styles.date, { left: x - DATE_WIDTH / 2 }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  frame: { height: CHART_HEIGHT, pointerEvents: 'none' },
  axisText: {
    color: palette.quiet,
    fontFamily: fonts.regular,
    fontSize: scaled(12),
  },
  date: { position: 'absolute', bottom: 0, width: DATE_WIDTH },
}));
