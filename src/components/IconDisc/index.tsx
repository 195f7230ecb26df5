import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, scaled, tints, usePalette, type Tint } from '../../theme';
import { Icon } from '../Icon';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tint;
  size?: number;
}

export function IconDisc({
  icon,
  tone = 'soft',
  size = 48,
}: IconDiscProps): ReactElement {
  const tint = tints[tone];
  const backgroundColor = usePalette()[tint.ground];
  const side = scaled(size);
  return (
    <View style={[styles.disc, { width: side, height: side, backgroundColor }]}>
      <Icon icon={icon} size={size * 0.46} tone={tint.tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
