import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  radius,
  scaled,
  space,
  tints,
  usePalette,
  type Tint,
} from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface BadgeProps {
  label: string;
  tone?: Tint;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  style,
}: BadgeProps): ReactElement {
  const tint = tints[tone];
  const backgroundColor = usePalette()[tint.ground];
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon icon={icon} size={14} tone={tint.tone} />}
        <AppText variant="captionStrong" tone={tint.tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its label in a column too.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: scaled(10),
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
