import closeWithGrace from 'close-with-grace';
import { buildServer } from './buildServer';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { loggable } from './http/errors';
import { smtpMailer } from './mail/smtpMailer';
import { readEnvironment } from './settings';

async function main(): Promise<void> {
  const environment = readEnvironment(process.env);
  const db = openDatabase(environment.DATABASE_URL);
  await migrate(db);

  const app = await buildServer({
    db,
    settings: {
      publicUrl: environment.PUBLIC_URL,
      tokenSecret: environment.TOKEN_SECRET,
      trustedProxies: environment.TRUSTED_PROXIES,
    },
    mailer: smtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    now: Date.now,
    logger: { level: environment.LOG_LEVEL },
  });
  closeWithGrace({ logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error(loggable(err), 'Stopping after an error');
    else app.log.info({ signal }, 'Stopping');
    await app.close();
    await db.destroy();
  });
  await app.listen({ host: environment.HOST, port: environment.PORT });
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`The server cannot start: ${error.message || error.code}`);
  process.exit(1);
});
