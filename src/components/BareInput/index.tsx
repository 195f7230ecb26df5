import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  fonts,
  MAX_FONT_SCALE,
  paletteStyles,
  scaled,
  TOUCH_TARGET,
  usePalette,
} from '../../theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in the app's type and colours. Its frame must show the focus. */
export function BareInput({
  style,
  ...inputProps
}: BareInputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.quiet}
      cursorColor={palette.text}
      keyboardAppearance={palette.scheme}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = paletteStyles(palette => ({
  input: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: scaled(16),
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
