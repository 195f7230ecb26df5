import { IMAGE_CACHE_BYTES } from '../../src/services/imageCache';
import { MINUTE } from '../support/time';
import { PAPER_PASSWORD } from './phone';
import { CANDIDATE, openSchool } from './school';

test('with a bank of 30,000 an answer writes only its own attempt', async () => {
  const { phone, clock } = await openSchool({ bankSize: 30_000 });
  const id = await phone.startExam();
  await clock.advance(MINUTE);
  const storages = [phone.storage('records'), phone.storage('content')];
  storages.forEach(storage => storage.writtenKeys.splice(0));
  await phone.answer(id, [0]);
  const written = storages.flatMap(storage => storage.writtenKeys);
  expect(written).toContain(`v1/running/${id}`);
  expect(written.filter(key => !key.endsWith(id))).toEqual([]);

  phone.setOffline(true);
  await phone.launch();
  expect(phone.account.index.store.getState().entries.size).toBe(30_000);
});

test('a full disk is reported, and the answer is saved once there is room', async () => {
  const { phone, clock } = await openSchool();
  const id = await phone.startExam();
  phone.setOffline(true);
  phone.storage('records').full = true;
  await phone.answer(id, [3]);
  expect(phone.account.saveFailed.getState().records).toBe(true);
  phone.storage('records').full = false;
  await clock.advance(5000);
  expect(phone.account.saveFailed.getState().records).toBe(false);
  await phone.launch();
  expect(phone.attempts[0].answers[0]).toBe(3);
});

test.each(['attempt', 'running', 'index', 'question', ''])(
  'damaged entries under v1/%s are fetched again',
  async kind => {
    const { phone } = await openSchool();
    phone.account.sittings.submit(await phone.startExam());
    await phone.answer(await phone.startExam('second'), [2]);
    await phone.refresh();
    const answers = phone.attempts.map(attempt => attempt.answers);
    await phone.launch();
    phone.kill();
    for (const { values } of phone.storages.values()) {
      [...values.keys()]
        .filter(key => key.startsWith(`v1/${kind}`))
        .forEach(key => values.set(key, '{"id":'));
    }

    await phone.launch();
    await phone.refresh();
    await phone.account.texts.load(['q0']);
    expect(phone.attempts.map(attempt => attempt.answers)).toEqual(answers);
    expect(phone.account.index.store.getState().entries.size).toBe(24);
    expect(phone.account.texts.store.getState().peek('q0').stem).toBe(
      'Domanda 0',
    );
  },
);

test('an answer refused by a full disk outlives a forced sign-in', async () => {
  const { phone, backend } = await openSchool();
  const id = await phone.startExam();
  const records = phone.storage('records');
  records.full = true;
  backend.expireSessions();
  await phone.answer(id, [3]);
  records.full = false;
  await phone.signIn(CANDIDATE);
  expect(phone.attempts[0].answers[0]).toBe(3);
});

test('an exam that ran out beside damaged texts and a damaged outbox is scored, and sent', async () => {
  const { phone, clock, storedAttempts } = await openSchool();
  const id = await phone.startExam();
  phone.setOffline(true);
  await phone.answer(id, [0, 0]);
  phone.kill();
  phone.storage('content').values.set('v1/question/q0', '{');
  await clock.jump(210 * MINUTE);
  await phone.launch();
  expect(phone.attempts).toMatchObject([{ score: 2 }]);

  phone.kill();
  phone.storage('records').values.set(`v1/outbox/attempt/${id}`, '{');
  phone.network.heal();
  await phone.launch();
  expect(await storedAttempts()).toMatchObject([{ score: 2 }]);

  await clock.advance(MINUTE);
  await phone.account.texts.loadFromDevice(['q0']);
  await clock.advance(MINUTE);
  expect(phone.account.texts.store.getState().peek('q0')).toBeDefined();
});

test('a cache that cannot be read stops neither the launch nor the exam', async () => {
  const { phone } = await openSchool();
  const id = await phone.startExam();
  await phone.answer(id, [0]);
  phone.storage('content').unreadable = true;
  phone.storages.get('device').unreadable = true;
  await phone.launch();
  await phone.refresh();
  await phone.account.texts.load(['q0']);
  await phone.download('second');
  phone.account.sittings.submit(id);
  expect(phone.attempts).toMatchObject([{ score: 1 }]);
});

test('a history that cannot be read at first comes with the next refresh', async () => {
  const { phone, clock } = await openSchool();
  phone.account.sittings.submit(await phone.startExam());
  await clock.advance(0);
  const records = phone.storage('records');
  const { getMany } = records;
  records.getMany = keys =>
    keys[0].startsWith('v1/attempt/')
      ? Promise.reject(new Error('database is locked'))
      : getMany(keys);
  await phone.launch();
  records.getMany = getMany;
  await phone.refresh();
  expect(phone.attempts).toHaveLength(1);
});

test('having no goals is known at launch, without waiting for the server', async () => {
  const { phone, clock } = await openSchool();
  await clock.advance(0);
  await phone.launch();
  expect(phone.account.goals.known.getState()).toBe(true);
});

test('a download cut after 2 of 6 images resumes with the other 4', async () => {
  const { phone } = await openSchool();
  const paper = await phone.download('first');
  paper.imageUrls.slice(2).forEach(url => phone.folder.failingUrls.add(url));
  expect(await phone.account.papers.downloadImages(paper, () => {})).toEqual({
    saved: 2,
    total: 6,
  });
  phone.folder.failingUrls.clear();
  await phone.launch();
  expect(await phone.account.papers.downloadImages(paper, () => {})).toEqual({
    saved: 6,
    total: 6,
  });
  expect(phone.folder.downloaded).toEqual(paper.imageUrls);
});

test('the image cache drops the oldest first, but none of a paper not yet sat', async () => {
  const { phone } = await openSchool();
  const { images, papers } = phone.account;
  phone.folder.fileBytes = IMAGE_CACHE_BYTES / 8;
  const paper = await phone.download('first');
  await papers.downloadImages(paper, () => {});
  const others = ['a', 'b', 'c', 'd'].map(
    name => `https://school.example/${name}`,
  );
  for (const url of others) await images.fetch(url);
  expect([...paper.imageUrls, ...others].filter(images.has)).toEqual([
    ...paper.imageUrls,
    ...others.slice(2),
  ]);
  expect(phone.folder.files.size).toBe(8);
});

test('offline, the same password opens a downloaded paper and no other', async () => {
  const { phone, clock } = await openSchool();
  await phone.download('first');
  await clock.advance(0);
  phone.setOffline(true);
  await phone.launch();
  const { checkPassword } = phone.account.papers;
  expect(await checkPassword('first', 'altra')).toBe('wrong');
  expect(await checkPassword('first', PAPER_PASSWORD)).toBe('correct');
  await expect(checkPassword('second', PAPER_PASSWORD)).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('the wait after five wrong passwords outlives a restart, and reaches another phone', async () => {
  const { phone, clock, newPhone } = await openSchool();
  for (let i = 0; i < 5; i++)
    await phone.account.papers.checkPassword('first', 'altra');
  await clock.advance(1000);
  phone.setOffline(true);
  await phone.launch();
  const other = await newPhone();
  for (const each of [phone, other]) {
    expect(
      await each.account.papers.checkPassword('first', PAPER_PASSWORD),
    ).toBe('wait');
  }
  await clock.advance(MINUTE);
  expect(
    await other.account.papers.checkPassword('first', PAPER_PASSWORD),
  ).toBe('correct');
});
