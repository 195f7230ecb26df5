import {
  MAX_SUPERSEDED_PER_QUESTION,
  type Answer,
  type AnswerChange,
  type Attempt,
} from '../records/attempt';

export type AnswerLog = Pick<Attempt, 'answers' | 'changedAt' | 'superseded'>;

/** Every change that a copy knows of; each question's are oldest first. */
export function changesOf(log: AnswerLog): AnswerChange[] {
  const changes = [...log.superseded];
  log.changedAt.forEach((at, position) => {
    if (at !== null) {
      changes.push({ position, at, answer: log.answers[position] ?? null });
    }
  });
  return changes;
}

/** Replays changes up to `endMs`. Of two with one stamp, the first listed counts. */
export function replayChanges(
  changes: readonly AnswerChange[],
  questionCount: number,
  endMs: number = Infinity,
): AnswerLog {
  const log: AnswerLog = {
    answers: new Array<Answer>(questionCount).fill(null),
    changedAt: new Array<number | null>(questionCount).fill(null),
    superseded: [],
  };
  const histories: AnswerChange[][] = [];
  for (const change of changes) {
    if (change.at <= endMs) (histories[change.position] ??= []).push(change);
  }
  histories.forEach((unordered, position) => {
    const history = unordered
      .sort((a, b) => a.at - b.at)
      .filter(
        (change, i, sorted) => i === 0 || change.at !== sorted[i - 1]?.at,
      );
    const latest = history.pop();
    log.answers[position] = latest?.answer ?? null;
    log.changedAt[position] = latest?.at ?? null;
    // Past the limit the first answer stays, for the analysis, and the most recent.
    history.splice(1, history.length - MAX_SUPERSEDED_PER_QUESTION);
    log.superseded.push(...history);
  });
  return log;
}

/** -1 while nothing has been answered. */
export function latestStamp({
  changedAt,
}: Pick<AnswerLog, 'changedAt'>): number {
  return changedAt.reduce<number>(
    (latest, at) => Math.max(latest, at ?? -1),
    -1,
  );
}

/** The first option chosen for each question. */
export function firstAnswersOf(log: AnswerLog): Answer[] {
  const first = log.answers.map((): Answer => null);
  for (const { position, answer } of changesOf(log)) first[position] ??= answer;
  return first;
}
