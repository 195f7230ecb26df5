import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface ConsequenceProps {
  text: string;
  kept?: boolean;
}

/** One thing that a deletion takes, or leaves. */
export function Consequence({ text, kept }: ConsequenceProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon
        icon={kept ? Check : X}
        size={18}
        tone={kept ? 'correct' : 'wrong'}
      />
      <AppText variant="small" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
