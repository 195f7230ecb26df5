import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SyncedResource } from '../../store/sync';
import { useAccount } from '../useAccount';

/**
 * The query decides when a resource is fetched. What comes is joined with
 * unsent changes in the resource's store, which is where screens read it.
 */
export function usePull(
  resource: SyncedResource,
  everyMs?: number,
): UseQueryResult<null> {
  const { sync } = useAccount();
  return useQuery({
    queryKey: [resource],
    queryFn: () => sync.pull[resource]().then(() => null),
    ...(everyMs && { refetchInterval: everyMs }),
  });
}
