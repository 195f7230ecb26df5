import { readFileSync } from 'node:fs';
import { endSimulation } from '../../core/sitting/answerSheet';
import { migrate } from '../../server/db/migrate';
import { startTestServer, type TestServer } from '../support/testServer';
import {
  answeredRight,
  clientWithToken,
  httpClient,
  IMAGE,
  PAPER,
  PASSWORD,
} from './support';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a database of release 1.0 opens with all its work, and its exam carries on', async () => {
  await server.db.pool.query(
    'drop schema public cascade; create schema public',
  );
  await server.db.pool.query(
    readFileSync(`${__dirname}/releases/1.0.sql`, 'utf8'),
  );
  await migrate(server.db);

  const { body } = await httpClient(server.url)('POST /auth/login', {
    email: 'anna@example.org',
    password: PASSWORD,
  });
  const call = clientWithToken(server.url, body.accessToken);
  const get = async (path: string) => (await call(`GET ${path}`)).body;
  expect(body.profile.enrolled).toBe(true);
  expect(await get('/goals')).toMatchObject([{ city: 'Padova' }]);
  expect(await get('/favorites')).toMatchObject([{ questionId: 'q1' }]);
  expect(await get(`/images/${IMAGE}`)).toBe('pixels');
  expect((await get(`/simulations/${PAPER}/paper`)).questions).toHaveLength(3);

  const attempts = await get('/attempts?since=0');
  expect(attempts).toMatchObject([
    { state: 'submitted', answers: [0, 3, null], score: 0.75 },
    { kind: 'practice', answers: [null, null, 0] },
    { state: 'in_progress', answers: [0, null, null] },
    { deleted: true },
  ]);
  const ended = endSimulation(answeredRight(attempts[2], 1), 60_000);
  expect((await call('PUT /attempts', ended)).body).toMatchObject({
    score: 2,
    revision: 5,
  });
});
