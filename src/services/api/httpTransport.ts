import axios, {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { z } from 'zod';
import { tokensSchema } from '../../../core/records/account';
import type { ApiBinding } from './Api';
import { reachedBy, refusalOf } from './replies';
import { createTokenRenewal } from './tokenRenewal';

const TIMEOUT_MS = 10_000;
const BEARER = 'Bearer ';

/** Resolves with a reply that fits its schema, or rejects with a `Refusal`. */
type Send = <Reply>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  replySchema: z.ZodType<Reply>,
  config?: Pick<AxiosRequestConfig, 'data' | 'params' | 'timeout'>,
) => Promise<Reply>;

export interface HttpTransport {
  anonymous: Send;
  signedIn: Send;
}

function withToken(
  request: InternalAxiosRequestConfig,
  accessToken: string,
): InternalAxiosRequestConfig {
  request.headers.setAuthorization(BEARER + accessToken);
  return request;
}

function tokenOf(request: InternalAxiosRequestConfig): string {
  return String(request.headers.getAuthorization()).slice(BEARER.length);
}

export function openHttpTransport(
  baseURL: string,
  { tokens, onReachability }: ApiBinding,
): HttpTransport {
  const sendThrough =
    (client: AxiosInstance): Send =>
    (method, url, replySchema, config) =>
      client
        .request<unknown>({ method, url, ...config })
        .then(response => replySchema.parse(response.data))
        .then(
          reply => {
            onReachability('server');
            return reply;
          },
          (error: unknown) => {
            const refusal = refusalOf(error);
            onReachability(reachedBy(refusal));
            throw refusal;
          },
        );

  const plainClient = axios.create({ baseURL, timeout: TIMEOUT_MS });
  const anonymous = sendThrough(plainClient);
  if (!tokens) return { anonymous, signedIn: anonymous };

  const retry = createTokenRenewal(tokens, refreshToken =>
    anonymous('POST', '/auth/refresh', tokensSchema, {
      data: { refreshToken },
    }),
  );
  const tokenClient = plainClient.create();
  tokenClient.interceptors.request.use(request =>
    withToken(request, tokens.current().accessToken),
  );
  tokenClient.interceptors.response.use(null, (error: unknown) => {
    const request = isAxiosError(error) ? error.config : undefined;
    if (!request || refusalOf(error).code !== 'signed_out') throw error;
    return retry(tokenOf(request), accessToken =>
      plainClient
        .request(withToken(request, accessToken))
        .catch((failure: unknown) => Promise.reject(refusalOf(failure))),
    );
  });
  return { anonymous, signedIn: sendThrough(tokenClient) };
}
