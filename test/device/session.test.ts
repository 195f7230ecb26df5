import { MINUTE } from '../support/time';
import { ACCOUNT_PASSWORD } from './phone';
import { CANDIDATE, openSchool } from './school';

test('a refused refresh signs out, and the work is sent after the next sign-in', async () => {
  const { phone, backend, clock, storedAttempts } = await openSchool();
  const id = await phone.startExam();
  backend.expireSessions();
  await phone.answer(id, [2]);
  expect(phone.runtime.session.store.getState()).toEqual({
    account: null,
    expiredEmail: CANDIDATE,
  });
  expect(phone.secrets.size).toBe(0);
  await phone.signIn(CANDIDATE);
  await clock.advance(0);
  expect((await storedAttempts())[0].answers[0]).toBe(2);
});

test('a refresh whose reply is lost leaves the user signed in', async () => {
  const { phone, backend, clock } = await openSchool();
  const id = await phone.startExam();
  backend.expireAccessTokens();
  phone.network.inject({ on: 'refresh', times: 1, loseReply: true });
  await phone.answer(id, [2]);
  await clock.advance(MINUTE);
  expect(phone.outbox.unsent).toBe(0);
});

test("one account's unsent work is hidden from the next, and waits for its owner", async () => {
  const { phone, clock, storedAttempts } = await openSchool();
  const id = await phone.startExam();
  phone.setOffline(true);
  await phone.answer(id, [4]);
  await phone.runtime.session.signOut();
  phone.setOffline(false);

  await phone.signIn('classmate@school.example', 'register');
  await clock.advance(2 * MINUTE);
  await phone.refresh();
  expect(phone.attempts).toEqual([]);
  expect(phone.account.papers.store.getState().papers.size).toBe(0);
  expect((await storedAttempts())[0].answers[0]).toBeNull();

  await phone.runtime.session.signOut();
  await phone.signIn(CANDIDATE);
  await clock.advance(0);
  expect((await storedAttempts())[0].answers[0]).toBe(4);
});

test('deleting the account leaves nothing of it on the phone', async () => {
  const { phone, clock } = await openSchool();
  await phone.account.papers.downloadImages(
    await phone.download('first'),
    () => {},
  );
  await phone.answer(await phone.startExam(), [0]);
  const storages = [phone.storage('records'), phone.storage('content')];
  await phone.runtime.session.eraseAccount(ACCOUNT_PASSWORD);
  await clock.advance(MINUTE);
  expect(storages.map(storage => storage.values.size)).toEqual([0, 0]);
  expect([phone.secrets.size, phone.folder.files.size]).toEqual([0, 0]);
});

test('the account’s other phone drops its copy once it hears of the deletion', async () => {
  const { phone, clock, newPhone } = await openSchool();
  await phone.account.papers.downloadImages(
    await phone.download('first'),
    () => {},
  );
  const id = await phone.startExam();
  const storages = [phone.storage('records'), phone.storage('content')];
  phone.setOffline(true);
  await phone.answer(id, [0]);
  await (await newPhone()).runtime.session.eraseAccount(ACCOUNT_PASSWORD);

  phone.setOffline(false);
  await clock.advance(MINUTE);
  expect(storages.map(storage => storage.values.size)).toEqual([0, 0]);
  expect([phone.secrets.size, phone.folder.files.size]).toEqual([0, 0]);
  expect(phone.runtime.session.store.getState()).toEqual({
    account: null,
    expiredEmail: null,
  });
});

test('a phone killed while it clears a deleted account finishes at its next launch', async () => {
  const { phone, clock } = await openSchool();
  await phone.answer(await phone.startExam(), [0]);
  const records = phone.storage('records');
  jest.spyOn(records, 'clear').mockReturnValueOnce(new Promise(() => {}));
  void phone.runtime.session.eraseAccount(ACCOUNT_PASSWORD);
  await clock.advance(0);
  expect(records.values.size).toBeGreaterThan(0);

  await phone.launch();
  await expect(phone.refresh()).rejects.toMatchObject({ code: 'signed_out' });
  await clock.advance(0);
  expect([records.values.size, phone.secrets.size]).toEqual([0, 0]);
});

test('a deletion that never arrived costs no work when the sign-in is then revoked', async () => {
  const { phone, backend } = await openSchool();
  const id = await phone.startExam();
  phone.network.inject({ on: 'eraseAccount', refuse: 'unreachable' });
  await expect(
    phone.runtime.session.eraseAccount(ACCOUNT_PASSWORD),
  ).rejects.toThrow();
  backend.expireSessions();
  await phone.answer(id, [2]);
  await phone.signIn(CANDIDATE);
  expect(phone.attempts[0].answers[0]).toBe(2);
});

test('a deletion whose reply is lost still clears the phone', async () => {
  const { phone, clock } = await openSchool();
  const { session } = phone.runtime;
  await phone.answer(await phone.startExam(), [0]);
  const records = phone.storage('records');
  phone.network.inject({ on: 'eraseAccount', times: 1, loseReply: true });
  await expect(session.eraseAccount(ACCOUNT_PASSWORD)).rejects.toThrow();
  await expect(phone.account.profile.pull()).rejects.toThrow();
  await clock.advance(MINUTE);
  expect(records.values.size).toBe(0);
  expect(session.store.getState().expiredEmail).toBeNull();
});

test('a deletion tried offline costs no work when the sign-in later expires', async () => {
  const { phone, backend, clock } = await openSchool();
  const id = await phone.startExam();
  phone.setOffline(true);
  await phone.answer(id, [2]);
  await expect(
    phone.runtime.session.eraseAccount(ACCOUNT_PASSWORD),
  ).rejects.toThrow();
  backend.expireSessions();
  phone.setOffline(false);
  await clock.advance(MINUTE);
  expect(phone.runtime.session.store.getState().expiredEmail).toBe(CANDIDATE);
  await phone.signIn(CANDIDATE);
  expect(phone.attempts[0].answers[0]).toBe(2);
});

test('a confirmation whose reply is lost succeeds at the next try', async () => {
  const { phone, backend } = await openSchool();
  const { confirmEmail, store } = phone.account.profile;
  const code = backend.lastCode(CANDIDATE);
  await expect(
    confirmEmail(code === '000000' ? '111111' : '000000'),
  ).rejects.toMatchObject({ code: 'wrong_code' });

  phone.network.inject({ on: 'confirmEmail', times: 1, loseReply: true });
  await expect(confirmEmail(code)).rejects.toMatchObject({
    code: 'unreachable',
  });
  await confirmEmail(code);
  expect(store.getState().emailConfirmed).toBe(true);
});
