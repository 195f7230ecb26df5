import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { paletteStyles, space, usePalette } from '../../theme';

/** The ground of whatever floats at the foot of a tab: the content fades out behind it. */
export function FootFade(): ReactElement {
  const styles = useStyles();
  const { page } = usePalette();
  return (
    <View style={styles.ground}>
      {/* Plain `transparent` is black, and would fade through grey on a phone. */}
      <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />
      <View style={styles.solid} />
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  ground: {
    position: 'absolute',
    top: -space.md,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
  fade: { height: space.xl },
  solid: { flex: 1, backgroundColor: palette.page },
}));
