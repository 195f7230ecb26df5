import { onFullScale } from '../examFormat';
import {
  isFinished,
  type Attempt,
  type FinishedAttempt,
} from '../records/attempt';

export const SIMULATIONS_IN_AVERAGE = 5;

/** Finished attempts, oldest first: what every analysis starts from. */
export type History = readonly FinishedAttempt[];

export function historyOf(attempts: Iterable<Attempt>): History {
  // Stored timestamps are all in UTC, so they sort as text. The id settles ties.
  return [...attempts].filter(isFinished).sort((a, b) => {
    if (a.submittedAt === b.submittedAt) return a.id < b.id ? -1 : 1;
    return a.submittedAt < b.submittedAt ? -1 : 1;
  });
}

export function simulationsIn(history: History): History {
  return history.filter(({ kind }) => kind === 'simulation');
}

/** Over the last five simulations, on the scale of 140. Null before the first. */
export function currentAverage(history: History): number | null {
  const recent = simulationsIn(history).slice(-SIMULATIONS_IN_AVERAGE);
  if (recent.length === 0) return null;
  return onFullScale(
    recent.reduce((sum, attempt) => sum + attempt.score, 0),
    recent.reduce((sum, attempt) => sum + attempt.questionIds.length, 0),
  );
}
