import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { credentialsSchema } from '../../../core/records/account';
import { CredentialFields } from '../../components/Auth/CredentialFields';
import { Welcome } from '../../components/Auth/Welcome';
import { Button } from '../../components/Button';
import { FailureMessage } from '../../components/FailureMessage';
import { InlineMessage } from '../../components/InlineMessage';
import { Page } from '../../components/Page';
import { useCredentialsForm } from '../../hooks/useCredentialsForm';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmission } from '../../hooks/useSubmission';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { formColumn, space } from '../../theme';

export function SignInScreen({
  navigation,
}: SignedOutScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'auth' });
  const { session, presence } = useRuntime();
  const expired = useStore(session.store, state => state.expiredEmail !== null);
  const form = useCredentialsForm(credentialsSchema);
  const { submit, busy, failure } = useSubmission(form, async credentials =>
    session.begin(await presence.guestApi.login(credentials)),
  );

  return (
    <Page avoidKeyboard contentStyle={formColumn}>
      <Welcome />
      {expired && <InlineMessage tone="caution" text={t('expired')} />}
      <CredentialFields form={form} onSubmit={submit} />
      <FailureMessage failure={failure} />
      <Button
        variant="text"
        label={t('forgotten')}
        onPress={() => navigation.navigate('ResetRequest')}
        style={styles.forgotten}
      />
      <Button label={t('signIn')} busy={busy} onPress={submit} />
      <Button
        variant="outline"
        label={t('createAccount')}
        onPress={() => navigation.navigate('Register')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  forgotten: { alignSelf: 'flex-end', marginVertical: -space.sm },
});
