import type { Attempt } from '../records/attempt';
import { wasShown } from './answerSheet';
import { durationMsOf } from './timing';

export const FINAL_STRETCH_SEC = 5 * 60;
const WARNINGS_SEC = [30 * 60, FINAL_STRETCH_SEC];
/** The pace is given in round figures, so that it does not flicker. */
const PACE_STEP_SEC = 5;

export interface SheetCounts {
  total: number;
  answered: number;
  blank: number;
  marked: number;
  /** The blanks that were never on screen. */
  unseen: number;
}

export function sheetCounts(attempt: Attempt): SheetCounts {
  const { answers, marked } = attempt;
  const blank = answers.filter(answer => answer === null).length;
  return {
    total: answers.length,
    answered: answers.length - blank,
    blank,
    marked: marked.filter(Boolean).length,
    unseen: answers.filter((_, position) => !wasShown(attempt, position))
      .length,
  };
}

/** The first such question after the current one, going round past the end. */
export function nextPosition(
  attempt: Pick<Attempt, 'answers' | 'marked' | 'position'>,
  wanted: 'blank' | 'marked',
): number | undefined {
  const positions = attempt.answers.flatMap((answer, position) =>
    (wanted === 'blank' ? answer === null : attempt.marked[position])
      ? [position]
      : [],
  );
  return (
    positions.find(position => position > attempt.position) ?? positions[0]
  );
}

/** Infinite for a practice. */
export function secondsLeft(
  attempt: Pick<Attempt, 'durationMin'>,
  elapsedSec: number,
): number {
  return Math.max(0, durationMsOf(attempt) / 1000 - elapsedSec);
}

/** The time that each blank can still be given. It never promises more than is left. */
export function secondsPerBlank(leftSec: number, blank: number): number {
  return Math.floor(leftSec / blank / PACE_STEP_SEC) * PACE_STEP_SEC;
}

export function isWarningDue(leftBeforeSec: number, leftSec: number): boolean {
  return (
    leftSec > 0 &&
    WARNINGS_SEC.some(mark => leftBeforeSec > mark && leftSec <= mark)
  );
}

/** Of two simulations begun offline, the one that the server has yet to take is this phone's own. */
export function simulationToReopen(
  running: readonly Attempt[],
): Attempt | undefined {
  const simulations = running.filter(({ kind }) => kind === 'simulation');
  return simulations.find(({ revision }) => revision === 0) ?? simulations[0];
}
