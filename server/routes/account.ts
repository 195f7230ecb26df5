import { z } from 'zod';
import { wrongCode } from '../../core/access/codes';
import {
  codeSchema,
  credentialsSchema,
  profileSchema,
} from '../../core/records/account';
import { Refusal } from '../../core/refusal';
import { inUsersTurn } from '../accounts/caller';
import { redeemCode, sendCode } from '../accounts/codes';
import { readProfile } from '../accounts/profile';
import { orphanSessions } from '../accounts/sessions';
import { tooManyTries } from '../accounts/tryLimits';
import { userWithCredentials } from '../accounts/users';
import type { Routes } from '../context';
import { forgetEnrolment } from '../db/enrolments';
import { DONE, doneSchema } from '../http/json';
import { answers } from '../http/openApi';
import { eraseData } from '../work/eraseData';

export const accountRoutes: Routes = async (app, context) => {
  const { db, now } = context;

  app.post(
    '/auth/verify-email',
    {
      schema: {
        summary: 'Confirms the address with its mailed code',
        body: z.object({ code: codeSchema }),
        response: answers(profileSchema),
      },
    },
    async ({ sessionId, body: { code } }) => {
      const { email } = await readProfile(db, sessionId);
      const user = await db
        .transaction()
        .execute(trx =>
          redeemCode(context, trx, { email, code }, 'confirm_email'),
        );
      if (!user) throw wrongCode();
      return readProfile(db, sessionId);
    },
  );

  app.post(
    '/auth/verify-email/resend',
    {
      schema: {
        summary: 'Mails a new code to an unconfirmed address',
        response: answers(doneSchema),
      },
    },
    async ({ sessionId }) => {
      const { email, emailConfirmed } = await readProfile(db, sessionId);
      if (emailConfirmed) return DONE;
      const waitSec = await sendCode(context, email, 'confirm_email');
      if (waitSec > 0) throw tooManyTries(waitSec);
      return DONE;
    },
  );

  app.get(
    '/profile',
    { schema: { summary: 'The profile', response: answers(profileSchema) } },
    ({ sessionId }) => readProfile(db, sessionId),
  );

  app.patch(
    '/profile',
    {
      schema: {
        summary: 'Sets the language of the app and of mail',
        body: profileSchema.pick({ language: true }),
        response: answers(profileSchema),
      },
    },
    async ({ sessionId, caller, body: { language } }) => {
      await db
        .updateTable('users')
        .set({ language })
        .where('uid', '=', caller.uid)
        .execute();
      return readProfile(db, sessionId);
    },
  );

  app.delete(
    '/me/data',
    {
      schema: {
        summary: 'Removes attempts, favorites and goals, and raises dataEpoch',
        response: answers(profileSchema),
      },
    },
    request =>
      inUsersTurn(db, request, async (trx, caller) => {
        await eraseData(trx, caller, now());
        return readProfile(trx, request.sessionId);
      }),
  );

  app.delete(
    '/me',
    {
      schema: {
        summary: 'Removes the account, its records and its enrolment',
        body: credentialsSchema.pick({ password: true }),
        response: answers(doneSchema),
      },
    },
    async ({ sessionId, body: { password } }) => {
      const { email } = await readProfile(db, sessionId);
      const user = await userWithCredentials(context, { email, password });
      if (!user) throw new Refusal('wrong_password', 'Wrong password');
      await db.transaction().execute(async trx => {
        await orphanSessions(trx, user.uid, now());
        await trx.deleteFrom('users').where('uid', '=', user.uid).execute();
        // Anyone can register an address. Only its owner may take its enrolment away.
        if (user.email_confirmed_at) await forgetEnrolment(trx, email);
      });
      return DONE;
    },
  );
};
