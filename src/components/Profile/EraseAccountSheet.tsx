import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  credentialsSchema,
  type Credentials,
} from '../../../core/records/account';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmission } from '../../hooks/useSubmission';
import { showNotice } from '../../store/notice';
import { AppText } from '../AppText';
import { PasswordField } from '../Auth/PasswordField';
import { Button } from '../Button';
import { FailureMessage } from '../FailureMessage';
import { Sheet, type SheetControls } from '../Sheet';
import { Consequence } from './Consequence';

const passwordOnlySchema = credentialsSchema.pick({ password: true });

export function EraseAccountSheet(
  sheet: Pick<SheetControls, 'visible' | 'onClose'>,
): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'profile.eraseAccount',
  });
  const { session } = useRuntime();
  const form = useForm<Pick<Credentials, 'password'>>({
    resolver: zodResolver(passwordOnlySchema),
    defaultValues: { password: '' },
  });
  const { submit, busy, failure } = useSubmission(
    form,
    async ({ password }) => {
      await session.eraseAccount(password);
      showNotice(t('done'), 'correct');
    },
    { wrong_password: 'password' },
  );

  return (
    <Sheet
      visible={sheet.visible}
      title={t('title')}
      // It stays until the outcome is known, so that no failure goes unseen.
      onClose={() => busy || sheet.onClose()}
      onClosed={() => form.reset()}
      footer={
        <>
          <PasswordField control={form.control} name="password" />
          <FailureMessage failure={failure} />
          <Button
            variant="danger"
            label={t('confirm')}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <AppText>{t('text')}</AppText>
      <Consequence text={t('account')} />
      <Consequence text={t('work')} />
    </Sheet>
  );
}
