import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import type { SittingTerms } from '../../hooks/useSitting';
import { ConfirmSheet } from '../ConfirmSheet';
import { SheetLegend } from './SheetLegend';
import { UnseenNote } from './UnseenNote';

interface SubmitSheetProps {
  attempt: SittingTerms;
  visible: boolean;
  onClose: () => void;
}

export function SubmitSheet({
  attempt,
  visible,
  onClose,
}: SubmitSheetProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting' });
  const { sittings } = useAccount();
  return (
    <ConfirmSheet
      visible={visible}
      title={t(`${attempt.kind}.submitTitle`)}
      text={t(`${attempt.kind}.submitText`)}
      confirmLabel={t(`${attempt.kind}.submitConfirm`)}
      onConfirm={() => sittings.submit(attempt.id)}
      onClose={onClose}
    >
      <SheetLegend attemptId={attempt.id} />
      <UnseenNote attempt={attempt} />
    </ConfirmSheet>
  );
}
