import { sweepLapsed } from '../../server/accounts/sweep';
import { startTestServer, type TestServer } from '../support/testServer';
import { MINUTE } from '../support/time';
import { dump, httpClient, newUser, PASSWORD } from './support';

const YEAR = 365 * 24 * 60 * MINUTE;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const post = async (path: string, body: object) =>
  (await httpClient(server.url)(`POST /auth/${path}`, body)).body;
const refresh = (refreshToken: string) => post('refresh', { refreshToken });

test('a deleted account is told to its phones for two years, and then leaves no row', async () => {
  const before = await dump(server.db);
  const { email, call } = await newUser(server.url);
  const tablet = await post('login', { email, password: PASSWORD });
  // The tablet may hold either, as the reply can be lost.
  const renewed = await refresh(tablet.refreshToken);
  await call('DELETE /me', { password: PASSWORD });

  await sweepLapsed(server.db, server.clock.now() + 2 * YEAR - 1);
  for (const { refreshToken } of [tablet, renewed]) {
    expect((await refresh(refreshToken)).code).toBe('account_deleted');
  }
  await sweepLapsed(server.db, server.clock.now() + 2 * YEAR);
  expect(await dump(server.db)).toEqual(before);
});

test('a revoked or unknown token is never taken for a deletion', async () => {
  const leaver = await newUser(server.url);
  const { email, refreshToken, call } = await newUser(server.url);
  await leaver.call('DELETE /me', { password: PASSWORD });
  await call('DELETE /me', { password: 'not the password' });
  await post('reset-password', { email });
  await post('reset-password/confirm', {
    email,
    code: server.lastCode(email),
    password: PASSWORD,
  });

  for (const token of [refreshToken, 'issued after the backup was taken']) {
    expect((await refresh(token)).code).toBe('signed_out');
  }
});
