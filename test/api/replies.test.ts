import { Refusal } from '../../core/refusal';
import {
  connectTo,
  hang,
  json,
  portalPage,
  refused,
  type Scripted,
} from './loopback';

test('a refusal keeps its code, message and Retry-After', async () => {
  const { api, onReachability } = await connectTo(() =>
    refused('too_many_tries', { 'retry-after': '42' }),
  );
  const refusal = await api.checkPassword('s1', 'hash').catch(error => error);

  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal).toMatchObject({
    code: 'too_many_tries',
    message: 'Refused: too_many_tries',
    retryAfterSec: 42,
  });
  expect(onReachability.mock.calls).toEqual([['server']]);
});

const FROM_NOBODY: [string, Scripted][] = [
  ...[200, 204, 302, 400, 401, 403, 409, 429, 511].map(
    (status): [string, Scripted] => [
      `a portal's ${status}`,
      portalPage(status),
    ],
  ),
  ["a gateway's JSON", json({ status: 'login required' })],
  ["a gateway's list", json([{ id: 'guest' }])],
  ["a gateway's JSON 401", json({ code: 'AUTH', message: 'No' }, 401)],
  [
    'our code under another status',
    json({ code: 'deleted', message: '' }, 404),
  ],
  ['half a reply', { status: 200, body: '[{"id":"q1","subj' }],
  ['a dropped connection', 'hang up'],
];

test.each([
  ...FROM_NOBODY.map(([name, reply]) => ({ name, reply, reached: 'nobody' })),
  ...[500, 502, 503].map(status => ({
    name: `a proxy's ${status}`,
    reply: portalPage(status),
    reached: 'gateway',
  })),
])(
  '$name is an outage for every call, with $reached reached',
  async ({ reply, reached }) => {
    const { api, seen, tokens, onReachability } = await connectTo(() => reply);
    const calls = Object.entries(api);

    for (const [name, call] of calls) {
      const outcome = await call('x').catch((refusal: Refusal) => refusal);
      expect([name, outcome?.code, outcome?.retryAfterSec]).toEqual([
        name,
        'unreachable',
        undefined,
      ]);
    }
    expect(seen).toHaveLength(calls.length);
    expect(onReachability.mock.calls).toEqual(calls.map(() => [reached]));
    expect(tokens.expire).not.toHaveBeenCalled();
  },
);

test.each([
  ['getProfile', 10_000],
  ['getPaper', 45_000],
] as const)('%s gives up on a hanging server after %d ms', async (call, ms) => {
  const silence = hang();
  const { api, onReachability } = await connectTo(silence.reply);
  const failure = api[call]('s1').catch(error => error);

  await silence.pass(ms - 1);
  expect(onReachability).not.toHaveBeenCalled();
  await silence.pass(1);
  expect(await failure).toMatchObject({ code: 'unreachable' });
  expect(onReachability.mock.calls).toEqual([['nobody']]);
});
