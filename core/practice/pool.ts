import type { QuestionStats } from '../analysis/questionStats';
import { isInBank } from '../entitlement';
import type { Attempt } from '../records/attempt';
import type { IndexEntry, QuestionIndex } from '../records/content';

/** The question ids of each simulation being sat, whose keys no screen may give away. */
export function sealedPapers(running: readonly Attempt[]): string[][] {
  return running
    .filter(({ kind }) => kind === 'simulation')
    .map(({ questionIds }) => questionIds);
}

export interface PoolOwner {
  enrolled: boolean;
  stats: QuestionStats;
  favorites: { has(questionId: string): boolean };
  sealed: ReadonlySet<string>;
}

/** What a practice may draw on: the bank, and whatever the user has sat or starred. */
export function practicePool(
  index: QuestionIndex,
  { enrolled, stats, favorites, sealed }: PoolOwner,
  subjectId?: string,
): IndexEntry[] {
  const pool: IndexEntry[] = [];
  index.forEach((entry, id) => {
    if (
      (subjectId === undefined || entry.subjectId === subjectId) &&
      (isInBank(entry, enrolled) || stats.has(id) || favorites.has(id)) &&
      !sealed.has(id)
    )
      pool.push(entry);
  });
  return pool;
}
