import fc from 'fast-check';
import { endSimulation } from '../../core/sitting/answerSheet';
import { readSimulationClock } from '../../core/sitting/timing';
import { MINUTE } from '../support/time';
import { runningAttempt, START } from './sittings';

const attempt = runningAttempt(1);

/** The minutes used after the clock has shown each of these minutes in turn. */
function minutesUsed(clockMinutes: number[]) {
  let reading = { at: START, elapsedMs: 0 };
  return clockMinutes.map(minute => {
    reading = readSimulationClock(attempt, reading, START + minute * MINUTE);
    return reading.elapsedMs / MINUTE;
  });
}

test('time runs on while the app is away', () => {
  expect(minutesUsed([10, 40, 500])).toEqual([10, 40, 210]);
});

test('a clock set back an hour gains nothing, and loses nothing once put right', () => {
  expect(minutesUsed([70, 10, 15, 76])).toEqual([70, 70, 75, 76]);
});

test('whatever the clock does, time left never rises and never goes below zero', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -600, max: 600 })), clockMinutes => {
      const used = [0, ...minutesUsed(clockMinutes), 210];
      expect(used).toEqual([...used].sort((a, b) => a - b));
    }),
  );
});

test('an attempt reopened late ends at its deadline', () => {
  expect(endSimulation(attempt, 3000 * MINUTE)).toMatchObject({
    state: 'expired_submitted',
    submittedAt: '2027-01-12T11:30:00.000Z',
    elapsedSec: 210 * 60,
  });
});
