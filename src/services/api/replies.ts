import { HttpStatusCode, isAxiosError } from 'axios';
import { z } from 'zod';
import { removalSchema, type Removal } from '../../../core/records/fields';
import {
  Refusal,
  REFUSAL_STATUS,
  type RefusalCode,
} from '../../../core/refusal';
import type { Reached } from './Api';

const refusalBodySchema = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string(),
});

/** A status alone proves nothing: a Wi-Fi portal can answer 200 or 204 too. */
export const acknowledgementSchema = z
  .object({ ok: z.literal(true) })
  .transform((): void => undefined);

export const passwordVerdictSchema = z
  .object({ ok: z.boolean() })
  .transform(({ ok }) => ok);

/**
 * A list of changes, checked at its two ends. That tells ours from anyone
 * else's, where checking 30,000 entries would freeze an engine with no JIT.
 */
export function changesSchema<Item>(
  item: z.ZodType<Item>,
): z.ZodType<(Item | Removal)[]> {
  const endsSchema = z.array(z.union([item, removalSchema]));
  return z.custom<(Item | Removal)[]>(
    list =>
      Array.isArray(list) &&
      endsSchema.safeParse([...list.slice(0, 1), ...list.slice(-1)]).success,
  );
}

/** The phone is connected, but the proxy in front of our server answered in its place. */
class GatewayFailure extends Refusal {}

function noReply(status: number = 0): Refusal {
  // 511 is how a Wi-Fi portal asks for a login.
  return status >= 500 &&
    status !== HttpStatusCode.NetworkAuthenticationRequired
    ? new GatewayFailure('unreachable', 'The server is down')
    : new Refusal('unreachable', 'No reply came from the server');
}

export function reachedBy(refusal: Refusal): Reached {
  if (refusal instanceof GatewayFailure) return 'gateway';
  return refusal.code === 'unreachable' ? 'nobody' : 'server';
}

/** Our server's refusal; for any other failure, whatever its status, `unreachable`. */
export function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const reply = isAxiosError<unknown>(error) ? error.response : undefined;
  const body = refusalBodySchema.safeParse(reply?.data).data;
  if (!body || REFUSAL_STATUS[body.code] !== reply?.status) {
    return noReply(reply?.status);
  }
  const retryAfterSec = Number(reply.headers['retry-after']);
  return new Refusal(
    body.code,
    body.message,
    retryAfterSec > 0 ? retryAfterSec : undefined,
  );
}
