import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { isRefusal } from '../../../core/refusal';
import { useRuntime } from '../useRuntime';

/** Data that is on the device is `ready`, however old: the banner tells the rest. */
export interface LoadState {
  status: 'loading' | 'failed' | 'ready';
  /** For Retry and pull-to-refresh. */
  refresh(): Promise<unknown>;
}

export function useLoadState(
  query: UseQueryResult,
  onDevice: boolean,
): LoadState {
  const { presence } = useRuntime();
  const [retrying, setRetrying] = useState(false);
  // A query that nothing is read from redraws its component at every fetch.
  const { refetch } = query;
  const refresh = (): Promise<unknown> =>
    // Offline a query only pauses, and would keep a spinner turning.
    Promise.race([refetch(), presence.whenUnreachable()]);
  if (onDevice) return { status: 'ready', refresh };

  // The tries that the app makes by itself leave an error where it is.
  const hasFailed =
    query.isPaused ||
    query.errorUpdateCount > 0 ||
    isRefusal(query.failureReason, 'unreachable');
  return {
    status: hasFailed && !retrying ? 'failed' : 'loading',
    refresh() {
      setRetrying(true);
      return refresh().finally(() => setRetrying(false));
    },
  };
}

/** The state of a screen that needs all of these. */
export function allLoaded(...states: LoadState[]): LoadState {
  const statuses = states.map(state => state.status);
  return {
    status: statuses.includes('failed')
      ? 'failed'
      : statuses.includes('loading')
        ? 'loading'
        : 'ready',
    refresh: () => Promise.all(states.map(state => state.refresh())),
  };
}
