import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_RESEND_WAIT_SEC } from '../../../core/records/account';
import { useRequest } from '../../hooks/useRequest';
import { useRuntime } from '../../hooks/useRuntime';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { showNotice } from '../../store/notice';
import { clockText } from '../../utils/durationText';
import { Button } from '../Button';
import { FailureMessage } from '../FailureMessage';

interface ResendCodeProps {
  sentAt: number;
  send: () => Promise<void>;
  onSent: (time: number) => void;
  /** A new code is the next step, not a last resort. */
  leading?: boolean;
}

export function ResendCode({
  sentAt,
  send,
  onSent,
  leading,
}: ResendCodeProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'auth.code' });
  const { clock } = useRuntime().services;
  const { run, busy, failure } = useRequest();
  const waitSec = useSecondsUntil(sentAt + CODE_RESEND_WAIT_SEC * 1000);

  async function resend(): Promise<void> {
    await send();
    onSent(clock.now());
    showNotice(t('sent'), 'correct');
  }

  return (
    <>
      <Button
        variant={leading ? 'accent' : 'text'}
        label={
          waitSec > 0
            ? t('resendIn', { wait: clockText(waitSec) })
            : t('resend')
        }
        disabled={waitSec > 0}
        busy={busy}
        onPress={() => void run(resend)}
      />
      <FailureMessage failure={failure} />
    </>
  );
}
