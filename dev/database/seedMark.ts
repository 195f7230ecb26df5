import { sql } from 'kysely';
import type { Database } from '../../server/db/database';

/** `foreign` is a database with data that the samples did not start: it is never seeded. */
export type SeedStage = 'foreign' | 'begun' | 'done';

/** The tables in which migrating alone leaves rows. */
const BOOKKEEPING = [
  'kysely_migration',
  'kysely_migration_lock',
  'content_state',
];

/** Marks an empty database as the samples' own, and says how far its seeding got. */
export async function claimForSamples(db: Database): Promise<SeedStage> {
  const tables = await db.introspection.getTables();
  if (tables.some(({ name }) => name === 'sample_seed')) {
    const { rows } = await sql`select from sample_seed where done`.execute(db);
    return rows.length > 0 ? 'done' : 'begun';
  }
  for (const { schema = 'public', name, isView } of tables) {
    if (isView || BOOKKEEPING.includes(name)) continue;
    const { rows } =
      await sql`select from ${sql.id(schema, name)} limit 1`.execute(db);
    if (rows.length > 0) return 'foreign';
  }
  await sql`create table sample_seed as select false as done`.execute(db);
  return 'begun';
}

export async function markSeeded(db: Database): Promise<void> {
  await sql`update sample_seed set done = true`.execute(db);
}
