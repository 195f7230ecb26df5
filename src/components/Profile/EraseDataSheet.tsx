import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { showNotice } from '../../store/notice';
import { ConfirmSheet } from '../ConfirmSheet';
import { FailureMessage } from '../FailureMessage';
import type { SheetControls } from '../Sheet';
import { Consequence } from './Consequence';

export function EraseDataSheet(
  sheet: Pick<SheetControls, 'visible' | 'onClose'>,
): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'profile.eraseData',
  });
  const { profile } = useAccount();
  const { run, busy, failure, clearFailure } = useRequest();

  async function erase(): Promise<void> {
    await profile.eraseData();
    sheet.onClose();
    showNotice(t('done'), 'correct');
  }

  return (
    <ConfirmSheet
      danger
      visible={sheet.visible}
      title={t('title')}
      text={t('text')}
      confirmLabel={t('confirm')}
      busy={busy}
      outcome={<FailureMessage failure={failure} />}
      onConfirm={() => void run(erase)}
      // It stays until the outcome is known, so that no failure goes unseen.
      onClose={() => busy || sheet.onClose()}
      onClosed={clearFailure}
    >
      <Consequence text={t('attempts')} />
      <Consequence text={t('choices')} />
      <Consequence kept text={t('kept')} />
    </ConfirmSheet>
  );
}
