import type { ReactElement } from 'react';
import type { LoadState } from '../../hooks/queries/loadState';
import { useIsOnline } from '../../hooks/useRuntime';
import { ErrorState } from '../ErrorState';
import { Skeleton, SkeletonCard } from '../Skeleton';

/** In place of an analysis whose attempts or keys are not on the device yet. */
export function NotReady({ status, refresh }: LoadState): ReactElement {
  const isOnline = useIsOnline();
  return status === 'loading' ? (
    <Skeleton>
      <SkeletonCard height={150} />
      <SkeletonCard height={150} />
    </Skeleton>
  ) : (
    <ErrorState offline={!isOnline} onRetry={refresh} />
  );
}
