import { mkdtempSync, rmdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { Client } from 'pg';
import { endSimulation } from '../../core/sitting/answerSheet';
import { openDatabase } from '../../server/db/database';
import { MAX_WAITING } from '../../server/http/waitingRoom';
import { administer } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';
import {
  answeredRight,
  httpClient,
  IMAGE,
  newSitting,
  serverWithPaper,
  someoneWaits,
  times,
  userForEachTest,
  type User,
} from './support';

const server = serverWithPaper();
const user = userForEachTest(server);

const submitted = () => endSimulation(answeredRight(newSitting(), 0), 5_000);

function expectUnavailable(reply: Awaited<ReturnType<User['call']>>) {
  expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
}

test('a submit whose commit fails is not acknowledged, and its repeat counts once', async () => {
  await server.db.pool.query(`
    create function fail() returns trigger language plpgsql
      as 'begin raise disk_full; end';
    create constraint trigger fail after insert on attempts
      initially deferred for each row execute function fail()`);
  const attempt = submitted();
  const failed = await user.call('PUT /attempts', attempt);
  await server.db.pool.query('drop function fail cascade');
  expectUnavailable(failed);
  expect((await user.call('GET /attempts')).body).toEqual([]);

  await user.call('PUT /attempts', attempt);
  expect((await user.call('GET /attempts')).body).toMatchObject([
    { score: 1, revision: 1 },
  ]);
  expect((await user.call('GET /question-stats')).body).toMatchObject(
    attempt.questionIds.map(() => ({ seen: 1 })),
  );
});

test('the server outlives the loss of every connection, one of them in mid-submit', async () => {
  const { name, url } = server.database;
  const slowWrite = new Client(url).on('error', () => {});
  await slowWrite.connect();
  await slowWrite.query('begin; select from users for update');
  const attempt = submitted();
  const submit = user.call('PUT /attempts', attempt);
  await someoneWaits(server.db);

  await administer(`alter database ${name} allow_connections false`);
  // The waiting submit goes first, or it would go through as the lock fell.
  await administer(`
    select pg_terminate_backend(pid, 5000) from (
      select pid from pg_stat_activity
      where datname = '${name}' and backend_type = 'client backend'
      order by wait_event_type is distinct from 'Lock'
    ) connections`);
  expectUnavailable(await submit);
  expectUnavailable(await user.call('GET /health'));
  expectUnavailable(
    await user.call('POST /auth/refresh', { refreshToken: user.refreshToken }),
  );

  await administer(`alter database ${name} allow_connections true`);
  expect((await user.call('PUT /attempts', attempt)).body.score).toBe(1);
});

test('while PostgreSQL is stopped, the server says to come back', async () => {
  const noSocket = mkdtempSync(`${tmpdir()}/corsia-`);
  const db = openDatabase(`postgresql://corsia@/corsia?host=${noSocket}`);
  const cutOff = await startTestServer({ db });
  const reply = await httpClient(cutOff.url)('GET /health');
  await cutOff.stop();
  rmdirSync(noSocket);
  expectUnavailable(reply);
});

test('past capacity a request is turned away at once, while images and those before it are served', async () => {
  // No wait runs out, however slow the machine.
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  const getImage = () => user.call(`GET /images/${IMAGE}`);
  await getImage();
  const { pool } = server.db;
  const busy = await times(pool.options.max, () => pool.connect());
  const queries = times(pool.options.max, () => pool.query('select'));
  const queue = times(MAX_WAITING, () => server.app.inject('/health'));
  const reply = await user.call('PUT /attempts', submitted());
  const image = await getImage();
  const stillQueued = pool.waitingCount;
  for (const connection of busy) connection.release();
  await Promise.all([queries, queue]);
  clock.mockRestore();

  expectUnavailable(reply);
  expect(image.body).toBe('pixels');
  expect(stillQueued).toBe(pool.options.max);
  expect(new Set((await queue).map(each => each.statusCode))).toEqual(
    new Set([200]),
  );
  expect((await user.call('GET /health')).status).toBe(200);
});
