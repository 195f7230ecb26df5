import type { Place } from '../findings';
import type { StoredContent } from './storedContent';

/** A record as a file gives it, not checked yet. */
export interface Entry {
  place: Place;
  given: unknown;
  /** Fields whose problem has been listed already, in the file's own terms. */
  reported?: readonly string[];
  /** For a shuffled question: each option's position in the sheet. */
  optionOrder?: number[];
}

/** What every kind of file becomes, so that one validation serves them all. */
export interface Draft {
  subjects: Entry[];
  questions: Entry[];
  simulations: Entry[];
}

/** A sheet leaves things unsaid, which what is stored fills in. */
export type Drafter = (stored: StoredContent) => Draft;
