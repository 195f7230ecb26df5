import { sql } from 'kysely';
import {
  readableBy,
  type CatalogEntry,
  type Holdings,
} from '../../core/access/questions';
import { isInBank } from '../../core/entitlement';
import type { Attempt } from '../../core/records/attempt';
import type { Caller } from '../accounts/caller';
import type { Queries } from '../db/database';
import type { Catalog } from './catalog';
import { unlockedIds } from './unlocks';

const NO_HOLDINGS: Holdings = {
  attempts: [],
  favoriteIds: [],
  unlockedPapers: [],
};

/** All that a simulation attempt is judged on. */
export async function loadUnlocks(
  db: Queries,
  { uid }: Caller,
  catalog: Catalog,
): Promise<Holdings> {
  const ids = await unlockedIds(db, uid);
  return {
    ...NO_HOLDINGS,
    unlockedPapers: ids.flatMap(id => catalog.simulations.get(id) ?? []),
  };
}

function beyondBank(
  { enrolled }: Caller,
  { questions }: Catalog,
  questionIds: readonly string[],
): CatalogEntry[] {
  return questionIds
    .map(id => questions.get(id))
    .filter(question => question !== undefined)
    .filter(question => !isInBank(question, enrolled));
}

/** Enough of a user's attempts to tell which of these questions they hold beyond the bank. */
export async function loadAttemptHoldings(
  db: Queries,
  caller: Caller,
  catalog: Catalog,
  questionIds: readonly string[],
): Promise<Holdings> {
  const sought = beyondBank(caller, catalog, questionIds).map(({ id }) => id);
  if (sought.length === 0) return NO_HOLDINGS;

  const { rows } = await sql<{
    state: Attempt['state'];
    simulation_id: string | null;
    ids: string[];
  }>`
    select distinct state, simulation_id, to_jsonb(array(
      select held from unnest(question_ids) held where held = any(${sought}::text[])
    )) as ids
    from attempts where uid = ${caller.uid}
  `.execute(db);
  return {
    ...NO_HOLDINGS,
    attempts: rows.map(({ state, simulation_id, ids }) => ({
      state,
      questionIds:
        simulation_id === null
          ? ids
          : (catalog.simulations.get(simulation_id)?.questionIds ?? []),
    })),
  };
}

/** Enough of a user's holdings to tell whether these questions are open to them. The history is read last, as it is long. */
export async function loadHoldings(
  db: Queries,
  caller: Caller,
  catalog: Catalog,
  questionIds: readonly string[],
): Promise<Holdings> {
  const sought = beyondBank(caller, catalog, questionIds);
  if (sought.length === 0) return NO_HOLDINGS;
  const unlocks = await loadUnlocks(db, caller, catalog);
  if (sought.every(readableBy(caller.enrolled, unlocks))) return unlocks;

  const favorites = await db
    .selectFrom('favorites')
    .select('question_id')
    .where('uid', '=', caller.uid)
    .execute();
  return {
    ...(await loadAttemptHoldings(db, caller, catalog, questionIds)),
    favoriteIds: favorites.map(favorite => favorite.question_id),
    unlockedPapers: unlocks.unlockedPapers,
  };
}
