import type { Transaction } from 'kysely';
import { continueAttempt } from '../../core/access/admission';
import type { Attempt, AttemptUpload } from '../../core/records/attempt';
import {
  CALLER_COLUMNS,
  CALLER_TABLES,
  callerFromRow,
  lockUser,
  signedOut,
  type CallerRow,
} from '../accounts/caller';
import type { Catalog } from '../content/catalog';
import type { Context } from '../context';
import {
  attemptFromRow,
  attemptToRow,
  type AttemptRow,
} from '../db/attemptRows';
import { preparedStatement, type Queries } from '../db/database';
import { holdKeys } from '../db/rescore';
import type { Tables } from '../db/tables';
import { insertAttempt } from './insertAttempt';

type Found = CallerRow & { attempt_revision: number };
type FoundWithAttempt = Found & AttemptRow;
type Lookup = FoundWithAttempt | (Found & { state: null });

const selectForSave = preparedStatement<
  [sessionId: string, attemptId: string],
  Lookup
>(
  'caller and attempt',
  `select ${CALLER_COLUMNS}, attempt_revision,
     attempts.id, simulation_id, question_ids, state, score, attempts.revision, sheet
   from ${CALLER_TABLES}
   left join attempts on attempts.uid = users.uid and attempts.id = $2
   where sessions.id = $1`,
);

/** Writes only if none of the user's attempts has changed since they were read. */
const swapAttempt = preparedStatement<
  [
    uid: string,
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
     where uid = $1 and attempt_revision = $2 returning attempt_revision
   )
   update attempts
   set question_ids = $4, state = $5, score = $6, sheet = $7, revision = attempt_revision
   from raised where uid = $1 and id = $3 returning revision`,
);

/**
 * A save in mid-sitting is two prepared statements and no transaction. A first
 * save, a scored one and one that lost a race take their turn under locks.
 */
export async function saveAttempt(
  context: Context,
  sessionId: string,
  upload: AttemptUpload,
): Promise<Attempt> {
  const { db, catalogs } = context;
  let saved: Attempt | undefined;
  while (!saved) {
    const found = await lookUp(db, sessionId, upload);
    // Before any transaction: a reload needs a connection of its own.
    const catalog = await catalogs.atLeast(found.content_revision);
    if (found.state === 'in_progress' && upload.state === 'in_progress') {
      saved = await mergeIntoStored(db, found, upload, catalog);
    }
    saved ??= await db.transaction().execute(async trx => {
      await holdKeys(trx);
      await lockUser(trx, found.uid);
      const current = await lookUp(trx, sessionId, upload);
      return saveInTurn(trx, current, upload, catalog, context.now());
    });
  }
  return saved;
}

async function lookUp(
  db: Queries,
  sessionId: string,
  upload: AttemptUpload,
): Promise<Lookup> {
  const found = await selectForSave(db, sessionId, upload.id);
  if (!found) throw signedOut();
  return found;
}

/** Gives nothing if staff have published meanwhile, as the keys at hand may be stale. */
async function saveInTurn(
  trx: Transaction<Tables>,
  found: Lookup,
  upload: AttemptUpload,
  catalog: Catalog,
  now: number,
): Promise<Attempt | undefined> {
  if (found.content_revision > catalog.revision) return undefined;
  return found.state === null
    ? insertAttempt(trx, callerFromRow(found), upload, catalog, now)
    : mergeIntoStored(trx, found, upload, catalog);
}

/** Gives nothing if another write came first. */
async function mergeIntoStored(
  db: Queries,
  stored: FoundWithAttempt,
  upload: AttemptUpload,
  catalog: Catalog,
): Promise<Attempt | undefined> {
  const merged = continueAttempt(
    attemptFromRow(stored, catalog.simulations),
    upload,
    catalog.questions,
  );
  const row = attemptToRow(merged);
  if (
    Buffer.compare(row.sheet, stored.sheet) === 0 &&
    row.state === stored.state &&
    row.question_ids?.join() === stored.question_ids?.join()
  ) {
    return merged;
  }
  const swapped = await swapAttempt(
    db,
    row.uid,
    stored.attempt_revision,
    row.id,
    row.question_ids,
    row.state,
    row.score,
    row.sheet,
  );
  return swapped && { ...merged, revision: swapped.revision };
}
