import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { brand, scaled, usePalette } from '../../theme';

export function Mark({ size = 36 }: { size?: number }): ReactElement {
  const palette = usePalette();
  const outline = palette.scheme === 'dark' ? palette.divider : brand.black;
  return (
    <View aria-hidden>
      <Svg width={scaled(size)} height={scaled(size)} viewBox="0 0 96 96">
        <Rect
          x={1.5}
          y={1.5}
          width={93}
          height={93}
          rx={24}
          fill={brand.black}
          stroke={outline}
          strokeWidth={3}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M66 30.6A25 25 0 1 0 66 65.4"
            stroke={brand.gold}
            strokeWidth={10}
          />
          <Path
            d="M38 48h10l5-8.5 7 17 5-8.5h13"
            stroke={brand.white}
            strokeWidth={4.5}
          />
        </G>
      </Svg>
    </View>
  );
}
