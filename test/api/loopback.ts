import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { REFUSAL_STATUS, type RefusalCode } from '../../core/refusal';
import { connectHttpApi } from '../../src/services/api/httpApi';
import { spiedTokens } from '../support/spiedTokens';

export interface Seen {
  url: string;
  token: string | undefined;
  body: string;
}
export type Scripted =
  | { status: number; body: string; headers?: Record<string, string> }
  | 'hang up';

export const json = (body: unknown, status = 200, headers = {}) => ({
  status,
  body: JSON.stringify(body),
  headers: { 'content-type': 'application/json', ...headers },
});
export const refused = (code: RefusalCode, headers = {}) =>
  json({ code, message: `Refused: ${code}` }, REFUSAL_STATUS[code], headers);
export const portalPage = (status: number) => ({
  status,
  body: '<html><body>Accedi al Wi-Fi ospiti</body></html>',
  headers: { 'content-type': 'text/html', 'retry-after': '86400' },
});

export function latch() {
  let open = () => {};
  const opened = new Promise<void>(resolve => (open = resolve));
  return { open, opened };
}

/** A reply that never comes; `pass` moves the client's timers once the request is in. */
export function hang() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const arrival = latch();
  return {
    reply: () => new Promise<never>(arrival.open),
    pass: (ms: number) =>
      arrival.opened.then(() => jest.advanceTimersByTimeAsync(ms)),
  };
}

const servers: Server[] = [];
afterEach(() => {
  jest.useRealTimers();
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** The axios client, signed in with `a1` and `r1`, on a server that follows `script`. */
export async function connectTo(
  script: (request: Seen) => Scripted | Promise<Scripted>,
) {
  const seen: Seen[] = [];
  const server = createServer(async (incoming, outgoing) => {
    const request = {
      url: incoming.url!,
      token: incoming.headers.authorization?.replace('Bearer ', ''),
      body: await text(incoming),
    };
    seen.push(request);
    const reply = await script(request);
    if (reply === 'hang up') outgoing.destroy();
    else outgoing.writeHead(reply.status, reply.headers).end(reply.body);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const tokens = spiedTokens({ accessToken: 'a1', refreshToken: 'r1' });
  const onReachability = jest.fn();
  const { port } = server.address() as AddressInfo;
  const api = connectHttpApi(`http://127.0.0.1:${port}`)({
    tokens,
    onReachability,
  });
  return { api, seen, tokens, onReachability };
}
