import { useAccount } from './useAccount';
import { useStoreOnShow } from './useStoreOnShow';

/** Redraws its component every second, so call it from the smallest one. */
export function useElapsedSec(attemptId: string): number {
  return useStoreOnShow(
    useAccount().stopwatch.seconds,
    seconds => seconds[attemptId] ?? 0,
  );
}
