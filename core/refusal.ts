/** Every reason for which a request is turned down, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid_request: 400,
  wrong_code: 400,
  wrong_credentials: 401,
  signed_out: 401,
  /** Only for a refresh token of an account that was deleted: the phone drops all it holds of it. */
  account_deleted: 401,
  wrong_password: 403,
  not_entitled: 403,
  paper_locked: 403,
  not_found: 404,
  email_taken: 409,
  /** Another simulation is running; this one is accepted once either ends. */
  already_running: 409,
  /** The record was deleted, alone or by "Delete my data": the phone drops its copy. */
  deleted: 409,
  /** The id belongs to a different sitting. */
  conflict: 409,
  too_large: 413,
  too_many_tries: 429,
  server_error: 500,
  unavailable: 503,
  /** No reply came: no network, or a timeout. Only the client raises it. */
  unreachable: 0,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** Thrown by rules and routes, sent as `{code, message}`, and rethrown by the `Api`. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly retryAfterSec: number | undefined;

  constructor(code: RefusalCode, message: string, retryAfterSec?: number) {
    super(message);
    this.code = code;
    this.status = REFUSAL_STATUS[code];
    this.retryAfterSec = retryAfterSec;
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  return error instanceof Refusal && codes.includes(error.code);
}

/** The server gave no verdict on the request, so the same one may work later. */
export function isOutage(error: unknown): boolean {
  return isRefusal(error, 'unreachable', 'unavailable', 'server_error');
}
