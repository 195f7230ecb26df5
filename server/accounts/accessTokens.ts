import type { JWT } from '@fastify/jwt';
import { LruMap } from 'toad-cache';
import { MAX_PHONES_REMEMBERED } from '../capacity';
import { signedOut } from './caller';

const LIFETIME_SEC = 15 * 60;
/** Ours are under 200. A padded one must not be remembered. */
const MAX_HEADER_LENGTH = 256;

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

function claimsOf(jwt: JWT, authorization: string): Claims {
  try {
    return jwt.verify<Claims>(/^Bearer (.+)$/i.exec(authorization)?.[1] ?? '');
  } catch {
    throw signedOut();
  }
}

/** Checks a token's signature once, and its expiry every time. */
export class TokenReader {
  private readonly jwt: JWT;
  private readonly verified: LruMap<Claims> = new LruMap(MAX_PHONES_REMEMBERED);

  constructor(jwt: JWT) {
    this.jwt = jwt;
  }

  /** The session that an Authorization header names. Whether it still exists is for the database to say. */
  sessionIdOf(authorization: string, now: number): string {
    if (authorization.length > MAX_HEADER_LENGTH) throw signedOut();
    const claims =
      this.verified.get(authorization) ?? claimsOf(this.jwt, authorization);
    if (now >= claims.exp * 1000) {
      this.verified.delete(authorization);
      throw signedOut();
    }
    this.verified.set(authorization, claims);
    return claims.sid;
  }
}
