import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../Segmented';

const KINDS = ['all', 'simulation', 'practice'] as const;
export type ListedKind = (typeof KINDS)[number];

interface KindSwitchProps {
  value: ListedKind;
  onChange: (kind: ListedKind) => void;
}

export const KindSwitch = memo(function KindSwitch(
  props: KindSwitchProps,
): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'review.kinds' });
  return (
    <Segmented
      bare
      label={t('label')}
      options={KINDS.map(value => ({ value, label: t(value) }))}
      {...props}
    />
  );
});
