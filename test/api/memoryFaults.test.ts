import { content } from '../contract/support/content';
import { outcome } from '../contract/support/outcome';
import { MemoryBackend, Network } from '../memoryApi';
import { spiedTokens } from '../support/spiedTokens';

const clock = {
  now: () => Date.now(),
  schedule(task: () => void, delayMs: number) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
const star = { questionId: 'free-1', addedAt: '2026-03-01T08:00:00.000Z' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A phone on a network of its own, and a look at its stars that no fault touches. */
async function signedIn() {
  const backend = new MemoryBackend({ clock, content });
  const signIn = await backend
    .connect({ tokens: null, onReachability() {} })
    .register({ email: 'anna@example.org', password: 'turno di notte' });
  const tokens = spiedTokens(signIn);
  const binding = { tokens, onReachability: jest.fn() };
  const network = new Network(clock);
  const api = backend.connectOver(network)(binding);
  const stars = backend.connect({ tokens, onReachability() {} }).listFavorites;
  return { backend, network, binding, api, stars };
}

test.each([
  'not_entitled',
  'too_many_tries',
  'server_error',
  'unavailable',
] as const)('chosen calls can be refused as %s', async refuse => {
  const { api, network } = await signedIn();
  network.inject({ on: 'putFavorite', times: 1, refuse });

  expect(await api.listFavorites()).toEqual([]);
  expect(await outcome(api.putFavorite(star))).toBe(refuse);
  await api.putFavorite(star);
  expect(network.writeQueue).toEqual([
    { name: 'putFavorite', args: [star], outcome: refuse },
    { name: 'putFavorite', args: [star], outcome: 'done' },
  ]);
});

test('a delayed write waits in the queue until the clock moves', async () => {
  const { api, network, stars } = await signedIn();
  network.inject({ delayMs: 5_000 });
  const saving = api.putFavorite(star);
  await jest.advanceTimersByTimeAsync(4_999);
  expect(network.writeQueue).toMatchObject([{ outcome: 'pending' }]);

  await jest.advanceTimersByTimeAsync(1);
  await saving;
  expect(await stars()).toHaveLength(1);
});

test('offline loses the request, and a lost reply only the reply', async () => {
  const { api, network, binding, stars } = await signedIn();
  network.offline = true;
  expect(await outcome(api.putFavorite(star))).toBe('unreachable');
  expect(await stars()).toEqual([]);

  network.heal();
  const lift = network.inject({ loseReply: true });
  expect(await outcome(api.putFavorite(star))).toBe('unreachable');
  lift();
  expect(await api.listFavorites()).toHaveLength(1);
  expect(binding.onReachability.mock.calls.flat()).toEqual([
    'nobody',
    'nobody',
    'server',
  ]);
});

test('a copy of a request can arrive late', async () => {
  const { api, network, stars } = await signedIn();
  network.inject({ times: 1, repeatAfterMs: 1_000 });
  await api.putFavorite(star);
  await api.deleteFavorite(star.questionId);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await stars()).toHaveLength(1);
});

test('an expired access token is refreshed, and an expired session signs out', async () => {
  const { api, backend, network, binding } = await signedIn();
  backend.expireAccessTokens();
  await api.getProfile();
  expect(network.calls.map(({ name }) => name)).toEqual([
    'getProfile',
    'refresh',
    'getProfile',
  ]);

  backend.expireSessions();
  expect(await outcome(api.getProfile())).toBe('signed_out');
  expect(binding.tokens.expire).toHaveBeenCalledTimes(1);
});

test('a snapshot keeps sign-ins, records and content revisions', async () => {
  const { api, backend, binding } = await signedIn();
  await api.putFavorite(star);
  const snapshot = backend.snapshot();
  const restored = new MemoryBackend({ clock, content, snapshot }).connect(
    binding,
  );

  expect(await restored.listFavorites()).toMatchObject([star]);
  expect(await restored.listIndexChanges(0)).toEqual(
    await api.listIndexChanges(0),
  );
});
