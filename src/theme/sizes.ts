import { Dimensions, type ViewStyle } from 'react-native';

const DESIGN_WIDTH = 390;
/** A wider screen shows more, not larger. */
const WIDTH_CAP = 412;

// The shorter side, so that turning the phone changes no size.
const { width, height } = Dimensions.get('window');
const widthRatio: number = Math.min(width, height, WIDTH_CAP) / DESIGN_WIDTH;

/** A size of the design, following half of this phone's difference in width. */
export function scaled(size: number): number {
  return Math.round((size * (1 + widthRatio)) / 2);
}

export const space = {
  xs: scaled(4),
  sm: scaled(8),
  /** Between cards, and between the parts of one. */
  gap: scaled(12),
  md: scaled(16),
  lg: scaled(24),
  xl: scaled(32),
  xxl: scaled(48),
} as const;

export const radius = {
  xs: 4,
  sm: 8,
  control: 12,
  card: 16,
  sheet: 20,
  pill: 999,
} as const;

/** A thumb is no smaller on a small phone, so this is never scaled. */
export const TOUCH_TARGET = 44;

export const CONTROL_HEIGHT: number = scaled(52);

/** Centres content at a width that stays readable on a tablet. */
export const readableColumn = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} as const satisfies ViewStyle;

/** Narrower still, for a few fields and a button. */
export const formColumn: ViewStyle = {
  maxWidth: 460,
  paddingHorizontal: space.lg,
};
