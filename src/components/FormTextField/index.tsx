import { useImperativeHandle, useRef, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from '../TextField';

interface FormTextFieldProps<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onBlur'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** The schemas are shared with the server, so the screen words their errors. */
  errorText: string | ((error: FieldError) => string | undefined);
}

export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  errorText,
  onChangeText,
  ref,
  ...fieldProps
}: FormTextFieldProps<Values, Parsed>): ReactElement {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });

  // The form focuses the first refused field, and the screen the next one.
  const input = useRef<TextInput>(null);
  useImperativeHandle(field.ref, () => input.current);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => input.current,
  );

  return (
    <TextField
      ref={input}
      value={field.value ?? ''}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      error={
        error && (typeof errorText === 'string' ? errorText : errorText(error))
      }
      {...fieldProps}
    />
  );
}
