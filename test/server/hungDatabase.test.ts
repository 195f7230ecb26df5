import { once } from 'node:events';
import { openDatabase, type Database } from '../../server/db/database';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';
import {
  newCandidate,
  newSitting,
  publishPaper,
  someoneWaits,
} from './support';

// Too long for PostgreSQL's own timeout to play a part.
const TIME_LIMIT_MS = 3_600_000;

let database: TestDatabase;
let limited: Database;
let server: TestServer;

beforeAll(async () => {
  database = await createTestDatabase();
  limited = openDatabase(database.url, TIME_LIMIT_MS);
  server = await startTestServer({ db: limited });
  await publishPaper(database.db);
});
afterAll(async () => {
  await server.stop();
  await limited.destroy();
  await database.drop();
});

test('a save that the database never answers is refused, and its connection is not used again', async () => {
  const user = await newCandidate(server.url);
  const sitting = newSitting();
  const hang = await database.db.startTransaction().execute();
  await hang.selectFrom('users').select('uid').forUpdate().execute();

  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const save = server.app.inject({
    method: 'PUT',
    url: '/attempts',
    headers: { authorization: `Bearer ${user.accessToken}` },
    body: sitting,
  });
  await someoneWaits(database.db);
  const removed = once(limited.pool, 'remove');
  jest.advanceTimersByTime(TIME_LIMIT_MS);
  jest.useRealTimers();
  expect(await save).toMatchObject({
    statusCode: 503,
    headers: { 'retry-after': '5' },
  });
  await removed;

  await hang.commit().execute();
  expect((await user.call('PUT /attempts', sitting)).status).toBe(200);
  expect(
    await database.db.selectFrom('attempts').select('revision').execute(),
  ).toEqual([{ revision: 1 }]);
});
