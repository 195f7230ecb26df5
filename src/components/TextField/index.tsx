import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { BareInput, type BareInputProps } from '../BareInput';
import { FieldFrame, type FieldTexts } from '../FieldFrame';
import { IconButton } from '../IconButton';

export interface TextFieldProps
  extends FieldTexts, Omit<BareInputProps, 'style' | 'secureTextEntry'> {
  /** Hides what is typed, and offers to show it. */
  password?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  success,
  password,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      success={success}
      focused={focused}
    >
      <BareInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        {...(password && {
          secureTextEntry: !revealed,
          autoCapitalize: 'none',
          autoCorrect: false,
        })}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...inputProps}
      />
      {password && (
        <IconButton
          icon={revealed ? EyeOff : Eye}
          size={20}
          label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    paddingLeft: space.md,
    paddingRight: space.gap,
    paddingVertical: space.sm,
  },
});
