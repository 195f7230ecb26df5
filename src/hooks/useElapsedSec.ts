import { useStore } from 'zustand';
import { useAccount } from './useAccount';

/** Redraws its component every second, so call it from the smallest one. */
export function useElapsedSec(attemptId: string): number {
  return useStore(
    useAccount().stopwatch.seconds,
    seconds => seconds[attemptId] ?? 0,
  );
}
