import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isCodeAlive } from '../../../core/access/codes';
import { codeSchema } from '../../../core/records/account';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/CodeField';
import { FailureMessage } from '../../components/FailureMessage';
import { FormPage } from '../../components/FormPage';
import { ResendCode } from '../../components/ResendCode';
import { useProfile, useProfileRefresh } from '../../hooks/queries/useProfile';
import { useAccount } from '../../hooks/useAccount';
import { useChoice } from '../../hooks/useChoice';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmission } from '../../hooks/useSubmission';
import type { SignedInScreenProps } from '../../navigation/routes';
import { showNotice } from '../../store/notice';

const codeOnlySchema = z.object({ code: codeSchema });
const timeSchema = z.number();

export function ConfirmEmailScreen({
  navigation,
}: SignedInScreenProps<'ConfirmEmail'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'profile.confirm' });
  const { api, profile } = useAccount();
  const { clock } = useRuntime().services;
  const { email, emailConfirmed, enrolled, createdAt } = useProfile();
  // Opening the screen sends nothing: a new code would void the one being read.
  const [lastSentAt, rememberSentAt] = useChoice(
    'emailCodeSentAt',
    timeSchema,
    Date.parse(createdAt),
  );
  const [sentAt, setSentAt] = useState(() => Math.min(lastSentAt, clock.now()));
  const expired = !isCodeAlive({ sentAt, wrongTries: 0 }, clock.now());
  const form = useForm<{ code: string }>({
    resolver: zodResolver(codeOnlySchema),
    defaultValues: { code: '' },
  });
  const { submit, busy, failure } = useSubmission(
    form,
    ({ code }) => profile.confirmEmail(code),
    { wrong_code: 'code' },
  );

  // Another phone may have confirmed the address, and then no code would come.
  useProfileRefresh();
  useFocusEffect(
    useCallback(() => {
      if (!emailConfirmed) return;
      showNotice(t(enrolled ? 'doneEnrolled' : 'done'), 'correct');
      navigation.goBack();
    }, [emailConfirmed, enrolled, navigation, t]),
  );

  const resend = (
    <ResendCode
      leading={expired}
      sentAt={sentAt}
      send={() => api.resendEmailCode()}
      onSent={time => {
        setSentAt(time);
        rememberSentAt(time);
        form.resetField('code');
      }}
    />
  );
  return (
    <FormPage
      illustration="mail"
      title={t('title')}
      text={t(expired ? 'expired' : 'text')}
      email={email}
    >
      {expired && resend}
      <CodeField control={form.control} name="code" onComplete={submit} />
      <FailureMessage failure={failure} />
      <Button
        variant={expired ? 'outline' : 'main'}
        label={t('submit')}
        busy={busy}
        onPress={submit}
      />
      {!expired && resend}
    </FormPage>
  );
}
