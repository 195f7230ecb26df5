import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../../core/refusal';
import { isDatabaseOutage } from '../db/outage';

const PROBLEMS_NAMED = 5;
const RETRY_AFTER_SEC = 5;

export function unavailable(): Refusal {
  return new Refusal('unavailable', 'Try again shortly', RETRY_AFTER_SEC);
}

/** Leaves out the rest of an error, where PostgreSQL quotes the row that failed. */
export function loggable(error: NodeJS.ErrnoException): object {
  return { error: { code: error.code, stack: error.stack } };
}

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const problems = error.validation
      .slice(0, PROBLEMS_NAMED)
      .map(
        ({ instancePath, message }) =>
          `${instancePath.slice(1) || error.validationContext}: ${message}`,
      );
    return new Refusal('invalid_request', problems.join('; '));
  }
  if (error.statusCode === 413) return new Refusal('too_large', error.message);
  return (error.statusCode ?? 500) < 500
    ? new Refusal('invalid_request', error.message)
    : undefined;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  let refusal = refusalFor(error);
  if (!refusal) {
    request.log.error(
      loggable(error),
      `${request.method} ${request.routeOptions.url} failed`,
    );
    refusal = isDatabaseOutage(error)
      ? unavailable()
      : new Refusal('server_error', 'The server failed');
  }
  const { status, code, message, retryAfterSec } = refusal;
  if (retryAfterSec !== undefined) reply.header('retry-after', retryAfterSec);
  reply.status(status).send({ code, message });
}

export function answerNotFound(): never {
  throw new Refusal('not_found', 'There is no such route');
}
