import { matchesTerms, type Terms } from '../../core/search/matching';
import type { Cancel, Clock } from '../services/deviceServices';
import type { FoldedReader } from './foldedReader';

/** A tap waits no longer than this for the scan. */
const SLICE_MS = 12;
const QUESTIONS_PER_READ = 100;
/** More than show above a keyboard. A slice ends with these, to be drawn at once. */
export const LEADING_MATCHES = 3;

export interface TextQuery {
  ids: readonly string[];
  terms: Terms;
  sealed: ReadonlySet<string>;
}

export interface ScanListener {
  /** After each slice, with the matches so far, in a list that goes on growing. */
  onFound(ids: readonly string[], done: boolean): void;
  onFailure(): void;
}

/** Looks through questions' text a slice at a time, reading it from the device as needed. */
export function scanTexts(
  { peek, isOnDevice, load }: Omit<FoldedReader, 'readAhead'>,
  clock: Clock,
  { ids, terms, sealed }: TextQuery,
  { onFound, onFailure }: ScanListener,
): Cancel {
  const matches = matchesTerms(terms);
  const found: string[] = [];
  let next = 0;
  let lastAskedFor: string | undefined;
  let stopped = false;

  function scanSlice(): void {
    if (stopped) return;
    let deadline = clock.now() + SLICE_MS;
    let reading: Promise<void> | undefined;
    for (let id = ids[next]; id && clock.now() < deadline; id = ids[++next]) {
      const text = peek(id);
      if (text) {
        if (!matches(text, sealed.has(id))) continue;
        if (found.push(id) === LEADING_MATCHES) deadline = -Infinity;
      } else if (id !== lastAskedFor && isOnDevice(id)) {
        lastAskedFor = id;
        reading = load(id, ids.slice(next + 1, next + QUESTIONS_PER_READ));
        break;
      }
    }
    const done = next >= ids.length;
    onFound(found, done);
    if (reading) reading.then(scanLater, () => stopped || onFailure());
    else if (!done) scanLater();
  }

  function scanLater(): void {
    clock.schedule(scanSlice, 0);
  }

  scanSlice();
  return () => {
    stopped = true;
  };
}
