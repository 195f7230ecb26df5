import type {
  FinishedAttempt,
  Outcome,
  QuestionStat,
} from '../records/attempt';
import { outcomeOf, type Keys } from '../scoring';
import type { History } from './history';

export type QuestionStats = ReadonlyMap<string, QuestionStat>;

export function statAfter(
  before: QuestionStat | undefined,
  questionId: string,
  outcome: Outcome,
  attempt: FinishedAttempt,
): QuestionStat {
  const stat: QuestionStat = {
    uid: attempt.uid,
    questionId,
    seen: (before?.seen ?? 0) + 1,
    correct: before?.correct ?? 0,
    wrong: before?.wrong ?? 0,
    blank: before?.blank ?? 0,
    lastResult: outcome,
    lastAt: attempt.submittedAt,
    needsAttention: false,
  };
  stat[outcome]++;
  stat.needsAttention =
    outcome === 'correct'
      ? before?.needsAttention === true && before.lastResult !== 'correct'
      : outcome === 'wrong' || stat.wrong + stat.blank >= 2;
  return stat;
}

/** Gives how many questions it counted: one whose key is unknown is left out. */
export function addAttempt(
  stats: Map<string, QuestionStat>,
  attempt: FinishedAttempt,
  keys: Keys,
): number {
  let counted = 0;
  attempt.questionIds.forEach((questionId, position) => {
    const key = keys.get(questionId);
    if (!key) return;
    const outcome = outcomeOf(
      attempt.answers[position] ?? null,
      key.correctIndex,
    );
    stats.set(
      questionId,
      statAfter(stats.get(questionId), questionId, outcome, attempt),
    );
    counted++;
  });
  return counted;
}

export function replayQuestionStats(
  history: History,
  keys: Keys,
): QuestionStats {
  const stats = new Map<string, QuestionStat>();
  for (const attempt of history) addAttempt(stats, attempt, keys);
  return stats;
}
