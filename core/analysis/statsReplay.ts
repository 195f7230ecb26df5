import type { FinishedAttempt, QuestionStat } from '../records/attempt';
import type { QuestionIndex } from '../records/content';
import { onlyAddsTo } from './breakdown';
import type { History } from './history';
import { addAttempt, type QuestionStats } from './questionStats';

/** Keeps its place in a history, so that each attempt is replayed once. */
export interface StatsReplay {
  /** Replays at most `count` more attempts. */
  advance(history: History, index: QuestionIndex, count: number): void;
  /** The same map until the stats change. */
  statsOf(history: History, index: QuestionIndex): QuestionStats;
}

/** A sync replaces an attempt but keeps its unchanged arrays, so those are compared. */
function isSameSheet(a: FinishedAttempt, b?: FinishedAttempt): boolean {
  return (
    a.answers === b?.answers &&
    a.questionIds === b.questionIds &&
    a.submittedAt === b.submittedAt
  );
}

export function createStatsReplay(): StatsReplay {
  let keys: QuestionIndex = new Map();
  let replayed: FinishedAttempt[] = [];
  let stats = new Map<string, QuestionStat>();
  let handedOut: QuestionStats | undefined;
  let lackedAKey = false;

  function advance(
    history: History,
    index: QuestionIndex,
    count: number,
  ): void {
    const stillHolds =
      (index === keys || (!lackedAKey && onlyAddsTo(keys, index))) &&
      replayed.every((attempt, i) => isSameSheet(attempt, history[i]));
    keys = index;
    if (!stillHolds) {
      replayed = [];
      stats = new Map();
      lackedAKey = false;
    }
    const from = replayed.length;
    for (const attempt of history.slice(from, from + count)) {
      if (stats === handedOut) stats = new Map(stats);
      if (addAttempt(stats, attempt, index) < attempt.questionIds.length)
        lackedAKey = true;
      replayed.push(attempt);
    }
  }

  return {
    advance,
    statsOf(history, index) {
      advance(history, index, history.length);
      return (handedOut = stats);
    },
  };
}
