import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { FieldFrame, type FieldTexts } from '../FieldFrame';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface PickerFieldProps extends FieldTexts {
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  value,
  placeholder,
  onPress,
  ...texts
}: PickerFieldProps): ReactElement {
  const shown = value || placeholder;
  return (
    <FieldFrame {...texts}>
      <Tappable
        aria-label={`${texts.label}: ${shown}`}
        onPress={onPress}
        style={styles.opener}
      >
        <AppText tone={value ? 'text' : 'quiet'} style={styles.value}>
          {shown}
        </AppText>
        <Icon icon={ChevronDown} />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.gap,
    paddingLeft: space.md,
  },
  value: { flex: 1 },
});
