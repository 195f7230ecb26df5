import {
  dump,
  httpClient,
  IMAGE,
  newCandidate,
  newGoal,
  newSitting,
  PAPER,
  serverWithPaper,
  type User,
} from './support';

const server = serverWithPaper();
let user: User;

beforeAll(async () => {
  user = await newCandidate(server.url);
});

describe('a bad request is named, and changes nothing', () => {
  const sitting = newSitting();
  const goal = newGoal();
  const manyIds = Array.from({ length: 301 }, (_, i) => `q${i}`);

  test.each([
    ['cut-off JSON', 'PUT /attempts', '{"id":', 400, /JSON/],
    ['no body', 'PUT /attempts', undefined, 400, /^body/],
    ['a list', 'PUT /attempts', [], 400, /^body/],
    ['a prototype', 'POST /goals', '{"__proto__":{"a":1}}', 400, /JSON/],
    [
      'a sixth option',
      'PUT /attempts',
      { ...sitting, answers: sitting.answers.map(() => 5) },
      400,
      /^answers\/0/,
    ],
    [
      'too few marks',
      'PUT /attempts',
      { ...sitting, marked: [] },
      400,
      /^marked/,
    ],
    [
      '30 February',
      'PUT /attempts',
      { ...sitting, startedAt: '2026-02-30T10:00:00Z' },
      400,
      /^startedAt/,
    ],
    [
      'a huge number',
      'PUT /attempts',
      { ...sitting, elapsedSec: 1e20 },
      400,
      /^elapsedSec/,
    ],
    [
      'a huge list',
      'PUT /attempts',
      { ...sitting, answers: new Array(200_000).fill(9) },
      400,
      /^answers/,
    ],
    [
      'a huge attempt',
      'PUT /attempts',
      { ...sitting, uid: 'x'.repeat(530_000) },
      413,
      /too large/,
    ],
    [
      'a huge login',
      'POST /auth/login',
      { email: 'x'.repeat(20_000) },
      413,
      /too large/,
    ],
    [
      'a short password',
      'POST /auth/register',
      { email: 'a@example.org', password: 'corta' },
      400,
      /^password/,
    ],
    [
      'two lines of address',
      'POST /auth/reset-password',
      { email: 'a@example.org\r\nBcc: b@example.org' },
      400,
      /^email/,
    ],
    ['NUL in text', 'POST /goals', { ...goal, city: 'Ro\0ma' }, 400, /^city/],
    [
      'a target of 141',
      'POST /goals',
      { ...goal, targetScore: 141 },
      400,
      /^targetScore/,
    ],
    ['no UUID', 'DELETE /attempts/1', undefined, 400, /^id/],
    ['NUL in a path', 'DELETE /favorites/a%00', undefined, 400, /^questionId/],
    ['a broken escape', 'DELETE /favorites/%E0%A4%A', undefined, 400, /url/],
    [
      'a bare password',
      `POST /simulations/${PAPER}/password-check`,
      { passwordHash: 'aula' },
      400,
      /^passwordHash/,
    ],
    ['301 ids', `GET /questions?ids=${manyIds}`, undefined, 400, /^ids/],
    ['a word as cursor', 'GET /attempts?since=ieri', undefined, 400, /^since/],
    ['an unknown route', 'GET /answers', undefined, 404, /route/],
  ])('%s', async (_name, route, body, status, message) => {
    const before = await dump(server.db);
    const reply = await user.call(route, body);
    expect(reply.status).toBe(status);
    expect(reply.body).toEqual({
      code: expect.any(String),
      message: expect.stringMatching(message),
    });
    expect(await dump(server.db)).toEqual(before);
  });
});

test('extreme but valid values are kept', async () => {
  const goal = {
    ...newGoal(),
    city: `L'Aquila"); <b>`,
    createdAt: '0001-01-01T00:00:00.000Z',
  };
  goal.id = goal.id.toUpperCase() as typeof goal.id;
  await user.call('POST /goals', goal);
  expect((await user.call('GET /goals')).body).toMatchObject([goal]);

  const far = Number.MAX_SAFE_INTEGER;
  expect(
    (await user.call(`GET /attempts?since=${far}&limit=${far}`)).body,
  ).toEqual([]);
  const longIds = Array.from({ length: 300 }, (_, i) =>
    `${i}`.padEnd(200, 'x'),
  );
  expect((await user.call(`GET /questions?ids=${longIds}`)).body).toEqual([]);
});

test.each([
  ['gzip, deflate', 'gzip'],
  ['gzip;q=0.8', 'gzip'],
  ['gzip;q=0', null],
  ['identity', null],
])(
  'a paper asked for with "%s" is encoded as %s, and never cached',
  async (accepted, encoding) => {
    const { headers, body } = await user.call(
      `GET /simulations/${PAPER}/paper`,
      undefined,
      { 'accept-encoding': accepted },
    );
    expect(headers.get('content-encoding')).toBe(encoding);
    expect(headers.get('cache-control')).toBe('no-store');
    expect(body.questions[0].images).toEqual([`${server.url}/images/${IMAGE}`]);
  },
);

test('an image is cached for good, and a missing one not at all', async () => {
  const call = httpClient(server.url);
  const hash = 'b'.repeat(64);
  const missing = await call(`GET /images/${hash}`);
  expect(missing.status).toBe(404);
  expect(missing.headers.get('cache-control')).toBe('no-store');

  await server.db
    .insertInto('images')
    .values({ hash, content_type: 'image/png', bytes: Buffer.from('ecg') })
    .execute();
  const { body, headers } = await call(`GET /images/${hash}`);
  expect(body).toBe('ecg');
  expect(headers.get('content-type')).toBe('image/png');
  expect(headers.get('cache-control')).toContain('immutable');
});
