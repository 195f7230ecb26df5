import type { QuestionStats } from '../analysis/questionStats';
import type { QuestionStat } from '../records/attempt';
import type { IndexEntry } from '../records/content';

const SUGGESTED_SET_SIZE = 20;

/** A subject, or one topic of it. */
export interface SetScope {
  subjectId: string;
  topicId?: string;
}

function longestAgoFirst(stats: QuestionStat[]): string[] {
  return stats
    .sort((a, b) => (a.lastAt < b.lastAt ? -1 : Number(a.lastAt > b.lastAt)))
    .map(stat => stat.questionId);
}

/** Mistakes lead, new questions follow, and old right answers fill what room is left. */
export function suggestedSet(
  pool: readonly IndexEntry[],
  stats: QuestionStats,
  { subjectId, topicId }: SetScope,
): string[] {
  const missed: QuestionStat[] = [];
  const neverSeen: string[] = [];
  const known: QuestionStat[] = [];
  for (const entry of pool) {
    if (entry.subjectId !== subjectId) continue;
    if (topicId !== undefined && entry.topicId !== topicId) continue;
    const stat = stats.get(entry.id);
    if (!stat) neverSeen.push(entry.id);
    else (stat.lastResult === 'correct' ? known : missed).push(stat);
  }
  return [
    ...longestAgoFirst(missed),
    ...neverSeen,
    ...longestAgoFirst(known),
  ].slice(0, SUGGESTED_SET_SIZE);
}
