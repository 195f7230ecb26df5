import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { narrows, type Terms } from '../../core/search/matching';
import { createFoldedReader } from '../store/foldedReader';
import { scanTexts, type TextQuery } from '../store/textScan';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

/** Once this many show, the rest can wait for the end of the scan. */
const SCREENFUL = 20;
/** Fewer wait this long for more: a list cut short would drop its rows, and build them again. */
const PATIENCE_MS = 60;
const NO_TERMS: Terms = [];

export interface TextMatches {
  /** Those of the previous query, until this one has something to show. */
  ids: readonly string[];
  terms: Terms;
  searching: boolean;
  failed: boolean;
  retry(): void;
}

interface Finding {
  query: TextQuery;
  ids: readonly string[];
  done: boolean;
}

/** Keep `query` stable: a new one starts a new scan. */
export function useTextMatches(query: TextQuery): TextMatches {
  const { texts, foldedPages } = useAccount();
  // What it reads is let go with the screen.
  const [reader] = useState(() => createFoldedReader(foldedPages, texts));
  const { clock } = useRuntime().services;
  const onShow = useIsFocused();
  // A new function whenever more text has come to the device.
  const library = useStore(texts.store, state => state.isOnDevice);
  const [finding, setFinding] = useState<Finding>();
  const [failed, setFailed] = useState(false);
  const lastWhole = useRef<Finding & { library: typeof library }>(undefined);

  useEffect(() => reader.readAhead(), [reader]);

  // Before paint, so that a letter and its first matches share one frame.
  useLayoutEffect(() => {
    if (!onShow || failed) return;
    const last = lastWhole.current;
    const { terms } = query;
    const narrower = !!last && narrows(terms, last.query.terms);
    const ids =
      narrower && last.query.ids === query.ids && last.library === library
        ? last.ids
        : query.ids;
    // The same words again: a list cut short for a moment would lose its place.
    let shown = narrower && narrows(last.query.terms, terms) ? SCREENFUL : 0;
    const patientUntil = clock.now() + PATIENCE_MS;

    // With no terms the scan only reads and folds, ahead of the first letter.
    return scanTexts(
      reader,
      clock,
      { ...query, ids },
      {
        onFound(found, done) {
          if (done) lastWhole.current = { query, ids: found, done, library };
          if (terms.length === 0) return setFinding(undefined);
          if (!done && (shown >= SCREENFUL || shown === found.length)) return;
          if (!done && found.length < SCREENFUL && clock.now() < patientUntil)
            return;
          shown = found.length;
          setFinding({ query, ids: [...found], done });
        },
        onFailure: () => setFailed(true),
      },
    );
  }, [reader, clock, query, library, onShow, failed]);

  const hasTerms = query.terms.length > 0;
  const { ids, terms } =
    hasTerms && finding
      ? { ...finding.query, ids: finding.ids }
      : { ...query, terms: NO_TERMS };
  return {
    ids,
    terms,
    searching: hasTerms && !(finding?.query === query && finding.done),
    failed,
    retry: () => setFailed(false),
  };
}
