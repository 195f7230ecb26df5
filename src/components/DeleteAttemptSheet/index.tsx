import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../../core/records/attempt';
import { useAccount } from '../../hooks/useAccount';
import { useAttemptTitle } from '../../hooks/useAttemptTitle';
import { showNotice } from '../../store/notice';
import { dateTimeText } from '../../utils/dateText';
import { ConfirmSheet } from '../ConfirmSheet';
import { ListRow } from '../ListRow';

interface DeleteAttemptSheetProps {
  attempt: Attempt;
  visible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteAttemptSheet({
  attempt,
  visible,
  onClose,
  onDeleted,
}: DeleteAttemptSheetProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'review.delete' });
  const { attempts } = useAccount();
  const titleOf = useAttemptTitle();

  function remove(): void {
    onClose();
    if (!attempts.remove(attempt)) return;
    showNotice(t('done'));
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      danger
      visible={visible}
      title={t('title')}
      text={t('text')}
      confirmLabel={t('confirm')}
      onConfirm={remove}
      onClose={onClose}
    >
      <ListRow
        title={titleOf(attempt)}
        subtitle={dateTimeText(attempt.submittedAt ?? attempt.startedAt)}
      />
    </ConfirmSheet>
  );
}
