import type { History } from '../analysis/history';
import type { QuestionStats } from '../analysis/questionStats';
import { byMoment, type Moment } from '../byMoment';
import type { Outcome, QuestionStat } from '../records/attempt';
import type { Favorite } from '../records/favorite';
import { outcomeOf, type Keys } from '../scoring';
import { dayOf, type Day } from '../search/days';

export interface DayOfMistakes {
  day: Day;
  questionIds: string[];
  wrong: number;
  blank: number;
}

/** Leaves sealed questions out, as being listed would tell their last result. */
function listable(
  stats: QuestionStats,
  sealed: ReadonlySet<string>,
  isListed: (stat: QuestionStat) => boolean,
): QuestionStat[] {
  const listed: QuestionStat[] = [];
  stats.forEach(stat => {
    if (isListed(stat) && !sealed.has(stat.questionId)) listed.push(stat);
  });
  return listed;
}

function latestFirst(listed: QuestionStat[]): Moment<QuestionStat>[] {
  return byMoment(listed, stat => stat.lastAt);
}

/** Whether these lists may be incomplete. It must not depend on the results withheld. */
export function isWithholding(
  stats: QuestionStats,
  sealed: ReadonlySet<string>,
): boolean {
  return [...sealed].some(questionId => stats.has(questionId));
}

/** The questions last answered wrongly or left blank, by local day, newest first. */
export function mistakesByDay(
  stats: QuestionStats,
  sealed: ReadonlySet<string>,
): DayOfMistakes[] {
  const days = new Map<Day, DayOfMistakes>();
  const moments = latestFirst(
    listable(stats, sealed, stat => stat.lastResult !== 'correct'),
  );
  for (const moment of moments) {
    const day = dayOf(new Date(moment.at));
    const mistakes = days.get(day) ?? {
      day,
      questionIds: [],
      wrong: 0,
      blank: 0,
    };
    days.set(day, mistakes);
    for (const { questionId, lastResult } of moment.items) {
      mistakes.questionIds.push(questionId);
      mistakes[lastResult === 'wrong' ? 'wrong' : 'blank']++;
    }
  }
  return [...days.values()];
}

export function statsNeedingAttention(
  stats: QuestionStats,
  sealed: ReadonlySet<string>,
): QuestionStat[] {
  return listable(stats, sealed, stat => stat.needsAttention);
}

/** The most often missed first and, among those alike, the latest. */
export function needingAttention(
  stats: QuestionStats,
  sealed: ReadonlySet<string>,
): string[] {
  const byMisses: string[][] = [];
  for (const moment of latestFirst(statsNeedingAttention(stats, sealed))) {
    for (const { questionId, wrong, blank } of moment.items) {
      (byMisses[wrong + blank] ??= []).push(questionId);
    }
  }
  return byMisses.reverse().flat();
}

/** Every result of each of these questions, oldest first. */
export function outcomesByQuestion(
  history: History,
  keys: Keys,
  questionIds: readonly string[],
): ReadonlyMap<string, Outcome[]> {
  const outcomes = new Map<string, Outcome[]>(questionIds.map(id => [id, []]));
  for (const attempt of history) {
    attempt.questionIds.forEach((id, position) => {
      const trail = outcomes.get(id);
      const key = trail && keys.get(id);
      if (key)
        trail.push(
          outcomeOf(attempt.answers[position] ?? null, key.correctIndex),
        );
    });
  }
  return outcomes;
}

export function lastStarredFirst(favorites: Iterable<Favorite>): string[] {
  return [...favorites]
    .map(({ questionId, addedAt }) => ({ questionId, at: Date.parse(addedAt) }))
    .sort((a, b) => b.at - a.at)
    .map(({ questionId }) => questionId);
}
