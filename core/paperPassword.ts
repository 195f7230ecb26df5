import { z } from 'zod';
import { sha256Hex } from './sha256Hex';

const FAILURES_BEFORE_WAIT = 5;
const WAIT_SEC = 60;

export function hashPaperPassword(
  simulationId: string,
  password: string,
): string {
  return sha256Hex(`${simulationId}:${password.trim().normalize('NFC')}`);
}

/** One user's wrong passwords in a row for one simulation. */
export const passwordGateSchema = z.object({
  failures: z.int(),
  waitStartedAt: z.number().nullable(),
});
export type PasswordGate = z.infer<typeof passwordGateSchema>;

export const OPEN_GATE: PasswordGate = { failures: 0, waitStartedAt: null };

export function gateAfterTry(
  gate: PasswordGate,
  correct: boolean,
  now: number,
): PasswordGate {
  if (correct) return OPEN_GATE;
  const failures = gate.failures + 1;
  return failures < FAILURES_BEFORE_WAIT
    ? { failures, waitStartedAt: null }
    : { failures: 0, waitStartedAt: now };
}

export function gateWaitSec(gate: PasswordGate, now: number): number {
  if (gate.waitStartedAt === null) return 0;
  // The distance, so that a clock set back an hour does not lock for an hour.
  const waitedSec = Math.abs(now - gate.waitStartedAt) / 1000;
  return Math.max(0, Math.ceil(WAIT_SEC - waitedSec));
}

/** The gate that matches the server's `Retry-After`. */
export function gateWithWait(
  now: number,
  waitSec: number = WAIT_SEC,
): PasswordGate {
  return {
    failures: 0,
    waitStartedAt: now - Math.max(0, WAIT_SEC - waitSec) * 1000,
  };
}
