import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Terms } from '../../core/search/matching';
import type { TextQuery } from '../store/textScan';
import { createTextSearch, type Finding } from '../store/textSearch';
import type { LoadState } from './queries/loadState';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

const NO_TERMS: Terms = [];

export interface Matches {
  ids: readonly string[];
  terms: Terms;
}

export interface TextMatches extends LoadState {
  leading: Matches;
  listed: Matches;
  searching: boolean;
}

/** Keep `query` stable: a new one starts a new scan. */
export function useTextMatches(query: TextQuery): TextMatches {
  const account = useAccount();
  const { clock } = useRuntime().services;
  const [search] = useState(() => createTextSearch(account, clock));
  const { leading, listed, failed } = useStore(search.store);
  const onShow = useIsFocused();
  const library = useStore(account.texts.store, state => state.isOnDevice);

  useEffect(() => search.readAhead(), [search]);
  // Before paint, so that a letter and its first matches share one frame.
  useLayoutEffect(
    () => (onShow && !failed ? search.run(query) : undefined),
    [search, query, library, onShow, failed],
  );

  const hasTerms = query.terms.length > 0;
  const matchesOf = (finding: Finding | undefined): Matches =>
    hasTerms && finding
      ? { ids: finding.ids, terms: finding.query.terms }
      : { ids: query.ids, terms: NO_TERMS };
  return {
    leading: matchesOf(leading),
    listed: matchesOf(listed),
    searching: hasTerms && !(leading?.query === query && leading.done),
    status: failed ? 'failed' : 'ready',
    refresh: async () => search.store.setState({ failed: false }),
  };
}
