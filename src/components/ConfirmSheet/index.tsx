import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet, type SheetControls } from '../Sheet';

interface ConfirmSheetProps extends SheetControls {
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** For what cannot be undone. */
  danger?: boolean;
  busy?: boolean;
  /** Why confirming failed. Beside the buttons, it cannot be scrolled out of view. */
  outcome?: ReactNode;
  children?: ReactNode;
}

export function ConfirmSheet({
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  outcome,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {outcome}
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'main'}
            busy={busy}
            // A second tap can land while the sheet slides away.
            onPress={() => sheet.visible && onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={sheet.onClose}
          />
        </>
      }
    >
      {!!text && <AppText>{text}</AppText>}
      {children}
    </Sheet>
  );
}
