import type { ReactElement, ReactNode } from 'react';
import type { LoadState } from '../../hooks/queries/loadState';
import { useIsOnline } from '../../hooks/useRuntime';
import { ErrorState } from '../ErrorState';
import { Skeleton, SkeletonCard } from '../Skeleton';

const TWO_CARDS: ReactElement = (
  <>
    <SkeletonCard height={150} />
    <SkeletonCard height={150} />
  </>
);

interface NotReadyProps extends LoadState {
  /** The skeleton's shapes. */
  children?: ReactNode;
}

/** In place of data that is not on the device yet: a skeleton, or an error with Retry. */
export function NotReady({
  status,
  refresh,
  children = TWO_CARDS,
}: NotReadyProps): ReactElement {
  const isOnline = useIsOnline();
  return status === 'loading' ? (
    <Skeleton>{children}</Skeleton>
  ) : (
    <ErrorState offline={!isOnline} onRetry={refresh} />
  );
}
