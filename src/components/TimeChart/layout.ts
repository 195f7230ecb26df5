import { scaled } from '../../theme';

export const PLOT_HEIGHT: number = scaled(128);
export const PLOT_TOP = 10;
export const AXIS_WIDTH: number = scaled(36);
/** Keeps the first and last dots, and their dates, inside the card. */
const PLOT_INSET: number = scaled(16);
/** Closer than this, dots would hide the line. */
const DOTTED_SPACING = 5;

const STEPS: readonly number[] = [10, 20, 25];
const WIDEST_STEP = 35;
const MAX_SECTIONS = 4;

export interface Axis {
  min: number;
  max: number;
  /** From `min` up to `max`. */
  ticks: number[];
}

/** Round ticks around the values: at least three, and none above `ceiling`. */
export function axisFor(values: readonly number[], ceiling: number): Axis {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const sectionsAt = (step: number): number =>
    Math.ceil(high / step) - Math.floor(low / step);
  const step =
    STEPS.find(
      size => ceiling % size === 0 && sectionsAt(size) <= MAX_SECTIONS,
    ) ?? WIDEST_STEP;
  const sections = Math.max(2, sectionsAt(step));
  const max = Math.min(ceiling, (Math.floor(low / step) + sections) * step);
  const min = max - sections * step;
  return {
    min,
    max,
    ticks: Array.from({ length: sections + 1 }, (_, i) => min + i * step),
  };
}

/** Where the library puts each point, for what is drawn over it. */
export interface Plot {
  axis: Axis;
  width: number;
  firstX: number;
  spacing: number;
  isDotted: boolean;
  xOf(position: number): number;
  yOf(value: number): number;
}

export function plotFor(
  axis: Axis,
  pointCount: number,
  chartWidth: number,
): Plot {
  const width = chartWidth - AXIS_WIDTH;
  const firstX = pointCount === 1 ? width / 2 : PLOT_INSET;
  const spacing = (width - 2 * PLOT_INSET) / Math.max(1, pointCount - 1);
  return {
    axis,
    width,
    firstX,
    spacing,
    isDotted: spacing >= DOTTED_SPACING,
    xOf: position => AXIS_WIDTH + firstX + position * spacing,
    yOf: value =>
      PLOT_TOP + (PLOT_HEIGHT * (axis.max - value)) / (axis.max - axis.min),
  };
}
