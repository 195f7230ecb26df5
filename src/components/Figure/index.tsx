import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme';
import { AppText } from '../AppText';

interface FigureProps {
  label: string;
  value: string | number;
  tone?: Tone;
  /** Puts the label on top and aligns both to the left, as in a hero card. */
  labelFirst?: boolean;
}

/** A number with its name, read out as one. */
export function Figure({
  label,
  value,
  tone,
  labelFirst,
}: FigureProps): ReactElement {
  const align = labelFirst ? 'left' : 'center';
  const name = (
    <AppText variant="caption" tone="quiet" align={align}>
      {label}
    </AppText>
  );
  return (
    <View accessible>
      {labelFirst && name}
      <AppText variant="subheading" tone={tone} align={align}>
        {value}
      </AppText>
      {!labelFirst && name}
    </View>
  );
}
