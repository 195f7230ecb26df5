import { createHash } from 'node:crypto';
import {
  gateAfterTry,
  gateWaitSec,
  gateWithWait,
  hashPaperPassword,
  OPEN_GATE,
} from '../../core/paperPassword';

const afterTries = (tries: string) =>
  [...tries].reduce(
    (gate, mark) => gateAfterTry(gate, mark === '+', 0),
    OPEN_GATE,
  );

test('the hash covers the simulation and the trimmed, composed password', () => {
  expect(hashPaperPassword('prova', ' citta\u0300 ')).toBe(
    createHash('sha256').update('prova:citt\u00e0').digest('hex'),
  );
});

test.each([
  ['----', 0],
  ['-----', 60],
  ['----+----', 0],
])('after tries %s the wait is %i s', (tries, waitSec) => {
  expect(gateWaitSec(afterTries(tries), 0)).toBe(waitSec);
});

test('the wait counts down, also when the server gives it', () => {
  expect(
    [59_001, 60_000].map(now => gateWaitSec(afterTries('-----'), now)),
  ).toEqual([1, 0]);
  expect(gateWaitSec(gateWithWait(1_000, 25), 6_000)).toBe(20);
});
