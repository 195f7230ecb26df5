import memoizeOne from 'memoize-one';
import { statAfter } from '../../core/analysis/questionStats';
import type {
  FinishedAttempt,
  Outcome,
  QuestionStat,
} from '../../core/records/attempt';
import { outcomeOf } from '../../core/scoring';

export type Questions = ReadonlyMap<string, { correctIndex: number }>;

/** A question's number is its place among the sorted ids. */
interface Numbering {
  ids: string[];
  keys: Uint8Array;
  numberOf: Map<string, number>;
}

/** A series of outcomes. All the questions that had it share the counts of its stat. */
interface Run {
  stat: QuestionStat | undefined;
  /** The numbers of the runs that are one outcome longer, or 0. */
  next: Record<Outcome, number>;
}

/** What a stat takes from the last attempt that held its question. */
export type Sitting = Pick<QuestionStat, 'uid' | 'lastAt'>;

export interface NumberedReplay {
  ids: string[];
  /** Run 0 is that of a question never sat. */
  runs: Run[];
  runOf: Uint32Array;
  sittings: Sitting[];
  lastSittingOf: Uint32Array;
}

const numberingOf = memoizeOne((questions: Questions): Numbering => {
  // Fresh copies lie side by side in memory, where they are quicker to look up.
  const ids = structuredClone([...questions.keys()].sort());
  return {
    ids,
    keys: Uint8Array.from(ids, id => questions.get(id)?.correctIndex ?? 0),
    numberOf: new Map(ids.map((id, number) => [id, number])),
  };
});

function newRun(stat?: QuestionStat): Run {
  return { stat, next: { correct: 0, wrong: 0, blank: 0 } };
}

/** What `replayQuestionStats` works out, without an object for each of many thousand questions. */
export function replayByNumber(
  history: Iterable<FinishedAttempt>,
  questions: Questions,
): NumberedReplay {
  const { ids, keys, numberOf } = numberingOf(questions);
  const neverSat = newRun();
  const runs = [neverSat];
  const runOf = new Uint32Array(ids.length);
  const sittings: Sitting[] = [];
  const lastSittingOf = new Uint32Array(ids.length);
  for (const attempt of history) {
    attempt.questionIds.forEach((id, position) => {
      const question = numberOf.get(id);
      if (question === undefined) return;
      const outcome = outcomeOf(
        attempt.answers[position] ?? null,
        keys[question] ?? 0,
      );
      const { stat, next } = runs[runOf[question] ?? 0] ?? neverSat;
      runOf[question] = next[outcome] ||=
        runs.push(newRun(statAfter(stat, id, outcome, attempt))) - 1;
      lastSittingOf[question] = sittings.length;
    });
    sittings.push({ uid: attempt.uid, lastAt: attempt.submittedAt });
  }
  return { ids, runs, runOf, sittings, lastSittingOf };
}
