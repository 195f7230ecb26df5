import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme';
import { AppText } from '../AppText';

interface OptionTextProps {
  text: string;
  struck: boolean;
  note?: string;
  noteTone?: Tone;
}

export const OptionText = memo(function OptionText({
  text,
  struck,
  note,
  noteTone,
}: OptionTextProps): ReactElement {
  return (
    <View style={styles.texts}>
      {/* Never bold: a new line break would move the rows under the thumb. */}
      <AppText
        variant="reading"
        tone={struck ? 'quiet' : 'text'}
        style={struck && styles.struck}
      >
        {text}
      </AppText>
      {!!note && (
        <AppText variant="caption" tone={noteTone}>
          {note}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  texts: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
