import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { scaled, space, TOUCH_TARGET, type Tint, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Tappable } from '../Tappable';
import { WrapRow } from '../WrapRow';

const NARROWEST_TEXTS = 110;
const LETTER_WIDTH = 8.25;

/** With less room than this, what trails goes under the texts, and no word is broken. */
function roomFor(title: string): number {
  const words = title.split(' ').map(word => word.length * LETTER_WIDTH);
  return scaled(Math.max(NARROWEST_TEXTS, ...words));
}

interface ListRowProps extends ViewProps {
  title: string;
  subtitle?: string;
  tone?: Tone;
  icon?: LucideIcon;
  iconTone?: Tint;
  trailing?: ReactNode;
  /** On by default in a pressable row with nothing trailing. */
  chevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  tone,
  icon,
  iconTone,
  trailing,
  chevron,
  children,
  style,
  ...frameProps
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const Frame = frameProps.onPress ? Tappable : View;
  const hasChevron = chevron ?? (Frame === Tappable && !trailing);
  return (
    <Frame style={[styles.row, style]} {...frameProps}>
      {icon && <IconDisc icon={icon} tone={iconTone} size={44} />}
      <WrapRow style={styles.body}>
        <View style={[styles.texts, { flexBasis: roomFor(title) * fontScale }]}>
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" tone="quiet">
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </WrapRow>
      {hasChevron && <Icon icon={ChevronRight} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
  },
  body: { flex: 1 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  trailing: { maxWidth: '100%' },
});
