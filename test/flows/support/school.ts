import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type {
  Credentials,
  Language,
  SignIn,
} from '../../../core/records/account';
import { admit } from '../../../dev/database/seed';
import type { SampleContent } from '../../../dev/content';
import { serveFiles, type PageFiles } from '../../../dev/host/page';
import { LOOPBACK } from '../../../dev/host/port';
import { anonymousApi, signedInApi } from '../../../dev/samples/connections';
import { SAMPLE_FOLDER } from '../../../dev/samples/sources';
import { buildServer } from '../../../server/buildServer';
import { smtpMailer } from '../../../server/mail/smtpMailer';
import { enrol, unenrol } from '../../../server/staff/enrolment';
import { publishContent, publishFile } from '../../../server/staff/publish';
import { connectHttpApi } from '../../../src/services/api/httpApi';
import { startMailbox } from '../../support/mailbox';
import { copyDatabase } from '../../support/testDatabase';

/** The real server for one flow, on its own copy of the seeded database. It serves `appFiles` too. */
export async function startSchool(templateName: string, appFiles: PageFiles) {
  const [{ db, drop }, mailbox] = await Promise.all([
    copyDatabase(templateName),
    startMailbox(),
  ]);
  const http = createServer().listen(0, LOOPBACK);
  await once(http, 'listening');
  const url = `http://${LOOPBACK}:${(http.address() as AddressInfo).port}`;

  let clockOffsetMs = 0;
  const server = await buildServer({
    db,
    settings: { publicUrl: url, tokenSecret: randomUUID() },
    mailer: smtpMailer(mailbox.url, 'Corsia <scuola@corsia.example>'),
    now: () => Date.now() + clockOffsetMs,
    logger: {
      level: 'error',
      // Requests that the end of the flow cuts short are no news.
      stream: { write: line => http.listening && console.error(line) },
    },
  });
  await server.ready();
  const serveApp = serveFiles(appFiles);
  http.on('request', (request, response) =>
    serveApp(request, response, () => server.routing(request, response)),
  );

  const connectApi = connectHttpApi(url);
  const visitor = anonymousApi(connectApi);
  const userOf = ({ email, password }: Credentials, signIn: SignIn) => ({
    email,
    password,
    signIn,
    api: signedInApi(connectApi, signIn),
  });

  return {
    url,
    db,
    mailbox,

    /** A new free candidate, with the `code` that would confirm the address. */
    async register(email: string, language?: Language) {
      const login = { email, password: 'una-password-lunga' };
      const signIn = await visitor.register({ ...login, language });
      return { ...userOf(login, signIn), code: await mailbox.nextCode(email) };
    },
    /** A further sign-in, with tokens of its own. */
    login: async ({ email, password }: Credentials) =>
      userOf({ email, password }, await visitor.login({ email, password })),

    /** Image paths start from dev/content. A changed key rescores. */
    publish: (content: Partial<SampleContent>) =>
      publishContent(db, content, {
        imageFolder: SAMPLE_FOLDER,
        regrade: true,
      }),
    publishFile: (file: string) => publishFile(db, file),
    enrol: (email: string) => enrol(db, [email]),
    unenrol: (email: string) => unenrol(db, [email]),
    admit: (email: string) => admit(db, email),

    moveClock(ms: number) {
      clockOffsetMs += ms;
    },
    async stop() {
      http.close().closeAllConnections();
      await server.close();
      await Promise.all([mailbox.close(), drop()]);
    },
  };
}

export type School = Awaited<ReturnType<typeof startSchool>>;
export type User = Awaited<ReturnType<School['login']>>;
