import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import {
  localDatabaseUrl,
  siblingDatabaseUrl,
} from '../../dev/database/localServer';
import { openDatabase } from '../../server/db/database';
import { migrate } from '../../server/db/migrate';

const serverUrl = process.env.DATABASE_URL || localDatabaseUrl('postgres');

/** Runs a statement from outside any test database. */
export async function administer(statement: string) {
  const client = new Client(siblingDatabaseUrl(serverUrl, 'postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A database of its own, made from one that nobody is connected to. */
export async function copyDatabase(template: string) {
  const name = `corsia_test_${randomUUID().replaceAll('-', '')}`;
  await administer(
    `create database ${name} template ${template} encoding 'UTF8'`,
  );
  const url = siblingDatabaseUrl(serverUrl, name);
  const db = openDatabase(url);
  return {
    name,
    url,
    db,
    async drop() {
      await db.destroy();
      await administer(`drop database ${name} with (force)`);
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof copyDatabase>>;

export const createEmptyDatabase = () => copyDatabase('template0');

/** A database of its own, migrated. */
export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  await migrate(database.db);
  return database;
}
