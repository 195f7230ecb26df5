import { useEffect, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Attempt } from '../../core/records/attempt';
import { useAccount } from './useAccount';
import { useStoreOnShow } from './useStoreOnShow';

/** What stays the same from a sitting's start to its end. */
export type SittingTerms = Pick<
  Attempt,
  'id' | 'kind' | 'durationMin' | 'questionIds' | 'feedback'
>;

export function sittingTerms(attempt: Attempt): SittingTerms {
  const { id, kind, durationMin, questionIds, feedback } = attempt;
  return { id, kind, durationMin, questionIds, feedback };
}

/**
 * A flat view of a running attempt, so that a tap redraws only what it changes.
 * Once the attempt has ended, it stays as last seen while its screen leaves.
 */
export function useSitting<View>(
  attemptId: string,
  viewOf: (attempt: Attempt) => View,
): View | undefined {
  const lastSeen = useRef<View>(undefined);
  const view = useStoreOnShow(
    useAccount().attempts.store,
    useShallow(({ running }) => {
      const attempt = running.find(({ id }) => id === attemptId);
      return attempt ? viewOf(attempt) : lastSeen.current;
    }),
  );
  useEffect(() => {
    lastSeen.current = view;
  }, [view]);
  return view;
}
