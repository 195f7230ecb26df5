import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import type { SittingTerms } from '../../hooks/useSitting';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { SheetLegend } from './SheetLegend';
import { UnseenNote } from './UnseenNote';

type ButtonLook = Pick<ComponentProps<typeof Button>, 'variant' | 'icon'>;

/** Ends a sitting, once it has asked. */
export function SubmitButton({
  attempt,
  ...look
}: ButtonLook & { attempt: SittingTerms }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting' });
  const { sittings } = useAccount();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        {...look}
        label={t(`${attempt.kind}.submit`)}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t(`${attempt.kind}.submitTitle`)}
        text={t(`${attempt.kind}.submitText`)}
        confirmLabel={t(`${attempt.kind}.submitConfirm`)}
        onConfirm={() => sittings.submit(attempt.id)}
        onClose={() => setAsking(false)}
      >
        <SheetLegend attemptId={attempt.id} />
        <UnseenNote attempt={attempt} />
      </ConfirmSheet>
    </>
  );
}
