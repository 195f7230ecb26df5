import type { Tokens } from '../../../core/records/account';
import { isOutage, isRefusal, Refusal } from '../../../core/refusal';
import type { TokenKeeper } from './Api';

/** Sends again, with a live access token, a call that was refused as `signed_out`. */
export type RetrySignedIn = <Reply>(
  refusedToken: string,
  resend: (accessToken: string) => Promise<Reply>,
) => Promise<Reply>;

/** The retry rejects with `signed_out` only once the refresh token has been refused. */
export function createTokenRenewal(
  tokens: TokenKeeper,
  requestRefresh: (refreshToken: string) => Promise<Tokens>,
): RetrySignedIn {
  let sharedRefresh: Promise<void> | null = null;

  async function refresh(): Promise<void> {
    try {
      await tokens.replace(await requestRefresh(tokens.current().refreshToken));
    } catch (error) {
      if (isOutage(error)) throw error;
      const refusal = error instanceof Refusal ? error : undefined;
      if (refusal?.status === 400 || refusal?.status === 401) {
        tokens.expire(refusal.code);
        throw new Refusal('signed_out', refusal.message);
      }
      // Passed on as it is, it would read as a verdict on the call that is waiting.
      throw new Refusal(
        'unavailable',
        'The sign-in could not be renewed',
        refusal?.retryAfterSec,
      );
    }
  }

  const retry: RetrySignedIn = async (refusedToken, resend) => {
    const needsRefresh = tokens.current().accessToken === refusedToken;
    if (needsRefresh) {
      sharedRefresh ??= refresh().finally(() => {
        sharedRefresh = null;
      });
      await sharedRefresh;
    }
    const { accessToken } = tokens.current();
    try {
      return await resend(accessToken);
    } catch (error) {
      if (!isRefusal(error, 'signed_out')) throw error;
      if (!needsRefresh) return retry(accessToken, resend);
      throw new Refusal('unavailable', 'A new access token was refused');
    }
  };
  return retry;
}
