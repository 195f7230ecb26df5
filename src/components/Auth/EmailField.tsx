import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Credentials } from '../../../core/records/account';
import { FormTextField } from '../FormTextField';

interface EmailFieldProps {
  control: Control<Credentials>;
  enterKeyHint: 'next' | 'send';
  onSubmitEditing: () => void;
}

export function EmailField(props: EmailFieldProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'auth.email' });
  return (
    <FormTextField
      name="email"
      label={t('label')}
      placeholder={t('placeholder')}
      errorText={({ type }) => t(type === 'email_taken' ? 'taken' : 'invalid')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field marked as its user name.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  );
}
