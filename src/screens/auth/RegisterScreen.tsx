import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  registrationSchema,
  type Credentials,
} from '../../../core/records/account';
import { AppText } from '../../components/AppText';
import { CredentialFields } from '../../components/Auth/CredentialFields';
import { Button } from '../../components/Button';
import { FailureMessage } from '../../components/FailureMessage';
import { FormPage } from '../../components/FormPage';
import { WrapRow } from '../../components/WrapRow';
import { useCredentialsForm } from '../../hooks/useCredentialsForm';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmission } from '../../hooks/useSubmission';
import type { SignedOutScreenProps } from '../../navigation/routes';

export function RegisterScreen({
  navigation,
}: SignedOutScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'auth' });
  const { session, presence, preferences } = useRuntime();
  const form = useCredentialsForm(registrationSchema);
  const { submit, busy, failure } = useSubmission(form, register, {
    email_taken: 'email',
  });

  async function register(credentials: Credentials): Promise<void> {
    const { language } = preferences.store.getState();
    await session.begin(
      await presence.guestApi.register({ ...credentials, language }),
    );
  }

  return (
    <FormPage
      illustration="firstSimulation"
      title={t('register.title')}
      text={t('register.text')}
    >
      <CredentialFields isNew form={form} onSubmit={submit} />
      <FailureMessage failure={failure} />
      <Button label={t('createAccount')} busy={busy} onPress={submit} />
      <WrapRow justify="center">
        <AppText variant="small" tone="quiet">
          {t('register.known')}
        </AppText>
        <Button
          variant="text"
          label={t('signIn')}
          onPress={() => navigation.popTo('SignIn')}
        />
      </WrapRow>
    </FormPage>
  );
}
