import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Attempt } from '../../../core/records/attempt';
import { paletteStyles, radius } from '../../theme';

const SIZES: Record<Attempt['kind'], number> = { simulation: 12, practice: 6 };

interface DotProps {
  kind: Attempt['kind'];
  /** On the chart. Without it, the dot sits in its row. */
  centre?: { x: number; y: number };
}

export function Dot({ kind, centre }: DotProps): ReactElement {
  const styles = useStyles();
  const size = SIZES[kind];
  return (
    <View
      style={[
        styles.dot,
        styles[kind],
        { width: size, height: size },
        centre && {
          position: 'absolute',
          left: centre.x - size / 2,
          top: centre.y - size / 2,
        },
      ]}
    />
  );
}

const useStyles = paletteStyles(palette => ({
  dot: { borderRadius: radius.pill, borderWidth: 2, borderColor: palette.text },
  simulation: { backgroundColor: palette.accent },
  practice: { backgroundColor: palette.edge, borderColor: palette.edge },
}));
