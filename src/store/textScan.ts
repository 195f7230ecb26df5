import { matchesTerms, type Terms } from '../../core/search/matching';
import type { Cancel, Clock } from '../services/deviceServices';
import type { FoldedReader } from './foldedReader';

/** A tap waits no longer than this for the scan. */
const SLICE_MS = 12;
/** Enough for a screenful of any common word, which then shows sooner. */
const FIRST_SLICE_MS = 3;
const QUESTIONS_PER_READ = 100;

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
  const found: string[] = [];
  let next = 0;
  let readUpTo = 0;
  let stopped = false;

  function scanSlice(sliceMs: number): void {
    if (stopped) return;
    const deadline = clock.now() + sliceMs;
    let reading: Promise<void> | undefined;
    for (let id = ids[next]; id && clock.now() < deadline; id = ids[++next]) {
      const text = peek(id);
      if (text) {
        if (matchesTerms(text, terms, sealed.has(id))) found.push(id);
      } else if (next >= readUpTo && isOnDevice(id)) {
        readUpTo = next + QUESTIONS_PER_READ;
        reading = load(ids.slice(next, readUpTo));
        break;
      }
    }
    const done = next >= ids.length;
    onFound(found, done);
    if (reading) reading.then(scanLater, () => stopped || onFailure());
    else if (!done) scanLater();
  }

  function scanLater(): void {
    clock.schedule(() => scanSlice(SLICE_MS), 0);
  }

  scanSlice(FIRST_SLICE_MS);
  return () => {
    stopped = true;
  };
}
