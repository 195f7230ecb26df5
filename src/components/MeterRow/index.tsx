import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { FigureLine } from '../FigureLine';
import { Meter } from '../Meter';
import { Tappable } from '../Tappable';

interface MeterRowProps {
  title: string;
  /** What the bar shows, in words or digits: "84%". */
  figure: string;
  /** From 0 to 1. */
  value: number;
  tone: 'correct' | 'wrong' | 'caution' | 'quiet';
  caption?: string;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function MeterRow({
  title,
  figure,
  value,
  tone,
  caption,
  style,
  ...frameProps
}: MeterRowProps): ReactElement {
  const Frame = frameProps.onPress ? Tappable : View;
  const figureTone: Tone = tone === 'quiet' ? 'text' : tone;
  return (
    <Frame
      accessible
      role={frameProps.onPress ? 'button' : 'group'}
      style={[styles.row, style]}
      {...frameProps}
    >
      <FigureLine title={title}>
        <AppText variant="bodyStrong" tone={figureTone}>
          {figure}
        </AppText>
      </FigureLine>
      <Meter value={value} tone={tone} />
      {!!caption && (
        <AppText variant="caption" tone="quiet">
          {caption}
        </AppText>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space.xs },
});
