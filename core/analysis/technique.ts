import type { Attempt } from '../records/attempt';
import type { QuestionIndex } from '../records/content';
import { outcomeOf, scoreOf } from '../scoring';
import { firstAnswersOf } from '../sitting/answerLog';
import { wasShown } from '../sitting/answerSheet';
import { breakdownOf, type Breakdown, type SubjectPart } from './breakdown';

const SLOW_SUBJECTS = 2;
/** A subject is slow when it overran the attempt's own pace by both of these. */
const SLOW_RATIO = 1.15;
const SLOW_OVERRUN_MS = 30_000;

export interface Technique {
  penalties: number;
  penaltyPoints: number;
  /** From the first option chosen to the one that stood. */
  rightToWrong: number;
  wrongToRight: number;
  neverOpened: number;
  slowSubjects: SubjectPart[];
}

export function neverOpenedCount(attempt: Attempt): number {
  return attempt.answers.filter(
    (answer, position) => answer === null && !wasShown(attempt, position),
  ).length;
}

/** Time ran out with most questions unopened: an interruption, more than a result. */
export function wasInterrupted(attempt: Attempt): boolean {
  return (
    attempt.state === 'expired_submitted' &&
    2 * neverOpenedCount(attempt) > attempt.questionIds.length
  );
}

// By overrun, because total time would only name the subjects with most questions.
function slowSubjectsOf(whole: Breakdown): SubjectPart[] {
  if (whole.timedQuestions === 0) return [];
  const dueMs = (part: SubjectPart): number =>
    (part.timedQuestions * whole.spentMs) / whole.timedQuestions;
  const overrunMs = (part: SubjectPart): number => part.spentMs - dueMs(part);
  return [...whole.subjects.values()]
    .filter(
      part =>
        part.spentMs >= SLOW_RATIO * dueMs(part) &&
        overrunMs(part) >= SLOW_OVERRUN_MS,
    )
    .sort((a, b) => overrunMs(b) - overrunMs(a))
    .slice(0, SLOW_SUBJECTS);
}

export function techniqueOf(attempt: Attempt, index: QuestionIndex): Technique {
  const breakdown = breakdownOf(attempt, index);
  const technique: Technique = {
    penalties: breakdown.tally.wrong,
    penaltyPoints: breakdown.tally.correct - scoreOf(breakdown.tally),
    rightToWrong: 0,
    wrongToRight: 0,
    neverOpened: neverOpenedCount(attempt),
    slowSubjects: slowSubjectsOf(breakdown),
  };
  const firstAnswers = firstAnswersOf(attempt);
  attempt.questionIds.forEach((questionId, position) => {
    const key = index.get(questionId)?.correctIndex;
    if (key === undefined) return;
    const first = outcomeOf(firstAnswers[position] ?? null, key);
    const last = outcomeOf(attempt.answers[position] ?? null, key);
    if (first === 'correct' && last === 'wrong') technique.rightToWrong++;
    if (first === 'wrong' && last === 'correct') technique.wrongToRight++;
  });
  return technique;
}
