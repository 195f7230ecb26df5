import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { paletteStyles, radius, space } from '../../theme';
import { BareInput, type BareInputProps } from '../BareInput';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface SearchFieldProps extends Omit<
  BareInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  /** The field's name, and its placeholder unless another is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  // The first letter's matches come before its button.
  const canClear = useDeferredValue(inputProps.value !== '');
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon icon={Search} tone={focused ? 'text' : 'quiet'} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {canClear && (
        <IconButton
          icon={X}
          size={18}
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gap,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.main,
    boxShadow: `0 0 0 1px ${palette.main}`,
  },
  input: { flex: 1, padding: space.sm },
}));
