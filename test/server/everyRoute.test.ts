import { readFileSync } from 'node:fs';
import { endSimulation } from '../../core/sitting/answerSheet';
import { startTestServer, type TestServer } from '../support/testServer';
import {
  answeredRight,
  clientWithToken,
  dump,
  httpClient,
  IMAGE,
  newAddress,
  newCandidate,
  newGoal,
  newSitting,
  newUser,
  PAPER,
  PAPER_HASH,
  PASSWORD,
  publishPaper,
  type User,
} from './support';

let server: TestServer;
let owner: User;
let ownersCodes: { confirm: string; reset: string };
let ownersRows: string[];
const attempt = endSimulation(answeredRight(newSitting(), 0), 5_000);
const goal = newGoal();
const star = { questionId: 'q0', addedAt: goal.createdAt };

interface Probe {
  /** Needs no access token. */
  open?: true;
  /** What fills the path's parameter: the owner's record, where there is one. */
  id?: string;
  query?: string;
  body?(stranger: User): unknown;
  /** What another signed-in user gets. */
  status: number;
}

const ROUTES: Record<string, Probe> = {
  'GET /health': { open: true, status: 200 },
  'GET /images/{hash}': { open: true, id: IMAGE, status: 200 },
  'POST /auth/register': {
    open: true,
    body: () => ({ email: owner.email, password: 'another one' }),
    status: 409,
  },
  'POST /auth/login': {
    open: true,
    body: () => ({ email: owner.email, password: 'a guess' }),
    status: 401,
  },
  'POST /auth/refresh': {
    open: true,
    body: ({ refreshToken }) => ({ refreshToken }),
    status: 200,
  },
  'POST /auth/logout': {
    open: true,
    body: ({ refreshToken }) => ({ refreshToken }),
    status: 200,
  },
  'POST /auth/reset-password': {
    open: true,
    body: () => ({ email: newAddress() }),
    status: 200,
  },
  'POST /auth/reset-password/confirm': {
    open: true,
    body: ({ email }) => ({
      email,
      code: ownersCodes.reset,
      password: PASSWORD,
    }),
    status: 400,
  },
  'POST /auth/verify-email': {
    body: () => ({ code: ownersCodes.confirm }),
    status: 400,
  },
  'POST /auth/verify-email/resend': { status: 429 },
  'GET /profile': { status: 200 },
  'PATCH /profile': {
    body: () => ({ uid: owner.uid, language: 'en' }),
    status: 200,
  },
  'DELETE /me/data': { status: 200 },
  'DELETE /me': {
    body: () => ({ email: owner.email, password: PASSWORD }),
    status: 200,
  },
  'GET /subjects': { status: 200 },
  'GET /simulations': { status: 200 },
  'POST /simulations/{id}/password-check': {
    id: PAPER,
    body: () => ({ passwordHash: PAPER_HASH }),
    status: 200,
  },
  'GET /simulations/{id}/paper': { id: PAPER, status: 403 },
  'GET /questions': { query: '?ids=q0', status: 200 },
  'GET /questions/index': { status: 200 },
  'PUT /attempts': {
    body: () => ({ ...newSitting(null), id: attempt.id, uid: owner.uid }),
    status: 200,
  },
  'GET /attempts': { status: 200 },
  'DELETE /attempts/{id}': { id: attempt.id, status: 200 },
  'GET /question-stats': { status: 200 },
  'GET /favorites': { status: 200 },
  'PUT /favorites': {
    body: () => ({ ...star, questionId: 'q1', uid: owner.uid }),
    status: 200,
  },
  'DELETE /favorites/{questionId}': { id: 'q0', status: 200 },
  'GET /goals': { status: 200 },
  'POST /goals': {
    body: () => ({ ...goal, uid: owner.uid, city: 'Bari' }),
    status: 200,
  },
  'PATCH /goals/{id}': {
    id: goal.id,
    body: () => ({ city: 'Bari' }),
    status: 404,
  },
  'DELETE /goals/{id}': { id: goal.id, status: 200 },
};

const rowsOfOwner = async () =>
  (await dump(server.db)).filter(row => row.includes(owner.uid));

beforeAll(async () => {
  server = await startTestServer();
  await publishPaper(server.db);
  owner = await newCandidate(server.url);
  const confirm = server.lastCode(owner.email);
  await owner.call('POST /auth/reset-password', { email: owner.email });
  ownersCodes = { confirm, reset: server.lastCode(owner.email) };
  expect((await owner.call('PUT /attempts', attempt)).status).toBe(200);
  expect((await owner.call('POST /goals', goal)).status).toBe(200);
  expect((await owner.call('PUT /favorites', star)).status).toBe(200);
  ownersRows = await rowsOfOwner();
});
afterAll(() => server.stop());

test('the table holds every route, and the reference says which are open', () => {
  const served = Object.entries(server.app.swagger().paths ?? {}).flatMap(
    ([path, methods]) =>
      Object.entries<{ security?: unknown[] }>(methods).map(
        ([method, { security }]) => [
          `${method.toUpperCase()} ${path}`,
          security?.length === 0,
        ],
      ),
  );
  const listed = Object.entries(ROUTES).map(([route, { open = false }]) => [
    route,
    open,
  ]);
  expect(served.sort()).toEqual(listed.sort());
});

test('docs/openapi.json is current (npm run openapi)', () => {
  expect(JSON.parse(readFileSync('docs/openapi.json', 'utf8'))).toEqual(
    server.app.swagger(),
  );
});

test.each(Object.entries(ROUTES))(
  '%s gives a stranger nothing of the owner’s',
  async (pattern, probe) => {
    const route =
      pattern.replace(/{\w+}/, probe.id ?? '') + (probe.query ?? '');
    const stranger = await newUser(server.url);
    const body = probe.body?.(stranger);
    const [header, claims] = owner.accessToken.split('.');
    const [, , signature] = stranger.accessToken.split('.');

    for (const call of [
      httpClient(server.url),
      clientWithToken(server.url, `${header}.${claims}.${signature}`),
    ]) {
      expect(await call(route, body)).toMatchObject(
        probe.open
          ? { status: probe.status }
          : { status: 401, body: { code: 'signed_out' } },
      );
    }
    const reply = await stranger.call(route, body);
    expect(reply.status).toBe(probe.status);
    expect(JSON.stringify(reply.body)).not.toContain(owner.uid);
    expect(await rowsOfOwner()).toEqual(ownersRows);
  },
);
