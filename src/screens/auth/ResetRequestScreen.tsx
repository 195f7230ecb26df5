import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { credentialsSchema } from '../../../core/records/account';
import { EmailField } from '../../components/Auth/EmailField';
import { Button } from '../../components/Button';
import { FailureMessage } from '../../components/FailureMessage';
import { FormPage } from '../../components/FormPage';
import { useCredentialsForm } from '../../hooks/useCredentialsForm';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmission } from '../../hooks/useSubmission';
import type { SignedOutScreenProps } from '../../navigation/routes';

const addressOnlySchema = credentialsSchema.extend({ password: z.string() });

export function ResetRequestScreen({
  navigation,
}: SignedOutScreenProps<'ResetRequest'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'auth.request' });
  const { guestApi } = useRuntime().presence;
  const form = useCredentialsForm(addressOnlySchema);
  const { submit, busy, failure } = useSubmission(form, async ({ email }) => {
    await guestApi.requestPasswordReset(email);
    navigation.navigate('ResetCode', { email });
  });

  return (
    <FormPage illustration="lock" title={t('title')} text={t('text')}>
      <EmailField
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FailureMessage failure={failure} />
      <Button label={t('send')} busy={busy} onPress={submit} />
    </FormPage>
  );
}
