import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadState } from '../../hooks/queries/loadState';
import { useIsOnline } from '../../hooks/useRuntime';
import type { SignedInNavigation } from '../../navigation/routes';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { Skeleton, SkeletonRows } from '../Skeleton';

/** Stands in for the list while it is loading, cannot be had, or is empty. */
export function NoSimulations({ status, refresh }: LoadState): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'simulations.empty',
  });
  const navigation = useNavigation<SignedInNavigation>();
  const online = useIsOnline();
  if (status === 'loading') {
    return (
      <Skeleton>
        <SkeletonRows />
      </Skeleton>
    );
  }
  return (
    <Card>
      {status === 'failed' ? (
        <ErrorState compact offline={!online} onRetry={refresh} />
      ) : (
        <EmptyState
          compact
          illustration="clipboard"
          title={t('title')}
          text={t('text')}
          action={{
            label: t('action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Practice' }),
          }}
        />
      )}
    </Card>
  );
}
