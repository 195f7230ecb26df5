import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { content } from './migrations/001-content';
import { accounts } from './migrations/002-accounts';
import { work } from './migrations/003-work';
import { orphanedTokens } from './migrations/004-orphanedTokens';

function migrationOf(statements: string): Migration {
  return {
    async up(db): Promise<void> {
      await sql.raw(statements).execute(db);
    },
  };
}

/** Add to the end. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-content': migrationOf(content),
  '002-accounts': migrationOf(accounts),
  '003-work': migrationOf(work),
  '004-orphanedTokens': migrationOf(orphanedTokens),
};

/** Runs in one transaction under a lock, so processes may start together. */
export async function migrate(db: Database): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
}
