import { randomUUID } from 'node:crypto';
import { buildServer } from '../../server/buildServer';
import type { Database } from '../../server/db/database';
import { enrol } from '../../server/staff/enrolment';
import { publishContent } from '../../server/staff/publish';
import { connectHttpApi } from '../../src/services/api/httpApi';
import { LOOPBACK } from '../host/port';
import { openSampleAccounts } from '../samples/accounts';
import { contentSources } from '../samples/sources';
import { claimForSamples, markSeeded } from './seedMark';

/** Enrols a registered address, as if it had been confirmed by its code. */
export async function admit(db: Database, email: string): Promise<void> {
  await enrol(db, [email]);
  await db
    .updateTable('users')
    .set({ email_confirmed_at: new Date() })
    .where('email', '=', email)
    .execute();
}

/** Through a server of its own, so that the history passes every check that a phone's would. */
async function seedAccounts(db: Database): Promise<void> {
  const server = await buildServer({
    db,
    settings: { publicUrl: `http://${LOOPBACK}`, tokenSecret: randomUUID() },
    mailer: { send: async () => {} },
    now: Date.now,
  });
  try {
    const url = await server.listen({ host: LOOPBACK, port: 0 });
    await openSampleAccounts(connectHttpApi(url), email => admit(db, email));
  } finally {
    await server.close();
  }
}

/** Content is brought up to date each time, and the accounts are opened once. False for a database that is not the samples'. */
export async function seedDatabase(
  db: Database,
  paperFile?: string,
): Promise<boolean> {
  const stage = await claimForSamples(db);
  if (stage === 'foreign') return false;
  for (const { content, imageFolder } of await contentSources(paperFile)) {
    await publishContent(db, content, { imageFolder, regrade: true });
  }
  if (stage === 'begun') {
    await seedAccounts(db);
    await markSeeded(db);
  }
  return true;
}
