import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { ConfirmSheet } from '../ConfirmSheet';
import { InlineMessage } from '../InlineMessage';
import type { SheetControls } from '../Sheet';

/** Mounted only while the sheet is open, so that an answer redraws nothing here. */
function WorkLeftBehind(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'profile.signOut' });
  const { outbox, attempts } = useAccount();
  const hasUnsent = useStore(outbox.status, status => status.unsent > 0);
  const running = useStore(attempts.store, state => state.running);
  return (
    <>
      {running.some(attempt => attempt.kind === 'simulation') && (
        <InlineMessage tone="caution" text={t('examRunning')} />
      )}
      {hasUnsent && <InlineMessage tone="caution" text={t('unsent')} />}
    </>
  );
}

export function SignOutSheet(
  sheet: Pick<SheetControls, 'visible' | 'onClose'>,
): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'profile.signOut' });
  const { session } = useRuntime();
  return (
    <ConfirmSheet
      {...sheet}
      title={t('title')}
      text={t('text')}
      confirmLabel={t('confirm')}
      onConfirm={() => void session.signOut()}
    >
      <WorkLeftBehind />
    </ConfirmSheet>
  );
}
