import type { ReactElement } from 'react';
import type {
  Control,
  FieldError,
  FieldPath,
  FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../core/records/account';
import { FormTextField } from '../FormTextField';

const LENGTHS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH } as const;

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label?: string;
  /** The password is being chosen, not checked. */
  isNew?: boolean;
  onSubmitEditing?: () => void;
}

export function PasswordField<Values extends FieldValues>({
  label,
  isNew,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'auth.password' });

  function errorText({ type }: FieldError): string {
    if (type === 'wrong_password') return t('wrong');
    if (type === 'too_big') return t('tooLong', LENGTHS);
    return isNew ? t('tooShort', LENGTHS) : t('missing');
  }

  return (
    <FormTextField
      password
      label={label ?? t('label')}
      hint={isNew ? t('hint', LENGTHS) : undefined}
      errorText={errorText}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint={fieldProps.onSubmitEditing ? 'go' : 'done'}
      {...fieldProps}
    />
  );
}
