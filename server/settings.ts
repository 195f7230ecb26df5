import { z } from 'zod';

export interface ServerSettings {
  /** Where phones reach the API, with no trailing slash. */
  publicUrl: string;
  tokenSecret: string;
  /** Addresses or ranges, comma-separated, whose X-Forwarded-For is believed. */
  trustedProxies?: string;
}

const required = z.string({ error: 'is not set' }).min(1, {
  error: 'is not set',
  abort: true,
});

const environmentSchema = z.object({
  DATABASE_URL: required.regex(
    /^postgres(ql)?:\/\//,
    'must start with postgresql://',
  ),
  HOST: required.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: required
    .pipe(z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }))
    .transform(url => url.replace(/\/+$/, '')),
  TOKEN_SECRET: required.min(32, 'must have 32 characters or more'),
  SMTP_URL: required.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) address' }),
  ),
  MAIL_FROM: required.includes('@', 'must hold an e-mail address'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});
export type Environment = z.infer<typeof environmentSchema>;

/** Names every setting that is missing or wrong, and never its value. */
export function readEnvironment(
  variables: Record<string, string | undefined>,
): Environment {
  const { data, error } = environmentSchema.safeParse(variables);
  if (data) return data;
  const problems = error.issues.map(
    ({ path, message }) => `  ${path.join()}: ${message}`,
  );
  throw new Error(['check these settings', ...problems].join('\n'));
}
