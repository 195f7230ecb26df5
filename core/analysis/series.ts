import { onFullScale } from '../examFormat';
import { inBatches } from '../inBatches';
import type { Attempt, FinishedAttempt } from '../records/attempt';
import { accuracyPercent, type Tally } from '../scoring';
import { simulationsIn, type History } from './history';
import type { SubjectRecord } from './subjectRecords';

export interface SeriesPoint {
  attempt: FinishedAttempt;
  value: number;
}

export interface AccuracyPoint extends SeriesPoint {
  tally: Tally;
}

export interface ScoreChange {
  previous: FinishedAttempt;
  /** On the scale of 140. */
  points: number;
}

function fullScaleScore({ score, questionIds }: Attempt): number {
  return onFullScale(score, questionIds.length);
}

export function scoreSeries(history: History): SeriesPoint[] {
  return history.map(attempt => ({ attempt, value: fullScaleScore(attempt) }));
}

export function accuracySeries({ sittings }: SubjectRecord): AccuracyPoint[] {
  return sittings.map(({ attempt, part: { tally } }) => ({
    attempt,
    tally,
    value: accuracyPercent(tally),
  }));
}

/** Null for a practice, and for the first simulation. */
export function changeFromPrevious(
  attempt: Attempt,
  history: History,
): ScoreChange | null {
  const simulations = simulationsIn(history);
  const previous =
    simulations[simulations.findIndex(({ id }) => id === attempt.id) - 1];
  return previous
    ? { previous, points: fullScaleScore(attempt) - fullScaleScore(previous) }
    : null;
}

/** At most `limit` points with the same outline: both ends, and each stretch's low and high. */
export function thinned<Point extends { value: number }>(
  points: readonly Point[],
  limit: number,
): readonly Point[] {
  if (points.length <= limit) return points;
  const inner = points.slice(1, -1);
  const stretchLength = Math.ceil(inner.length / Math.floor(limit / 2 - 1));
  const extremes = inBatches(inner, stretchLength).flatMap(stretch => {
    const low = stretch.reduce((a, b) => (b.value < a.value ? b : a));
    const high = stretch.reduce((a, b) => (b.value >= a.value ? b : a));
    return stretch.filter(point => point === low || point === high);
  });
  return [...points.slice(0, 1), ...extremes, ...points.slice(-1)];
}
