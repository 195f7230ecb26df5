import type { Answer, Attempt } from '../records/attempt';
import { scoreOf, tallyAttempt, type Keys } from '../scoring';
import { changesOf, latestStamp, replayChanges } from './answerLog';
import { simulationEnding } from './timing';

export type SittingPlan = Pick<
  Attempt,
  | 'id'
  | 'uid'
  | 'simulationId'
  | 'questionIds'
  | 'startedAt'
  | 'durationMin'
  | 'filter'
  | 'feedback'
  | 'dataEpoch'
>;

export function blankAttempt(plan: SittingPlan): Attempt {
  const { questionIds } = plan;
  return {
    ...plan,
    ...replayChanges([], questionIds.length),
    kind: plan.simulationId === null ? 'practice' : 'simulation',
    marked: questionIds.map(() => false),
    struck: questionIds.map(() => 0),
    spentMs: questionIds.map(() => 0),
    position: 0,
    submittedAt: null,
    elapsedSec: 0,
    state: 'in_progress',
    score: 0,
    revision: 0,
  };
}

function updateAt<Item>(
  items: readonly Item[],
  position: number,
  update: (item: Item) => Item,
): Item[] {
  return items.map((item, i) => (i === position ? update(item) : item));
}

/** With immediate feedback the key shows with the answer, which is then final. */
export function isKeyShown(attempt: Attempt, position: number): boolean {
  return attempt.feedback === 'immediate' && attempt.answers[position] !== null;
}

/** Gives or clears an answer, stamped later than any stamp this copy has seen. */
export function withAnswer(
  attempt: Attempt,
  position: number,
  answer: Answer,
  elapsedMs: number,
): Attempt {
  if (attempt.answers[position] === answer || isKeyShown(attempt, position)) {
    return attempt;
  }
  const at = Math.max(Math.floor(elapsedMs), latestStamp(attempt) + 1);
  return {
    ...attempt,
    ...replayChanges(
      [...changesOf(attempt), { position, at, answer }],
      attempt.questionIds.length,
    ),
    struck: updateAt(attempt.struck, position, bits =>
      answer === null ? bits : bits & ~(1 << answer),
    ),
  };
}

export function withMarkToggled(attempt: Attempt, position: number): Attempt {
  return { ...attempt, marked: updateAt(attempt.marked, position, on => !on) };
}

export function isStruck(struckBits: number, option: number): boolean {
  return (struckBits & (1 << option)) !== 0;
}

/** The chosen option cannot be struck out. */
export function withStrikeToggled(
  attempt: Attempt,
  position: number,
  option: number,
): Attempt {
  if (attempt.answers[position] === option) return attempt;
  return {
    ...attempt,
    struck: updateAt(attempt.struck, position, bits => bits ^ (1 << option)),
  };
}

/** Adds time to the question on show; even none marks it as seen. */
export function withTimeSpent(attempt: Attempt, ms: number): Attempt {
  return {
    ...attempt,
    spentMs:
      attempt.spentMs &&
      updateAt(attempt.spentMs, attempt.position, spent =>
        Math.max(1, spent + Math.round(ms)),
      ),
  };
}

/** An attempt that recorded no times counts every question as shown. */
export function wasShown(attempt: Attempt, position: number): boolean {
  return (
    attempt.spentMs?.[position] !== 0 || attempt.changedAt[position] !== null
  );
}

export function withScore(attempt: Attempt, keys: Keys): Attempt {
  return { ...attempt, score: scoreOf(tallyAttempt(attempt, keys)) };
}

export function endSimulation(attempt: Attempt, elapsedMs: number): Attempt {
  const endMs = Math.max(Math.floor(elapsedMs), latestStamp(attempt));
  return { ...attempt, ...simulationEnding(attempt, endMs) };
}

/** Keeps only what came on screen: the rest would count as blanks. */
export function endPractice(attempt: Attempt, now: number): Attempt {
  const kept = attempt.questionIds.flatMap((_, position) =>
    position === attempt.position || wasShown(attempt, position)
      ? [position]
      : [],
  );
  const keep = <Item>(items: Item[]): Item[] =>
    items.filter((_, position) => kept.includes(position));
  return {
    ...attempt,
    questionIds: keep(attempt.questionIds),
    answers: keep(attempt.answers),
    marked: keep(attempt.marked),
    changedAt: keep(attempt.changedAt),
    struck: keep(attempt.struck),
    spentMs: attempt.spentMs && keep(attempt.spentMs),
    superseded: attempt.superseded.map(change => ({
      ...change,
      position: kept.indexOf(change.position),
    })),
    position: 0,
    state: 'submitted',
    submittedAt: new Date(
      Math.max(now, Date.parse(attempt.startedAt)),
    ).toISOString(),
  };
}
