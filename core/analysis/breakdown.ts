import type { Attempt } from '../records/attempt';
import type { QuestionIndex } from '../records/content';
import { emptyTally, outcomeOf, questionCountOf, type Tally } from '../scoring';

export interface TimeSpent {
  spentMs: number;
  /** The questions that were shown with their time recorded. */
  timedQuestions: number;
}

export interface SubjectTally {
  subjectId: string;
  tally: Tally;
}

/** One subject's part in one attempt. */
export interface SubjectPart extends SubjectTally, TimeSpent {
  positions: number[];
}

export interface Breakdown extends TimeSpent {
  tally: Tally;
  subjects: ReadonlyMap<string, SubjectPart>;
}

export type Totals = TimeSpent & { tally: Tally };

export function emptyTotals(): Totals {
  return { tally: emptyTally(), spentMs: 0, timedQuestions: 0 };
}

export function addTotals(sum: Totals, part: Totals): void {
  sum.tally.correct += part.tally.correct;
  sum.tally.wrong += part.tally.wrong;
  sum.tally.blank += part.tally.blank;
  sum.spentMs += part.spentMs;
  sum.timedQuestions += part.timedQuestions;
}

/** Null when no time was recorded. */
export function secondsPerQuestion(time: TimeSpent): number | null {
  return time.timedQuestions === 0
    ? null
    : Math.round(time.spentMs / time.timedQuestions / 1000);
}

function scan(attempt: Attempt, index: QuestionIndex): Breakdown {
  const subjects = new Map<string, SubjectPart>();
  attempt.questionIds.forEach((questionId, position) => {
    const entry = index.get(questionId);
    if (!entry) return;
    const { subjectId, correctIndex } = entry;
    let part = subjects.get(subjectId);
    if (!part) {
      part = { subjectId, positions: [], ...emptyTotals() };
      subjects.set(subjectId, part);
    }
    const spentMs = attempt.spentMs?.[position] ?? 0;
    part.positions.push(position);
    part.tally[outcomeOf(attempt.answers[position] ?? null, correctIndex)]++;
    part.spentMs += spentMs;
    if (spentMs > 0) part.timedQuestions++;
  });
  const whole: Breakdown = { subjects, ...emptyTotals() };
  subjects.forEach(part => addTotals(whole, part));
  return whole;
}

// Attempts and indexes are replaced, never changed, so identity is a safe key.
const scanned = new WeakMap<
  Attempt,
  { index: QuestionIndex; breakdown: Breakdown }
>();
const compared = new WeakMap<
  QuestionIndex,
  { index: QuestionIndex; onlyAdds: boolean }
>();

/** As when a new paper is downloaded: no question that was known has changed. */
export function onlyAddsTo(
  earlier: QuestionIndex,
  index: QuestionIndex,
): boolean {
  const last = compared.get(earlier);
  if (last?.index === index) return last.onlyAdds;
  const onlyAdds = [...earlier.values()].every(
    entry => index.get(entry.id) === entry,
  );
  compared.set(earlier, { index, onlyAdds });
  return onlyAdds;
}

/** False while the index lacks some of the attempt's questions, which are left out. */
export function coversAttempt({ tally }: Breakdown, attempt: Attempt): boolean {
  return questionCountOf(tally) === attempt.questionIds.length;
}

/** An attempt by subject, worked out once. */
export function breakdownOf(attempt: Attempt, index: QuestionIndex): Breakdown {
  const last = scanned.get(attempt);
  if (last?.index === index) return last.breakdown;
  const breakdown =
    last &&
    coversAttempt(last.breakdown, attempt) &&
    onlyAddsTo(last.index, index)
      ? last.breakdown
      : scan(attempt, index);
  scanned.set(attempt, { index, breakdown });
  return breakdown;
}
