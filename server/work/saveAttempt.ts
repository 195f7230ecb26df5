import type { Transaction } from 'kysely';
import { continueAttempt } from '../../core/access/admission';
import { recordDeleted } from '../../core/access/erasure';
import type { Attempt, AttemptUpload } from '../../core/records/attempt';
import {
  CALLER_COLUMNS,
  CALLER_TABLES,
  callerFromRow,
  signedOut,
  type CallerRow,
} from '../accounts/caller';
import type { Catalog } from '../content/catalog';
import type { Context } from '../context';
import { attemptFromRow, type AttemptRow } from '../db/attemptRows';
import { preparedStatement, type Queries } from '../db/database';
import { holdKeysAndLockUser } from '../db/rescore';
import type { Tables } from '../db/tables';
import { insertAttempt } from './insertAttempt';
import { knownRecord } from './knownRecord';
import { copyOf, isUnchanged, swapAttempt, type Copy } from './swapAttempt';

interface Save {
  sessionId: string;
  upload: AttemptUpload;
}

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

export async function saveAttempt(
  context: Context,
  save: Save,
): Promise<Attempt> {
  const saved =
    (await saveUnread(context, save)) ?? (await readAndSave(context, save));
  context.lastSaves.keep(save.sessionId, saved);
  return saved.attempt;
}

/**
 * The usual save in mid-exam is one statement. The remembered save may be
 * stale, so it decides nothing but a write, which the database checks.
 */
async function saveUnread(
  { db, catalogs, lastSaves }: Context,
  { sessionId, upload }: Save,
): Promise<Copy | undefined> {
  // Any revision will do: a released paper is fixed, and a running attempt has no score.
  const { simulations } = await catalogs.atLeast(0);
  const merged = lastSaves.merge(sessionId, upload, simulations);
  return merged && swapAttempt(db, sessionId, merged.attempt.revision, merged);
}

/** A first save, a scored one and one that lost a race take their turn under locks. */
async function readAndSave(
  { db, catalogs, now }: Context,
  save: Save,
): Promise<Copy> {
  let saved: Copy | undefined;
  while (!saved) {
    const found = await lookUp(db, save);
    // Before any transaction: a reload needs a connection of its own.
    const catalog = await catalogs.atLeast(found.content_revision);
    if (found.state === 'in_progress' && save.upload.state === 'in_progress') {
      saved = await mergeIntoStored(db, found, save, catalog);
    }
    saved ??= await db.transaction().execute(async trx => {
      await holdKeysAndLockUser(trx, found.uid);
      return saveInTurn(trx, save, catalog, now());
    });
  }
  return saved;
}

async function lookUp(
  db: Queries,
  { sessionId, upload }: Save,
): Promise<Lookup> {
  const [found] = await selectForSave(db, sessionId, upload.id);
  if (!found) throw signedOut();
  return found;
}

/** Gives nothing if staff have published meanwhile, as the keys at hand may be stale. */
async function saveInTurn(
  trx: Transaction<Tables>,
  save: Save,
  catalog: Catalog,
  now: number,
): Promise<Copy | undefined> {
  const found = await lookUp(trx, save);
  if (found.content_revision > catalog.revision) return undefined;
  if (found.state !== null) return mergeIntoStored(trx, found, save, catalog);

  const known = await knownRecord(trx, 'attempts', found.uid, save.upload.id);
  if (known?.isDeleted) throw recordDeleted();
  if (known) {
    const upload = { ...save.upload, id: known.id };
    return saveInTurn(trx, { ...save, upload }, catalog, now);
  }
  return copyOf(
    await insertAttempt(trx, callerFromRow(found), save.upload, catalog, now),
  );
}

/** Gives nothing if another write came first. */
async function mergeIntoStored(
  db: Queries,
  stored: FoundWithAttempt,
  { sessionId, upload }: Save,
  { simulations, questions }: Catalog,
): Promise<Copy | undefined> {
  const merged = copyOf(
    continueAttempt(attemptFromRow(stored, simulations), upload, questions),
  );
  return isUnchanged(stored, merged)
    ? merged
    : swapAttempt(db, sessionId, stored.attempt_revision, merged);
}
