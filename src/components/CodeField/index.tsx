import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CODE_LIFETIME_MIN } from '../../../core/access/codes';
import { CODE_LENGTH } from '../../../core/records/account';
import { paletteStyles, radius, scaled, space } from '../../theme';
import { AppText } from '../AppText';
import { BareInput } from '../BareInput';
import { InlineMessage } from '../InlineMessage';
import { typedCode } from './typedCode';

const FIGURES = { digits: CODE_LENGTH, minutes: CODE_LIFETIME_MIN } as const;

interface CodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onComplete: () => void;
}

/** The mailed code: one input, laid unseen over a box for each digit. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: CodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'auth.code' });
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const code: string = field.value;
  const openBox = Math.min(code.length, CODE_LENGTH - 1);
  const hint = t('hint', FIGURES);
  const refused =
    fieldState.invalid && fieldState.error?.type !== 'invalid_format';
  const error = fieldState.error && t(refused ? 'wrong' : 'short', FIGURES);

  function type(text: string): void {
    const typed = typedCode(code, text, refused);
    if (typed === code) return;
    field.onChange(typed);
    if (typed.length === CODE_LENGTH) onComplete();
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('label')}</AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, place) => (
            <View
              key={place}
              style={[
                styles.box,
                focused && place === openBox && styles.open,
                !!error && styles.refused,
              ]}
            >
              <AppText variant="title">{code[place]}</AppText>
            </View>
          ))}
        </View>
        <BareInput
          ref={field.ref}
          aria-label={t('label')}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          value={code}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? (
        <InlineMessage text={error} />
      ) : (
        <AppText variant="caption" tone="quiet">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  field: { gap: scaled(6) },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: scaled(58),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xs,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    borderBottomWidth: 2,
    borderColor: palette.edge,
    backgroundColor: palette.field,
  },
  open: { borderColor: palette.main, boxShadow: `0 0 0 1px ${palette.main}` },
  refused: { borderColor: palette.wrong },
  input: {
    // iOS gives no touch, and so no Paste, to a view that is wholly clear.
    opacity: 0.02,
    color: 'transparent',
    // So small that a tap on any box puts the caret after the last digit.
    fontSize: 1,
  },
}));
