import type { FinishedAttempt, QuestionStat } from '../../core/records/attempt';
import { replayByNumber, type Questions, type Sitting } from './numberedReplay';

const NOTHING = Buffer.alloc(0);

function beforeId(sitting: Sitting): Buffer {
  const fields: Partial<QuestionStat> = { ...sitting, questionId: '' };
  return Buffer.from(`,${JSON.stringify(fields).slice(0, -'"}'.length)}`);
}

function afterId(stat: Partial<QuestionStat> = {}): Buffer {
  const { uid, lastAt, questionId, ...counts } = stat;
  return Buffer.from(`",${JSON.stringify(counts).slice('{'.length)}`);
}

/**
 * The list of stats, by question id. A heavy account's is megabytes made of a
 * few hundred different pieces, so each piece is serialised once and copied.
 */
export function questionStatsJson(
  history: Iterable<FinishedAttempt>,
  questions: Questions,
): Buffer {
  const { ids, runs, runOf, sittings, lastSittingOf } = replayByNumber(
    history,
    questions,
  );
  const befores = sittings.map(beforeId);
  const afters = new Array<Buffer>(runs.length);

  function forEachStat(
    visit: (before: Buffer, id: string, after: Buffer) => void,
  ): void {
    ids.forEach((id, question) => {
      const run = runOf[question];
      if (!run) return;
      visit(
        befores[lastSittingOf[question] ?? 0] ?? NOTHING,
        id,
        (afters[run] ??= afterId(runs[run]?.stat)),
      );
    });
  }

  let size = 0;
  forEachStat((before, id, after) => {
    size += before.length + id.length + after.length;
  });
  if (size === 0) return Buffer.from('[]');

  const json = Buffer.allocUnsafe(size + ']'.length);
  let at = 0;
  forEachStat((before, id, after) => {
    json.set(before, at);
    at += before.length;
    // An id is ASCII, with nothing to escape.
    for (let i = 0; i < id.length; i++) json[at++] = id.charCodeAt(i);
    json.set(after, at);
    at += after.length;
  });
  // In place of the first comma.
  json.write('[');
  json.write(']', at);
  return json;
}
