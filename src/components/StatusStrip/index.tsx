import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MAX_LARGE_FONT_SCALE,
  radius,
  space,
  tints,
  usePalette,
  type Tint,
} from '../../theme';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface StatusStripProps {
  icon: LucideIcon;
  text: string;
  tone?: Tint;
  action?: Action;
}

export function StatusStrip({
  icon,
  text,
  tone = 'neutral',
  action,
}: StatusStripProps): ReactElement {
  const tint = tints[tone];
  const palette = usePalette();
  const backgroundColor = palette[tone === 'neutral' ? 'veil' : tint.ground];
  // The strip does not scroll away, so it must leave room for the page.
  const lettering = {
    variant: 'captionStrong',
    tone: tint.tone,
    maxFontSizeMultiplier: MAX_LARGE_FONT_SCALE,
  } as const;
  return (
    <View
      role="status"
      aria-live="polite"
      // Or a phone would mount the text beside the live region, not in it.
      collapsable={false}
      style={[styles.strip, { backgroundColor }]}
    >
      <Icon icon={icon} size={16} tone={tint.tone} />
      <AppText {...lettering} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <AppText {...lettering} align="right" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: space.xs,
    paddingHorizontal: space.gap,
    borderRadius: radius.control,
  },
  text: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
