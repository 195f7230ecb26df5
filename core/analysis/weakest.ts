import { questionCountOf, type Tally } from '../scoring';
import type { Breakdown, SubjectTally } from './breakdown';
import { pointsLost } from './standing';

export const SUBJECTS_IN_ADVICE = 3;
/** Each subject is ranked as if it had this many more questions, at the attempt's accuracy. */
export const STEADYING_QUESTIONS = 5;

export type NameOf = (subjectId: string) => string;

export function byName(
  nameOf: NameOf,
): (a: SubjectTally, b: SubjectTally) => number {
  return (a, b) => nameOf(a.subjectId).localeCompare(nameOf(b.subjectId), 'it');
}

/**
 * The three weakest subjects of one attempt. Each one's accuracy is drawn towards
 * the whole attempt's, because one miss says less than nine in fourteen.
 */
export function weakestSubjects(
  { tally: whole, subjects }: Breakdown,
  nameOf: NameOf,
): SubjectTally[] {
  // Cross-multiplied, so that a tie is exact.
  const above = ({ correct }: Tally): number =>
    correct * questionCountOf(whole) + STEADYING_QUESTIONS * whole.correct;
  const below = (tally: Tally): number =>
    questionCountOf(tally) + STEADYING_QUESTIONS;
  return [...subjects.values()]
    .filter(({ tally }) => pointsLost(tally) > 0)
    .sort(
      (a, b) =>
        above(a.tally) * below(b.tally) - above(b.tally) * below(a.tally) ||
        pointsLost(b.tally) - pointsLost(a.tally) ||
        byName(nameOf)(a, b),
    )
    .slice(0, SUBJECTS_IN_ADVICE);
}
