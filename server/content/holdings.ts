import { sql } from 'kysely';
import type { Holdings } from '../../core/access/questions';
import { isInBank } from '../../core/entitlement';
import type { Attempt } from '../../core/records/attempt';
import type { Caller } from '../accounts/caller';
import type { Queries } from '../db/database';
import type { Catalog } from './catalog';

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
  const unlocks = await db
    .selectFrom('paper_unlocks')
    .select('simulation_id')
    .where('uid', '=', uid)
    .execute();
  return {
    ...NO_HOLDINGS,
    unlockedPapers: unlocks.flatMap(
      unlock => catalog.simulations.get(unlock.simulation_id) ?? [],
    ),
  };
}

/** Enough of a user's holdings to judge these questions: none, if all are in their bank. */
export async function loadHoldings(
  db: Queries,
  caller: Caller,
  catalog: Catalog,
  questionIds: readonly string[],
): Promise<Holdings> {
  const beyondBank = questionIds.filter(id => {
    const question = catalog.questions.get(id);
    return question && !isInBank(question, caller.enrolled);
  });
  if (beyondBank.length === 0) return NO_HOLDINGS;

  const favorites = await db
    .selectFrom('favorites')
    .select('question_id')
    .where('uid', '=', caller.uid)
    .execute();
  const { rows: attempts } = await sql<{
    state: Attempt['state'];
    simulation_id: string | null;
    ids: string[];
  }>`
    select distinct state, simulation_id, to_jsonb(array(
      select held from unnest(question_ids) held where held = any(${beyondBank}::text[])
    )) as ids
    from attempts where uid = ${caller.uid}
  `.execute(db);
  return {
    ...(await loadUnlocks(db, caller, catalog)),
    favoriteIds: favorites.map(favorite => favorite.question_id),
    attempts: attempts.map(({ state, simulation_id, ids }) => ({
      state,
      questionIds:
        simulation_id === null
          ? ids
          : (catalog.simulations.get(simulation_id)?.questionIds ?? []),
    })),
  };
}
