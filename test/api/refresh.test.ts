import {
  connectTo,
  hang,
  json,
  latch,
  portalPage,
  refused,
  type Scripted,
  type Seen,
} from './loopback';

const renewed = json({ accessToken: 'a2', refreshToken: 'r2' });
const isRefresh = (request: Seen) => request.url === '/auth/refresh';

/** A server on which only the second access token is alive. */
const expiredThen =
  (refresh: () => Scripted | Promise<Scripted>) => (request: Seen) => {
    if (isRefresh(request)) return refresh();
    return request.token === 'a2' ? json({ ok: true }) : refused('signed_out');
  };

test('five requests that meet an expired token share one refresh', async () => {
  const { api, seen, tokens } = await connectTo(expiredThen(() => renewed));
  await Promise.all([...'abcde'].map(id => api.deleteFavorite(id)));

  expect(seen.filter(isRefresh)).toEqual([
    { url: '/auth/refresh', body: '{"refreshToken":"r1"}' },
  ]);
  expect(seen.filter(request => request.token === 'a2')).toHaveLength(5);
  expect(tokens.current().refreshToken).toBe('r2');
});

test('the retry carries the same body', async () => {
  const { api, seen } = await connectTo(expiredThen(() => renewed));
  const favorite = { questionId: 'q1', addedAt: '2026-03-01T08:00:00.000Z' };
  await api.putFavorite(favorite);

  expect(seen[2]).toEqual({
    url: '/favorites',
    token: 'a2',
    body: JSON.stringify(favorite),
  });
});

test('a late 401 for a token already replaced only retries', async () => {
  const late = latch();
  const { api, seen } = await connectTo(async request => {
    if (request.url === '/favorites/slow') await late.opened;
    return expiredThen(() => renewed)(request);
  });
  const slow = api.deleteFavorite('slow');
  await api.deleteFavorite('quick');
  late.open();
  await slow;

  expect(seen.filter(isRefresh)).toHaveLength(1);
});

test('a 401 for the new token neither loops nor signs out', async () => {
  const { api, seen, tokens } = await connectTo(request =>
    isRefresh(request) ? renewed : refused('signed_out'),
  );

  await expect(api.getProfile()).rejects.toMatchObject({ code: 'unavailable' });
  expect(seen).toHaveLength(3);
  expect(tokens.expire).not.toHaveBeenCalled();
});

test.each(['invalid_request', 'signed_out', 'account_deleted'] as const)(
  'a refresh refused as %s signs out',
  async code => {
    const { api, tokens } = await connectTo(expiredThen(() => refused(code)));

    await expect(api.deleteFavorite('q1')).rejects.toMatchObject({
      code: 'signed_out',
    });
    expect(tokens.expire.mock.calls).toEqual([[code]]);
  },
);

test.each<[string, Scripted, object]>([
  ['a 500', refused('server_error'), { code: 'server_error' }],
  ['a 503', refused('unavailable'), { code: 'unavailable' }],
  [
    'a 429',
    refused('too_many_tries', { 'retry-after': '7' }),
    { code: 'unavailable', retryAfterSec: 7 },
  ],
  ["a portal's 200", portalPage(200), { code: 'unreachable' }],
  ["a portal's 400", portalPage(400), { code: 'unreachable' }],
  ["a portal's 401", portalPage(401), { code: 'unreachable' }],
  ['a lost reply', 'hang up', { code: 'unreachable' }],
])(
  'after %s to the refresh, the next call renews',
  async (_, failure, outage) => {
    const replies = [failure, renewed];
    const { api, seen, tokens } = await connectTo(
      expiredThen(() => replies.shift()!),
    );

    await expect(api.deleteFavorite('q1')).rejects.toMatchObject(outage);
    await api.deleteFavorite('q1');
    expect(seen.filter(isRefresh)[1].body).toBe('{"refreshToken":"r1"}');
    expect(tokens.expire).not.toHaveBeenCalled();
  },
);

test('a refresh that times out does not sign out', async () => {
  const silence = hang();
  const { api, tokens, onReachability } = await connectTo(
    expiredThen(silence.reply),
  );
  const failure = api.getProfile().catch(error => error);
  await silence.pass(10_000);

  expect(await failure).toMatchObject({ code: 'unreachable' });
  expect(onReachability).toHaveBeenLastCalledWith('nobody');
  expect(tokens.expire).not.toHaveBeenCalled();
});

test('a pair that cannot be stored is an outage', async () => {
  const { api, tokens } = await connectTo(expiredThen(() => renewed));
  tokens.replace.mockRejectedValueOnce(new Error('The keychain is locked'));

  await expect(api.deleteFavorite('q1')).rejects.toMatchObject({
    code: 'unavailable',
  });
  await api.deleteFavorite('q1');
  expect(tokens.expire).not.toHaveBeenCalled();
});

test('wrong credentials send no token and start no refresh', async () => {
  const { api, seen } = await connectTo(() => refused('wrong_credentials'));

  await expect(
    api.login({ email: 'anna@example.org', password: 'x' }),
  ).rejects.toMatchObject({ code: 'wrong_credentials' });
  expect(seen.map(request => request.token)).toEqual([undefined]);
});
