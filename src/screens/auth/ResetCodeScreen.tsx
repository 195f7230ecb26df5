import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  passwordResetSchema,
  type PasswordReset,
} from '../../../core/records/account';
import { PasswordField } from '../../components/Auth/PasswordField';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/CodeField';
import { FailureMessage } from '../../components/FailureMessage';
import { FormPage } from '../../components/FormPage';
import { ResendCode } from '../../components/ResendCode';
import { usePasswordReset } from '../../hooks/usePasswordReset';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmission } from '../../hooks/useSubmission';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { showNotice } from '../../store/notice';

export function ResetCodeScreen({
  route,
}: SignedOutScreenProps<'ResetCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('translation', { keyPrefix: 'auth.reset' });
  const { presence, services } = useRuntime();
  const resetPassword = usePasswordReset();
  const [sentAt, setSentAt] = useState(() => services.clock.now());
  const form = useForm<PasswordReset>({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const { submit, busy, failure } = useSubmission(form, save, {
    wrong_code: 'code',
    wrong_credentials: 'code',
  });

  async function save(reset: PasswordReset): Promise<void> {
    await resetPassword(reset);
    showNotice(t('done'), 'correct');
  }

  return (
    <FormPage
      illustration="mail"
      title={t('title')}
      text={t('text')}
      email={email}
    >
      <CodeField
        control={form.control}
        name="code"
        onComplete={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('password')}
        onSubmitEditing={submit}
      />
      <FailureMessage failure={failure} />
      <Button label={t('save')} busy={busy} onPress={submit} />
      <ResendCode
        sentAt={sentAt}
        send={() => presence.guestApi.requestPasswordReset(email)}
        onSent={time => {
          setSentAt(time);
          form.resetField('code');
        }}
      />
    </FormPage>
  );
}
