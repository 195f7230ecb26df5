import { Decoder, Encoder } from '@msgpack/msgpack';
import type { Selectable } from 'kysely';
import type { Attempt } from '../../core/records/attempt';
import type { Tables } from './tables';

export const ATTEMPT_COLUMNS = [
  'uid',
  'id',
  'simulation_id',
  'question_ids',
  'state',
  'score',
  'revision',
  'sheet',
] as const;

export type AttemptRow = Pick<
  Selectable<Tables['attempts']>,
  (typeof ATTEMPT_COLUMNS)[number]
>;

/** Each simulation's question list, by its id. */
export type Papers = ReadonlyMap<string, { questionIds: string[] }>;

type Sheet = Omit<
  Attempt,
  | 'uid'
  | 'id'
  | 'kind'
  | 'simulationId'
  | 'questionIds'
  | 'state'
  | 'score'
  | 'revision'
>;

const encoder = new Encoder();
const decoder = new Decoder();

function wholeSheet(bytes: Uint8Array): Sheet {
  return decoder.decode(bytes) as Sheet;
}

/** Stops after the answers. The stamps, times and marks, which are most of a sheet, are left empty. */
export function sheetUpToAnswers(bytes: Uint8Array): Sheet {
  const sheet: Record<string, unknown> = {
    changedAt: [],
    superseded: [],
    spentMs: null,
    marked: [],
    struck: [],
  };
  // Past the byte that opens a small map, names and values take turns.
  const items = decoder.decodeMulti(bytes.subarray(1));
  for (const name of items) {
    sheet[name as keyof Sheet] = items.next().value;
    if (name === 'answers') break;
  }
  return sheet as Sheet;
}

export function attemptFromRow(
  row: AttemptRow,
  papers: Papers,
  readSheet: (bytes: Uint8Array) => Sheet = wholeSheet,
): Attempt {
  const questionIds =
    row.simulation_id === null
      ? row.question_ids
      : papers.get(row.simulation_id)?.questionIds;
  if (!questionIds) throw new Error(`Attempt ${row.id} has no paper`);
  return {
    id: row.id,
    uid: row.uid,
    kind: row.simulation_id === null ? 'practice' : 'simulation',
    simulationId: row.simulation_id,
    questionIds,
    state: row.state,
    score: row.score,
    revision: row.revision,
    ...readSheet(row.sheet),
  };
}

export function attemptToRow(attempt: Attempt): AttemptRow {
  // Spelled out, so that equal sheets are equal bytes, with the bulk after the answers.
  const sheet: Sheet = {
    startedAt: attempt.startedAt,
    submittedAt: attempt.submittedAt,
    elapsedSec: attempt.elapsedSec,
    durationMin: attempt.durationMin,
    filter: attempt.filter,
    feedback: attempt.feedback,
    dataEpoch: attempt.dataEpoch,
    position: attempt.position,
    answers: attempt.answers,
    changedAt: attempt.changedAt,
    superseded: attempt.superseded,
    spentMs: attempt.spentMs,
    marked: attempt.marked,
    struck: attempt.struck,
  };
  return {
    uid: attempt.uid,
    id: attempt.id,
    simulation_id: attempt.simulationId,
    question_ids: attempt.simulationId === null ? attempt.questionIds : null,
    state: attempt.state,
    score: attempt.score,
    revision: attempt.revision,
    sheet: encoder.encode(sheet),
  };
}
