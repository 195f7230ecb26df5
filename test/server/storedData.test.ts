import { openDatabase } from '../../server/db/database';
import { startEnrolments } from '../../server/db/enrolments';
import { migrate } from '../../server/db/migrate';
import { createEmptyDatabase } from '../support/testDatabase';
import {
  clientWithToken,
  dump,
  newCandidate,
  newGoal,
  newSitting,
  newUser,
  PAPER,
  PASSWORD,
  serverWithPaper,
  statusCounts,
  times,
} from './support';

const server = serverWithPaper();

const dumpText = async () => (await dump(server.db)).join('\n');

test('passwords, codes and refresh tokens are stored only as hashes', async () => {
  const user = await newUser(server.url);
  const text = await dumpText();
  expect(text).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  expect(text).not.toContain(PASSWORD);
  expect(text).not.toContain(user.refreshToken);
  expect(text).not.toContain(`,${server.lastCode(user.email)},`);
});

test('after "Delete account" a dump holds neither the address nor the uid', async () => {
  const { email, uid, call } = await newCandidate(server.url);
  await startEnrolments(server.db, [email]);
  const replies = [
    await call('POST /auth/verify-email', { code: server.lastCode(email) }),
    await call('POST /auth/reset-password', { email }),
    await call(`POST /simulations/${PAPER}/password-check`, {
      passwordHash: '0'.repeat(64),
    }),
    await call('PUT /attempts', newSitting()),
    await call(`DELETE /attempts/${newSitting().id}`),
    await call('POST /goals', newGoal()),
    await call(`DELETE /goals/${newGoal().id}`),
    await call('PUT /favorites', {
      questionId: 'q0',
      addedAt: new Date().toISOString(),
    }),
  ];
  expect(statusCounts(replies)).toEqual({ 200: replies.length });
  expect(await dumpText()).toContain(email);

  await call('DELETE /me', { password: PASSWORD });
  const text = await dumpText();
  expect(text).not.toContain(email);
  expect(text).not.toContain(uid);
  expect(text).not.toContain('enrolments');
});

test('deleting an unconfirmed account leaves no address, and its owner’s enrolment stands', async () => {
  const { email, call } = await newUser(server.url);
  await startEnrolments(server.db, [email]);
  await call('DELETE /me', { password: PASSWORD });
  expect(await dumpText()).not.toContain(email);

  const { body } = await call('POST /auth/register', {
    email,
    password: PASSWORD,
  });
  const confirmed = await clientWithToken(server.url, body.accessToken)(
    'POST /auth/verify-email',
    { code: server.lastCode(email) },
  );
  expect(confirmed.body.enrolled).toBe(true);
});

test('the database itself keeps a released paper’s questions fixed', async () => {
  await newCandidate(server.url);
  await expect(
    server.db
      .updateTable('simulations')
      .set({ question_ids: ['q0'] })
      .execute(),
  ).rejects.toThrow('has been released');
});

test('processes that start together migrate once', async () => {
  const database = await createEmptyDatabase();
  try {
    await times(3, async () => {
      const db = openDatabase(database.url);
      await migrate(db).finally(() => db.destroy());
    });
    expect(await dump(database.db)).toContain('content_state (0)');
  } finally {
    await database.drop();
  }
});
