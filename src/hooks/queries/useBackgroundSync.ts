import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../useAccount';
import { usePull } from './usePull';
import { useSimulations } from './useSimulations';
import { useSubjects } from './useSubjects';

/** How soon an exam left open learns that another phone has submitted it. */
const OPEN_EXAM_CHECK_MS = 10 * 60_000;

/** Keeps everything that offline use needs on the device, whichever screen is open. */
export function useBackgroundSync(): void {
  const { sync, profile, queries } = useAccount();

  useEffect(() => void sync.start(), [sync]);
  useEffect(
    () =>
      profile.store.subscribe((now, before) => {
        if (now.enrolled !== before.enrolled) void queries.refetchAll();
      }),
    [profile, queries],
  );

  usePull('profile');
  usePull('attempts');
  usePull('index');
  usePull('favorites');
  usePull('goals');
  useSubjects();
  useSimulations();
}

export function useOpenExamCheck(): void {
  const examRunning = useStore(useAccount().attempts.store, state =>
    state.running.some(attempt => attempt.kind === 'simulation'),
  );
  usePull('attempts', examRunning ? OPEN_EXAM_CHECK_MS : undefined);
}
