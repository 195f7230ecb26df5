import { buildServer, type ServerParts } from '../../server/buildServer';
import type { Mail } from '../../server/mail/Mailer';
import { createTestDatabase } from './testDatabase';
import { stoppedClock } from './time';

/** The real server on loopback, with its own database, a mailbox, and a clock that moves only when told. */
export async function startTestServer(parts: Partial<ServerParts> = {}) {
  const database = await createTestDatabase();
  const mails: Mail[] = [];
  const clock = stoppedClock(Date.now());
  const settings = {
    publicUrl: '',
    tokenSecret: 'a secret that only the tests ever use',
    trustedProxies: 'loopback',
  };
  const app = await buildServer({
    db: database.db,
    settings,
    mailer: { send: async mail => void mails.push(mail) },
    now: clock.now,
    ...parts,
  });
  // The port is known only once the server listens.
  settings.publicUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url: settings.publicUrl,
    app,
    db: database.db,
    database,
    clock,
    mails,
    lastCode(email: string) {
      const mail = mails.findLast(({ to }) => to === email);
      const code = mail?.text.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    async stop() {
      await app.close();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
