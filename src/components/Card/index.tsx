import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  heroPalettes,
  PaletteContext,
  paletteStyles,
  radius,
  space,
  usePalette,
} from '../../theme';
import { Tappable } from '../Tappable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** Makes a pressable card one of a group of choices. */
  selected?: boolean;
}

export function Card({
  onPress,
  selected,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return <View style={[styles.card, style]} {...viewProps} />;
  }
  const isChoice = selected !== undefined;
  return (
    <Tappable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.card,
        isChoice && styles.choice,
        selected && styles.selected,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** The black card that leads a screen. What it holds takes dark colours by itself. */
export function HeroCard(props: CardProps): ReactElement {
  return (
    <PaletteContext value={heroPalettes[usePalette().scheme]}>
      <Card {...props} />
    </PaletteContext>
  );
}

const useStyles = paletteStyles(palette => ({
  card: {
    gap: space.gap,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: palette.restingShadow,
  },
  choice: { borderWidth: 2, borderColor: palette.card },
  selected: { borderColor: palette.main, backgroundColor: palette.accentSoft },
}));
