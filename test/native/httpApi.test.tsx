import { emit } from './fakes/emit';

// axios looks for XMLHttpRequest as it loads, and the presets install none.
global.XMLHttpRequest =
  require('react-native/Libraries/Network/XMLHttpRequest').default;
const { Networking } = require('react-native');
const { connectHttpApi } = require('../../src/services/api/httpApi');

const api = connectHttpApi('https://corsia.test/api')({
  tokens: { current: () => ({ accessToken: 'token' }) },
  onReachability() {},
});

/** Answers as the phone's network stack would. With no reply, the request times out. */
function answerWith(reply?: {
  status: number;
  headers?: object;
  body: object;
}) {
  const requests = [];
  Networking.sendRequest = async (...args) => {
    const [method, , url, headers, body, , , timeout, giveId] = args;
    const id = requests.push({ method, url, headers, body, timeout });
    giveId(id);
    await Promise.resolve();
    if (reply) {
      emit('didReceiveNetworkResponse', [id, reply.status, reply.headers, url]);
      emit('didReceiveNetworkData', [id, JSON.stringify(reply.body)]);
    }
    emit('didCompleteNetworkResponse', reply ? [id] : [id, 'timeout', true]);
  };
  return requests;
}

test('a request reaches the network with its token, body and time limit', async () => {
  const requests = answerWith({ status: 200, body: { ok: true } });
  await api.eraseAccount('perché');
  expect(requests).toMatchObject([
    {
      method: 'DELETE',
      url: 'https://corsia.test/api/me',
      headers: {
        authorization: 'Bearer token',
        'content-type': 'application/json',
      },
      body: '{"password":"perché"}',
      timeout: 10_000,
    },
  ]);
});

test('a refusal keeps its code and its wait', async () => {
  answerWith({
    status: 429,
    headers: { 'Retry-After': '42' },
    body: { code: 'too_many_tries', message: 'Wait' },
  });
  await expect(api.checkPassword('breve', 'hash')).rejects.toMatchObject({
    code: 'too_many_tries',
    retryAfterSec: 42,
  });
});

test('a timeout is an unreachable server', async () => {
  const requests = answerWith();
  await expect(api.listAttemptChanges(7, 50)).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(requests[0].url).toMatch(/\/attempts\?since=7&limit=50$/);
});
