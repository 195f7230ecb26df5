import { questionCountOf, scoreOf, type Tally } from '../scoring';

export const ANSWERS_TO_JUDGE = 10;
export const STRONG_PERCENT = 70;
export const WEAK_PERCENT = 50;

export type Level = 'strong' | 'middle' | 'weak';
export type SubjectStanding = Level | 'unjudged';

/** Compared in whole numbers, so that no rounding moves a tally across a threshold. */
export function levelOf(tally: Tally): Level {
  const questions = questionCountOf(tally);
  if (100 * tally.correct >= STRONG_PERCENT * questions) return 'strong';
  return 100 * tally.correct < WEAK_PERCENT * questions ? 'weak' : 'middle';
}

/** How many more answers a subject needs to be judged. A blank is no answer. */
export function answersMissing({ correct, wrong }: Tally): number {
  return Math.max(0, ANSWERS_TO_JUDGE - correct - wrong);
}

export function standingOf(tally: Tally): SubjectStanding {
  return answersMissing(tally) > 0 ? 'unjudged' : levelOf(tally);
}

export function withStanding<Subject extends { tally: Tally }>(
  subjects: readonly Subject[],
  ...standings: SubjectStanding[]
): Subject[] {
  return subjects.filter(({ tally }) => standings.includes(standingOf(tally)));
}

/** The distance from full marks: 1 for a blank, and 1.25 for a wrong answer. */
export function pointsLost(tally: Tally): number {
  return questionCountOf(tally) - scoreOf(tally);
}

/** Lowest accuracy first; of two alike, the one that cost more. */
export function leastAccurateFirst(
  { tally: a }: { tally: Tally },
  { tally: b }: { tally: Tally },
): number {
  return (
    a.correct * questionCountOf(b) - b.correct * questionCountOf(a) ||
    pointsLost(b) - pointsLost(a)
  );
}
