import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../core/refusal';
import type { Failure } from '../../hooks/useRequest';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { spokenDurationText } from '../../utils/durationText';
import { InlineMessage } from '../InlineMessage';

/** Why a request about the account failed, when no one field is at fault. */
export function FailureMessage({
  failure,
}: {
  failure: Failure | undefined;
}): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'auth.failure' });
  const waitSec = useSecondsUntil(failure?.retryAt ?? 0);
  if (!failure) return null;

  if (isRefusal(failure.error, 'too_many_tries')) {
    // In whole minutes, because a screen reader repeats each change.
    const wait = spokenDurationText(Math.ceil(waitSec / 60) * 60);
    return waitSec > 0 ? (
      <InlineMessage tone="caution" text={t('tooManyTries', { wait })} />
    ) : null;
  }
  if (isRefusal(failure.error, 'wrong_credentials')) {
    return <InlineMessage text={t('wrongCredentials')} />;
  }
  const unreachable = isRefusal(failure.error, 'unreachable');
  return <InlineMessage text={t(unreachable ? 'unreachable' : 'other')} />;
}
