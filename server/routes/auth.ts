import rateLimit from '@fastify/rate-limit';
import {
  credentialsSchema,
  passwordResetSchema,
  registrationSchema,
  signInSchema,
  tokensSchema,
  type SignIn,
  type Tokens,
} from '../../core/records/account';
import { signAccessToken } from '../accounts/accessTokens';
import { sendCode } from '../accounts/codes';
import { readProfile } from '../accounts/profile';
import {
  closeSession,
  rotateSession,
  type Session,
} from '../accounts/sessions';
import { logIn, register, resetPassword } from '../accounts/signIn';
import { tooManyTries } from '../accounts/tryLimits';
import type { Routes } from '../context';
import { DONE, doneSchema } from '../http/json';
import { answers } from '../http/openApi';

/** Six tries each for a lecture hall of 500 behind one network address. */
export const TRIES_PER_NETWORK_MINUTE = 3_000;

const refreshTokenSchema = tokensSchema.pick({ refreshToken: true });

export const authRoutes: Routes = async (app, context) => {
  await app.register(rateLimit, {
    max: TRIES_PER_NETWORK_MINUTE,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { ttl }) =>
      tooManyTries(Math.ceil(ttl / 1000)),
  });

  const tokensOf = ({ id, refreshToken }: Session): Tokens => ({
    accessToken: signAccessToken(app.jwt, id, context.now()),
    refreshToken,
  });
  const signInOf = async (session: Session): Promise<SignIn> => ({
    ...tokensOf(session),
    profile: await readProfile(context.db, session.id),
  });

  app.post(
    '/auth/register',
    {
      schema: {
        summary: 'Creates an account, signs in and mails a confirmation code',
        security: [],
        body: registrationSchema,
        response: answers(signInSchema),
      },
    },
    async ({ body }) => signInOf(await register(context, body)),
  );

  app.post(
    '/auth/login',
    {
      schema: {
        summary: 'Signs in',
        security: [],
        body: credentialsSchema,
        response: answers(signInSchema),
      },
    },
    async ({ body }) => signInOf(await logIn(context, body)),
  );

  app.post(
    '/auth/refresh',
    {
      // Saves depend on it, and its token cannot be guessed.
      config: { rateLimit: false },
      schema: {
        summary: 'Gives new tokens; the old one works until the new is used',
        security: [],
        body: refreshTokenSchema,
        response: answers(tokensSchema),
      },
    },
    async ({ body }) =>
      tokensOf(await rotateSession(context, body.refreshToken)),
  );

  app.post(
    '/auth/logout',
    {
      config: { rateLimit: false },
      schema: {
        summary: 'Ends one sign-in, its access token included',
        security: [],
        body: refreshTokenSchema,
        response: answers(doneSchema),
      },
    },
    async ({ body }) => {
      await closeSession(context.db, body.refreshToken);
      return DONE;
    },
  );

  app.post(
    '/auth/reset-password',
    {
      schema: {
        summary: 'Mails a reset code, at most one a minute',
        security: [],
        body: credentialsSchema.pick({ email: true }),
        response: answers(doneSchema),
      },
    },
    async ({ body }) => {
      // Telling of a wait would tell that the address has an account.
      await sendCode(context, body.email, 'reset_password');
      return DONE;
    },
  );

  app.post(
    '/auth/reset-password/confirm',
    {
      schema: {
        summary: 'Sets a new password and signs every phone out',
        security: [],
        body: passwordResetSchema,
        response: answers(doneSchema),
      },
    },
    async ({ body }) => {
      await resetPassword(context, body);
      return DONE;
    },
  );
};
