import { createHmac, timingSafeEqual } from 'node:crypto';
import type { ServerSettings } from '../settings';

/** A hash that a copy of the database is not enough to test guesses against. */
export function keyedHash(
  { tokenSecret }: ServerSettings,
  ...parts: string[]
): string {
  return createHmac('sha256', tokenSecret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

/** Compares two hashes of one length in constant time. */
export function isSameHash(a: string, b: string): boolean {
  return timingSafeEqual(Buffer.from(a), Buffer.from(b));
}
