import type { Attempt } from '../../core/records/attempt';
import { attemptToRow, type AttemptRow } from '../db/attemptRows';
import { preparedStatement, type Queries } from '../db/database';

/** An attempt with its row, so that a save encodes it only once. */
export interface Copy {
  attempt: Attempt;
  row: AttemptRow;
}

export function copyOf(attempt: Attempt): Copy {
  return { attempt, row: attemptToRow(attempt) };
}

export function isUnchanged(stored: AttemptRow, { row }: Copy): boolean {
  return (
    Buffer.compare(row.sheet, stored.sheet) === 0 &&
    row.state === stored.state &&
    row.question_ids?.join() === stored.question_ids?.join()
  );
}

const swap = preparedStatement<
  [
    sessionId: string,
    revisionRead: number,
    attemptId: string,
    questionIds: string[] | null,
    state: Attempt['state'],
    score: number,
    sheet: Uint8Array,
  ],
  { revision: number }
>(
  'swap attempt',
  `with raised as (
     update users set attempt_revision = attempt_revision + 1
     where uid = (select uid from sessions where id = $1) and attempt_revision = $2
     returning uid
   )
   update attempts
   set question_ids = $4, state = $5, score = $6, sheet = $7, revision = $2 + 1
   where uid = (select uid from raised) and id = $3 returning revision`,
);

/** Writes only if the sign-in still stands, and none of its user's attempts has changed after `revisionRead`. */
export async function swapAttempt(
  db: Queries,
  sessionId: string,
  revisionRead: number,
  { attempt, row }: Copy,
): Promise<Copy | undefined> {
  const [swapped] = await swap(
    db,
    sessionId,
    revisionRead,
    row.id,
    row.question_ids,
    row.state,
    row.score,
    row.sheet,
  );
  return (
    swapped && {
      attempt: { ...attempt, revision: swapped.revision },
      row: { ...row, revision: swapped.revision },
    }
  );
}
