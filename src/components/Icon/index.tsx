import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { scaled, usePalette, type Tone } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Filled with gold, as a star or a flag that is on. */
  filled?: boolean;
}

/** Decoration only: the text or the control around it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone = 'text',
  filled,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph
        size={scaled(size)}
        color={palette[tone]}
        fill={filled ? palette.accent : 'none'}
      />
    </View>
  );
});
