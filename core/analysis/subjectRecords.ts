import type { FinishedAttempt } from '../records/attempt';
import type { QuestionIndex } from '../records/content';
import { emptyTally, outcomeOf, type Tally } from '../scoring';
import {
  addTotals,
  breakdownOf,
  emptyTotals,
  type SubjectPart,
  type SubjectTally,
  type TimeSpent,
} from './breakdown';
import type { History } from './history';
import { leastAccurateFirst } from './standing';

/** One subject over a whole history. */
export interface SubjectRecord extends SubjectTally, TimeSpent {
  /** The attempts that held it, oldest first. */
  sittings: { attempt: FinishedAttempt; part: SubjectPart }[];
}

export interface TopicTally {
  topicId: string;
  tally: Tally;
}

/** Every subject sat, least accurate first. A question counts each time that it was sat. */
export function subjectRecordsOf(
  history: History,
  index: QuestionIndex,
): SubjectRecord[] {
  const records = new Map<string, SubjectRecord>();
  for (const attempt of history) {
    breakdownOf(attempt, index).subjects.forEach((part, subjectId) => {
      let record = records.get(subjectId);
      if (!record) {
        record = { subjectId, sittings: [], ...emptyTotals() };
        records.set(subjectId, record);
      }
      addTotals(record, part);
      record.sittings.push({ attempt, part });
    });
  }
  return [...records.values()].sort(leastAccurateFirst);
}

/** The topics of a subject that were sat, from the weakest up. */
export function topicTalliesOf(
  { sittings }: SubjectRecord,
  index: QuestionIndex,
): TopicTally[] {
  const tallies = new Map<string, Tally>();
  for (const { attempt, part } of sittings) {
    for (const position of part.positions) {
      const entry = index.get(attempt.questionIds[position] ?? '');
      if (!entry) continue;
      const tally = tallies.get(entry.topicId) ?? emptyTally();
      tally[outcomeOf(attempt.answers[position] ?? null, entry.correctIndex)]++;
      tallies.set(entry.topicId, tally);
    }
  }
  return [...tallies]
    .map(([topicId, tally]) => ({ topicId, tally }))
    .sort(leastAccurateFirst);
}
