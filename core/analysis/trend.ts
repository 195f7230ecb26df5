import { questionCountOf, type Tally } from '../scoring';
import { addTotals, emptyTotals } from './breakdown';
import { ANSWERS_TO_JUDGE, standingOf } from './standing';
import type { SubjectRecord } from './subjectRecords';

/** Chance alone goes past this many standard errors once in twenty times. */
const BEYOND_CHANCE = 1.96;

export interface Trend {
  direction: 'up' | 'down';
  earlier: Tally;
  later: Tally;
}

/** Cuts between two attempts, as near to half of the questions as they allow. */
function halvesOf({ tally, sittings }: SubjectRecord): [Tally, Tally] {
  const earlier = emptyTotals();
  const later = emptyTotals();
  let passed = 0;
  for (const { part } of sittings) {
    const questions = questionCountOf(part.tally);
    const isEarly = 2 * passed + questions <= questionCountOf(tally);
    addTotals(isEarly ? earlier : later, part);
    passed += questions;
  }
  return [earlier.tally, later.tally];
}

/** Null unless the halves differ in a two-proportion z-test with Yates's correction. */
export function trendOf(record: SubjectRecord): Trend | null {
  if (standingOf(record.tally) === 'unjudged') return null;
  const [earlier, later] = halvesOf(record);
  const before = questionCountOf(earlier);
  const after = questionCountOf(later);
  if (Math.min(before, after) < ANSWERS_TO_JUDGE) return null;

  const change = later.correct / after - earlier.correct / before;
  const overall = record.tally.correct / (before + after);
  const coarseness = 1 / before + 1 / after;
  const standardError = Math.sqrt(overall * (1 - overall) * coarseness);
  return Math.abs(change) - coarseness / 2 > BEYOND_CHANCE * standardError
    ? { direction: change > 0 ? 'up' : 'down', earlier, later }
    : null;
}
