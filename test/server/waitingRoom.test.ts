import { once } from 'node:events';
import { get } from 'node:http';
import {
  ACCEPTS_PER_START,
  MAX_WAIT_MS,
  WaitingRoom,
} from '../../server/http/waitingRoom';
import { serverWithPaper, times } from './support';

describe('a crowd on new connections', () => {
  const server = serverWithPaper();

  test('is accepted before its work starts', async () => {
    const crowd = ACCEPTS_PER_START - 1;
    const events: string[] = [];
    server.app.server.on('connection', () => events.push('accept'));
    server.db.pool.on('acquire', () => events.push('query'));
    const statuses = await times(crowd, async () => {
      const request = get(`${server.url}/health`, { agent: false });
      const [response] = await once(request, 'response');
      return response.resume().statusCode;
    });

    expect(statuses).toEqual(Array(crowd).fill(200));
    expect(events.indexOf('query')).toBe(crowd);
  });
});

test('work goes on, in order, while connections never stop coming', async () => {
  const room = new WaitingRoom(() => false);
  const started: number[] = [];
  for (let turn = 0; turn < 3 * ACCEPTS_PER_START; turn++) {
    room.noteConnection();
    room.enter(() => started.push(turn));
    await new Promise(setImmediate);
  }
  expect(started).toEqual([0, 1, 2]);
});

test('a request that cannot start in time is told to come back, and a later one still starts', () => {
  jest.useFakeTimers();
  let isBusy = true;
  const room = new WaitingRoom(() => isBusy);
  const [early, late] = [jest.fn(), jest.fn()];
  room.enter(early);
  jest.advanceTimersByTime(MAX_WAIT_MS - 1);
  room.enter(late);
  expect(early).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  isBusy = false;
  jest.runAllTimers();
  jest.useRealTimers();
  expect(early.mock.calls).toEqual([
    [expect.objectContaining({ status: 503, retryAfterSec: 5 })],
  ]);
  expect(late.mock.calls).toEqual([[]]);
});
