import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { startMailbox } from '../support/mailbox';
import {
  createEmptyDatabase,
  type TestDatabase,
} from '../support/testDatabase';
import {
  answeredRight,
  clientWithToken,
  newCandidate,
  newSitting,
  publishPaper,
  QUESTION_IDS,
  someoneWaits,
  times,
} from './support';

let database: TestDatabase;
let mailbox: Awaited<ReturnType<typeof startMailbox>>;
let server: Awaited<ReturnType<typeof startServer>>;
const children: ChildProcess[] = [];

function run(settings = {}) {
  const child = spawn(process.execPath, ['--import=tsx', 'server/main.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://corsia.example.org',
      TOKEN_SECRET: 'a secret that only the tests ever use',
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'corsia@example.org',
      LOG_LEVEL: 'info',
      ...settings,
    },
  });
  children.push(child);
  return child;
}

async function startServer() {
  const child = run();
  const log = createInterface({ input: child.stdout });
  const logged = (pattern: RegExp) =>
    new Promise<string>((resolve, reject) => {
      log.on('close', () => reject(new Error(`Never logged ${pattern}`)));
      log.on('line', line => {
        const match = pattern.exec(JSON.parse(line).msg);
        if (match) resolve(match[0]);
      });
    });
  return { child, logged, url: await logged(/http:\S+/) };
}

beforeAll(async () => {
  database = await createEmptyDatabase();
  mailbox = await startMailbox();
  server = await startServer();
  await publishPaper(database.db);
});
afterAll(async () => {
  for (const child of children) child.kill('SIGKILL');
  await mailbox.close();
  await database.drop();
});

test('it refuses to start without its settings, and names each', async () => {
  const child = run({ TOKEN_SECRET: 'too-short', SMTP_URL: undefined });
  const [complaint, [status]] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);
  expect(status).toBe(1);
  expect(complaint).toContain('TOKEN_SECRET: must have 32 characters or more');
  expect(complaint).toContain('SMTP_URL: is not set');
  expect(complaint).not.toContain('too-short');
});

test('killed under load, it has lost no answer that it acknowledged', async () => {
  const users = await times(6, () => newCandidate(server.url));
  let total = 0;
  const sittings = await Promise.all(
    users.map(async user => {
      let sitting = newSitting();
      let acknowledged = 0;
      while (acknowledged < QUESTION_IDS.length) {
        sitting = answeredRight(sitting, acknowledged);
        const reply = await user
          .call('PUT /attempts', sitting)
          .catch(() => null);
        if (!reply) break;
        expect(reply.status).toBe(200);
        acknowledged++;
        if (++total === 90) server.child.kill('SIGKILL');
      }
      return { user, acknowledged };
    }),
  );
  expect(total).toBeGreaterThanOrEqual(90);
  expect(total).toBeLessThan(users.length * QUESTION_IDS.length);

  server = await startServer();
  for (const { user, acknowledged } of sittings) {
    const { body } = await clientWithToken(
      server.url,
      user.accessToken,
    )('GET /attempts');
    const answers = body[0]?.answers ?? [];
    expect(answers.slice(0, acknowledged)).toEqual(
      new Array(acknowledged).fill(0),
    );
  }
});

test('told to stop, it finishes the save in hand and exits cleanly', async () => {
  const user = await newCandidate(server.url);
  const slowWrite = await database.db.startTransaction().execute();
  await slowWrite.selectFrom('users').select('uid').forUpdate().execute();
  const save = user.call('PUT /attempts', newSitting());
  await someoneWaits(database.db);

  const exit = once(server.child, 'exit');
  const stopping = server.logged(/Stopping/);
  server.child.kill('SIGTERM');
  await stopping;
  await slowWrite.commit().execute();
  expect((await save).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});
