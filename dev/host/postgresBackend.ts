import { buildServer } from '../../server/buildServer';
import { openDatabase } from '../../server/db/database';
import { migrate } from '../../server/db/migrate';
import { ensureDatabase } from '../database/ensureDatabase';
import { addressOf } from '../database/remedies';
import { seedDatabase } from '../database/seed';
import { serveApi } from './apiRoutes';
import { printMail, type Backend } from './backend';
import type { DevSettings } from './settings';

/** Fixed, so that a sign-in outlives a restart. */
const TOKEN_SECRET = 'for development on this machine only';

export async function startPostgresBackend(
  { DATABASE_URL, CORSIA_PAPER }: DevSettings,
  origin: string,
): Promise<Backend> {
  const target = await ensureDatabase(DATABASE_URL);
  const db = openDatabase(DATABASE_URL);
  await migrate(db);
  const hasSamples = await seedDatabase(db, CORSIA_PAPER);
  const api = await buildServer({
    db,
    settings: { publicUrl: origin, tokenSecret: TOKEN_SECRET },
    mailer: { send: printMail },
    now: Date.now,
    logger: { level: 'warn' },
  });
  await api.ready();

  return {
    middleware: [serveApi(api)],
    apiAddress: origin,
    databaseAddress: addressOf(target),
    hasSamples,
    async stop() {
      await api.close();
      await db.destroy();
    },
  };
}
