import { createStore, type StoreApi } from 'zustand/vanilla';
import { narrows } from '../../core/search/matching';
import type { Cancel, Clock } from '../services/deviceServices';
import type { Account } from './account';
import { createFoldedReader } from './foldedReader';
import { LEADING_MATCHES, scanTexts, type TextQuery } from './textScan';

/** Once this many show, the rest can wait for the end of the scan. */
const SCREENFUL = 20;
/** With no letter for so long, typing has paused. */
const PAUSE_MS = 400;

export interface Finding {
  query: TextQuery;
  ids: readonly string[];
  done: boolean;
}

/** Each finding is the previous query's, until this one has something to show. */
export interface TextSearchState {
  /** The first few matches as soon as they are found, and then all. */
  leading: Finding | undefined;
  /** For the rows under those, which wait until typing pauses. */
  listed: Finding | undefined;
  failed: boolean;
}

/** One visit to Search. What it has read is let go with it. */
export interface TextSearch {
  store: StoreApi<TextSearchState>;
  readAhead(): Cancel;
  run(query: TextQuery): Cancel;
}

function hasSameWords(query: TextQuery, other: TextQuery | undefined): boolean {
  return query.terms.join(' ') === other?.terms.join(' ');
}

export function createTextSearch(
  { texts, foldedPages }: Pick<Account, 'texts' | 'foldedPages'>,
  clock: Clock,
): TextSearch {
  const reader = createFoldedReader(foldedPages, texts);
  const store = createStore<TextSearchState>(() => ({
    leading: undefined,
    listed: undefined,
    failed: false,
  }));
  const onFailure = (): void => store.setState({ failed: true });
  let lastQuery: TextQuery | undefined;
  let lastWhole: (Finding & { library: unknown }) | undefined;
  let toShow: Partial<TextSearchState> | undefined;

  /** Its first rows are read first, or they would be drawn as skeletons and then again. */
  function show(change: { leading: Finding; listed?: Finding }): void {
    const next = (toShow = { ...toShow, ...change });
    const apply = (): void => {
      if (toShow === next) store.setState(next);
    };
    const rows = change.leading.ids.slice(
      0,
      change.listed ? SCREENFUL : LEADING_MATCHES,
    );
    if (rows.every(texts.store.getState().peek)) apply();
    else texts.loadFromDevice(rows).then(apply, onFailure);
  }

  /** After one more letter, only what the last scan found is looked through. */
  function narrowed(query: TextQuery): TextQuery {
    return lastWhole?.query.ids === query.ids &&
      lastWhole.library === texts.store.getState().isOnDevice &&
      narrows(query.terms, lastWhole.query.terms)
      ? { ...query, ids: lastWhole.ids }
      : query;
  }

  function scan(query: TextQuery, isTyping: boolean): Cancel {
    // A new function whenever more text has come to the device.
    const library = texts.store.getState().isOnDevice;
    // A list of the same words, cut short for a moment, would lose its place.
    let rowsListed = hasSameWords(query, store.getState().listed?.query)
      ? SCREENFUL
      : 0;
    let hasLed = false;
    let soFar: Finding = { query, ids: [], done: false };

    function showNews(): void {
      const { ids, done } = soFar;
      const leads = done || (!hasLed && ids.length >= LEADING_MATCHES);
      const lists = isTyping
        ? done && ids.length <= LEADING_MATCHES
        : done || rowsListed < Math.min(SCREENFUL, ids.length);
      if (!leads && !lists) return;
      const finding: Finding = { query, ids: [...ids], done };
      hasLed = ids.length >= LEADING_MATCHES;
      if (lists) rowsListed = ids.length;
      show({ leading: finding, ...(lists && { listed: finding }) });
    }

    const stopWaiting = clock.schedule(() => {
      if (!isTyping) return;
      isTyping = false;
      showNews();
    }, PAUSE_MS);
    const stopScan = scanTexts(reader, clock, narrowed(query), {
      onFound(ids, done) {
        soFar = { query, ids, done };
        if (done) lastWhole = { ...soFar, library };
        showNews();
      },
      onFailure,
    });
    return () => {
      toShow = undefined;
      stopWaiting();
      stopScan();
    };
  }

  return {
    store,
    readAhead: reader.readAhead,
    run(query) {
      const isTyping = !hasSameWords(query, lastQuery);
      lastQuery = query;
      if (query.terms.length > 0) return scan(query, isTyping);
      store.setState({ leading: undefined, listed: undefined });
      texts
        .loadFromDevice(query.ids.slice(0, LEADING_MATCHES))
        .catch(onFailure);
      return () => {};
    },
  };
}
