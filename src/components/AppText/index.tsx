import type { ReactElement, ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  fonts,
  maxFontScaleOf,
  paletteStyles,
  textStyles,
  usePalette,
  type TextVariant,
  type Tone,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: TextStyle['textAlign'];
  header?: boolean;
  'aria-live'?: 'polite';
}

export function AppText({
  variant = 'body',
  tone = 'text',
  align,
  header,
  'aria-live': liveRegion,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const tones = useTones();
  return (
    <Text
      role={header ? 'heading' : undefined}
      // Unlike View, Text does not hand `aria-live` on to Android.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={maxFontScaleOf(variant)}
      style={[
        textStyles[variant],
        tones[tone],
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

interface EmphasisProps {
  tone?: Tone;
  children?: ReactNode;
}

/** Bold words inside an AppText, at its size. */
export function Emphasis({
  tone = 'text',
  children,
}: EmphasisProps): ReactElement {
  const palette = usePalette();
  return (
    <Text style={{ fontFamily: fonts.bold, color: palette[tone] }}>
      {children}
    </Text>
  );
}

const useTones = paletteStyles<Record<Tone, TextStyle>>(palette => ({
  text: { color: palette.text },
  quiet: { color: palette.quiet },
  onMain: { color: palette.onMain },
  onAccent: { color: palette.onAccent },
  onAccentSoft: { color: palette.onAccentSoft },
  accentText: { color: palette.accentText },
  correct: { color: palette.correct },
  wrong: { color: palette.wrong },
  caution: { color: palette.caution },
}));
