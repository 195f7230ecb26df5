import { endSimulation } from '../../core/sitting/answerSheet';
import { startTestServer, type TestServer } from '../support/testServer';
import {
  answeredRight,
  clientWithToken,
  newCandidate,
  newSitting,
  PASSWORD,
  publishPaper,
  regrade,
  type User,
} from './support';

let server: TestServer;
let other: TestServer;
let user: User;
let elsewhere: User['call'];
let sitting: ReturnType<typeof newSitting>;

const save = (attempt: unknown) => user.call('PUT /attempts', attempt);

beforeAll(async () => {
  server = await startTestServer();
  other = await startTestServer({ db: server.db });
  await publishPaper(server.db);
});
beforeEach(async () => {
  user = await newCandidate(server.url);
  elsewhere = clientWithToken(other.url, user.accessToken);
  sitting = answeredRight(newSitting(), 0);
  await save(sitting);
});
afterAll(async () => {
  await other.stop();
  await server.stop();
});

test('a save that follows another through one process is a single statement', async () => {
  const onAcquire = jest.fn();
  server.db.pool.on('acquire', onAcquire);
  const { body } = await save(answeredRight(sitting, 1));
  server.db.pool.off('acquire', onAcquire);

  expect(onAcquire).toHaveBeenCalledTimes(1);
  expect((await elsewhere('GET /attempts')).body).toEqual([body]);
});

test('an answer saved through the other process is kept', async () => {
  await elsewhere('PUT /attempts', answeredRight(sitting, 1));
  const { body } = await save(answeredRight(sitting, 2));
  expect(body.answers.slice(0, 4)).toEqual([0, 0, 0, null]);
});

test('a repeated save hears of a submit through the other process', async () => {
  await elsewhere('PUT /attempts', endSimulation(sitting, 60_000));
  expect((await save(sitting)).body.state).toBe('submitted');
});

test('a key corrected between two saves counts at the submit', async () => {
  await server.db.transaction().execute(trx => regrade(trx, 'q39', 1));
  const carriedOn = answeredRight(sitting, 39);
  await save(carriedOn);
  expect((await save(endSimulation(carriedOn, 60_000))).body.score).toBe(0.75);
});

describe.each([
  ['a new answer', () => answeredRight(sitting, 1)],
  ['a repeat', () => sitting],
  [
    'another sitting under its id',
    () => ({ ...newSitting(null), id: sitting.id }),
  ],
])('%s is refused at once', (_, upload) => {
  test.each([
    ['POST /auth/logout', 'signed_out'],
    ['DELETE /me', 'signed_out'],
    ['DELETE /me/data', 'deleted'],
    ['DELETE /attempts/:id', 'deleted'],
  ])('after %s through the other process', async (route, code) => {
    await elsewhere(route.replace(':id', sitting.id), {
      refreshToken: user.refreshToken,
      password: PASSWORD,
    });
    expect((await save(upload())).body.code).toBe(code);
  });
});
