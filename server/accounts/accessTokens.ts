import type { JWT } from '@fastify/jwt';
import { signedOut } from './caller';

const LIFETIME_SEC = 15 * 60;

interface Claims {
  sid: string;
  iat: number;
  exp: number;
}

export function signAccessToken(
  jwt: JWT,
  sessionId: string,
  now: number,
): string {
  const iat = Math.floor(now / 1000);
  const claims: Claims = { sid: sessionId, iat, exp: iat + LIFETIME_SEC };
  return jwt.sign(claims);
}

/** The session that an Authorization header names. Whether it still exists is for the database to say. */
export function sessionIdOf(
  jwt: JWT,
  authorization: string | undefined,
  now: number,
): string {
  const token = /^Bearer (.+)$/i.exec(authorization ?? '')?.[1] ?? '';
  let claims: Claims;
  try {
    claims = jwt.verify<Claims>(token);
  } catch {
    throw signedOut();
  }
  if (now >= claims.exp * 1000) throw signedOut();
  return claims.sid;
}
