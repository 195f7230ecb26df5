import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../theme';

interface FootFadeProps {
  ground?: 'page' | 'card';
  /** For content that ends at the parent's top, rather than running under it. */
  above?: boolean;
}

/** Fills a footer or the tab bar's dock with a ground that the content fades into. */
export function FootFade({
  ground = 'page',
  above,
}: FootFadeProps): ReactElement {
  const color = usePalette()[ground];
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.frame, above && styles.above]}
    >
      {/* Plain `transparent` is black, and would fade through grey on a phone. */}
      <LinearGradient colors={[`${color}00`, color]} style={styles.fade} />
      <View style={[styles.solid, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  above: { top: -space.md },
  fade: { height: space.md },
  solid: { flex: 1 },
});
