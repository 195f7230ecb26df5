import { useState } from 'react';
import type { LoadState } from './queries/loadState';

/** Props for a Page or a PageList: the spinner turns only for the user's own pull. */
export function usePullToRefresh(refresh: LoadState['refresh']): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
