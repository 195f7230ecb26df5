import type { Place } from '../findings';
import type { StoredContent } from './storedContent';

/** How a record relates to the file that it came from. */
export interface Origin {
  place: Place;
  /** For a shuffled question: each option's position in the sheet. */
  optionOrder?: number[];
  /** The code that a sheet now gives a question first published without one. */
  newCode?: string;
}

/** A record as a file gives it, not checked yet. */
export interface Entry extends Origin {
  given: unknown;
  /** Fields whose problem has been listed already, in the file's own terms. */
  reported?: readonly string[];
}

/** What every kind of file becomes, so that one validation serves them all. */
export interface Draft {
  subjects: Entry[];
  questions: Entry[];
  simulations: Entry[];
}

/** A sheet leaves things unsaid, which what is stored fills in. */
export type Drafter = (stored: StoredContent) => Draft;
