import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { drawings, type IllustrationName } from '../../assets/illustrations';
import { brand, scaled, usePalette } from '../../theme';

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
  /** For the yellow top of a page, where the disc behind it is white. */
  onBand?: boolean;
}

export function Illustration({
  name,
  width = 230,
  onBand,
}: IllustrationProps): ReactElement {
  const palette = usePalette();
  const Drawing = drawings[name];
  return (
    <View aria-hidden style={[styles.frame, { width: scaled(width) }]}>
      <Svg width="100%" height="100%" viewBox="0 0 320 250">
        <Circle
          cx={160}
          cy={125}
          r={120}
          fill={onBand ? palette.haloOnBand : palette.halo}
        />
        <G
          fill={brand.white}
          stroke={brand.black}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Drawing />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', aspectRatio: 320 / 250, alignSelf: 'center' },
});
