import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { EnrolledOnlySheet } from '../EnrolledOnlySheet';

export function LockedSimulation(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'start.locked' });
  const [explaining, setExplaining] = useState(true);
  return (
    <>
      <EmptyState
        illustration="lock"
        title={t('title')}
        action={{ label: t('action'), onPress: () => setExplaining(true) }}
      />
      <EnrolledOnlySheet
        visible={explaining}
        onClose={() => setExplaining(false)}
      />
    </>
  );
}
