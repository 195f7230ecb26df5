import { sweepLapsed } from '../../server/accounts/sweep';
import { TRIES_PER_NETWORK_MINUTE } from '../../server/routes/auth';
import { MINUTE } from '../support/time';
import {
  dump,
  newAddress,
  newUser,
  PAPER,
  PASSWORD,
  serverWithPaper,
  statusCounts,
  times,
  userForEachTest,
} from './support';

const server = serverWithPaper();
const user = userForEachTest(server, newUser);

const logIn = (email: string, password: string) =>
  user.call('POST /auth/login', { email, password });

test('of parallel sign-ins ten are judged, whether or not the address is known', async () => {
  for (const email of [user.email, newAddress()]) {
    const replies = await times(14, () => logIn(email, 'wrong'));
    expect(statusCounts(replies)).toEqual({ 401: 10, 429: 4 });
  }
  const refused = await logIn(user.email, PASSWORD);
  expect(refused.headers.get('retry-after')).toBe('900');
  expect((await user.call('DELETE /me', { password: PASSWORD })).status).toBe(
    429,
  );

  server.clock.advance(15 * MINUTE);
  expect((await logIn(user.email, PASSWORD)).status).toBe(200);
});

test('a reset lets the owner in while someone else keeps the account waiting', async () => {
  const { email } = user;
  await times(11, () => logIn(email, 'wrong'));
  await user.call('POST /auth/reset-password', { email });
  await user.call('POST /auth/reset-password/confirm', {
    email,
    code: server.lastCode(email),
    password: 'perché no'.normalize('NFD'),
  });
  expect((await logIn(email, 'perché no'.normalize('NFC'))).status).toBe(200);
});

test('parallel requests get one code, which works once', async () => {
  const { email } = user;
  const mailed = server.mails.length;
  await times(5, () => user.call('POST /auth/reset-password', { email }));
  expect(server.mails).toHaveLength(mailed + 1);

  const reset = { email, code: server.lastCode(email), password: PASSWORD };
  const replies = await times(4, () =>
    user.call('POST /auth/reset-password/confirm', reset),
  );
  expect(statusCounts(replies)).toEqual({ 200: 1, 400: 3 });
});

test('five parallel wrong codes all count', async () => {
  const code = server.lastCode(user.email);
  const wrong = code === '000000' ? '000001' : '000000';
  await times(5, () => user.call('POST /auth/verify-email', { code: wrong }));
  expect((await user.call('POST /auth/verify-email', { code })).status).toBe(
    400,
  );
});

test('an account gets twenty reset codes a day', async () => {
  const mailed = server.mails.length;
  for (let i = 0; i < 22; i++) {
    await user.call('POST /auth/reset-password', { email: user.email });
    server.clock.advance(MINUTE);
  }
  expect(server.mails).toHaveLength(mailed + 20);
});

test('of parallel paper passwords five are judged', async () => {
  const replies = await times(9, () =>
    user.call(`POST /simulations/${PAPER}/password-check`, {
      passwordHash: '0'.repeat(64),
    }),
  );
  expect(statusCounts(replies)).toEqual({ 200: 5, 429: 4 });
});

test('a refresh that arrives after its own retry leaves the retry’s token good', async () => {
  const refresh = (refreshToken: string) =>
    user.call('POST /auth/refresh', { refreshToken });
  const retry = await refresh(user.refreshToken);
  await refresh(user.refreshToken);
  expect((await refresh(retry.body.refreshToken)).status).toBe(200);
  expect((await refresh(user.refreshToken)).status).toBe(401);
});

test('each network behind the proxy has its own limit, and only the proxy is believed', async () => {
  const from = async (forwardedFor: string, remoteAddress = '127.0.0.1') => {
    const reply = await server.app.inject({
      method: 'POST',
      url: '/auth/login',
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
    });
    return { status: reply.statusCode, code: reply.json().code };
  };
  const hall = '192.0.2.1';
  const replies = await times(TRIES_PER_NETWORK_MINUTE, () => from(hall));
  expect(statusCounts(replies)).toEqual({ 400: TRIES_PER_NETWORK_MINUTE });

  expect(await from(hall)).toEqual({ status: 429, code: 'too_many_tries' });
  expect((await from('192.0.2.2')).status).toBe(400);
  expect((await from(`192.0.2.2, ${hall}`)).status).toBe(429);
  expect((await from('192.0.2.2', hall)).status).toBe(429);
});

test('the sweep removes lapsed counts and keeps live sessions', async () => {
  await logIn(user.email, 'wrong');
  await sweepLapsed(server.db, server.clock.now() + 24 * 60 * MINUTE);
  expect((await dump(server.db)).join('\n')).not.toContain('try_counts');
  expect((await user.call('GET /profile')).status).toBe(200);
});

test('a deleted account’s tokens are swept once they would have lapsed', async () => {
  const { call, refreshToken } = await newUser(server.url);
  await call('DELETE /me', { password: PASSWORD });
  const refusalAfterDays = async (days: number) => {
    await sweepLapsed(server.db, server.clock.now() + days * 24 * 60 * MINUTE);
    return (await call('POST /auth/refresh', { refreshToken })).body.code;
  };
  expect(await refusalAfterDays(729)).toBe('account_deleted');
  expect(await refusalAfterDays(730)).toBe('signed_out');
});
