import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { MessageTone } from '../../store/notice';
import { space, tints } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export const MESSAGE_ICONS: Record<MessageTone, LucideIcon> = {
  neutral: Info,
  correct: CircleCheck,
  wrong: CircleAlert,
  caution: TriangleAlert,
};

interface InlineMessageProps {
  text: string;
  tone?: MessageTone;
}

/** The outcome of a field or a form, which a screen reader says as it appears. */
export function InlineMessage({
  text,
  tone = 'wrong',
}: InlineMessageProps): ReactElement {
  useAnnouncement(text);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={MESSAGE_ICONS[tone]} size={18} tone={tints[tone].tone} />
      <AppText variant="label" tone={tints[tone].tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});
