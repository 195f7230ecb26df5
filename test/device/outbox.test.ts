import { MINUTE } from '../support/time';
import { openSchool } from './school';

async function finishPractice(phone, questionId) {
  const { id } = phone.account.sittings.startPractice({
    questionIds: [questionId],
    filter: null,
    feedback: 'end',
  });
  await phone.answer(id, [0]);
  phone.account.sittings.submit(id);
  return id;
}

test('saves that met 503 arrive after a kill, with nothing touched', async () => {
  const { phone, storedAttempts } = await openSchool();
  const id = await phone.startExam();
  phone.network.inject({ on: 'putAttempt', refuse: 'unavailable' });
  await phone.answer(id, [0, 1, 2, 3, 4]);
  phone.kill();
  phone.network.heal();
  await phone.launch();
  expect((await storedAttempts())[0].answers.slice(0, 5)).toEqual([
    0, 1, 2, 3, 4,
  ]);
});

test('a slow save undoes nothing given meanwhile, and only the newest write follows it', async () => {
  const { phone, clock, storedAttempts } = await openSchool();
  const id = await phone.startExam();
  const sentBefore = phone.network.writeQueue.length;
  phone.network.inject({ on: 'putAttempt', times: 1, replyDelayMs: 5000 });
  await phone.answer(id, [1]);
  const answers = [2, ...Array(10).fill(3), null];
  await phone.answer(id, answers);
  expect(phone.outbox).toMatchObject({ unsent: 1, delayed: false });
  await clock.advance(5000);
  expect(phone.attempts[0].answers).toEqual(answers);
  expect((await storedAttempts())[0].answers).toEqual(answers);
  expect(phone.network.writeQueue).toHaveLength(sentBefore + 2);
});

test('a submit made offline with 5 s left is stored whole two hours later', async () => {
  const { phone, clock, storedAttempts } = await openSchool();
  const id = await phone.startExam();
  phone.setOffline(true);
  await clock.jump(210 * MINUTE - 5300);
  await phone.answer(id, [0, 0, 0]);
  phone.account.sittings.submit(id);
  await clock.jump(120 * MINUTE);
  expect(phone.outbox.delayed).toBe(true);
  phone.setOffline(false);
  await clock.advance(0);
  expect(phone.outbox).toEqual({
    unsent: 0,
    delayed: false,
    serverFailed: false,
    refused: 0,
  });
  expect(await storedAttempts()).toMatchObject([
    { state: 'submitted', score: 3 },
  ]);
});

test('a submit whose reply is lost counts once', async () => {
  const { phone, clock } = await openSchool();
  const id = await phone.startExam();
  phone.network.inject({ on: 'putAttempt', times: 1, loseReply: true });
  phone.account.sittings.submit(id);
  await clock.advance(MINUTE);
  expect(phone.outbox.unsent).toBe(0);
  const stats = await phone.account.api.listQuestionStats();
  expect(stats.map(stat => stat.seen)).toEqual(Array(12).fill(1));
});

test('three practices finished offline arrive with a fourth finished online', async () => {
  const { phone, clock, storedAttempts } = await openSchool();
  phone.network.offline = true;
  for (const questionId of ['q0', 'q1', 'q2'])
    await finishPractice(phone, questionId);
  await clock.advance(0);
  phone.network.offline = false;
  await finishPractice(phone, 'q3');
  await clock.advance(0);
  expect(await storedAttempts()).toHaveLength(4);
});

test.each([
  ['server_error', { delayed: true, serverFailed: true, refused: 0 }],
  ['invalid_request', { delayed: false, serverFailed: false, refused: 1 }],
])(
  'a write that always meets %s stays on the phone and holds up no other',
  async (refuse, status) => {
    const { phone, clock, storedAttempts } = await openSchool();
    phone.network.inject({
      on: call => call.args[0]?.questionIds?.[0] === 'q0',
      refuse,
    });
    for (const questionId of ['q0', 'q1', 'q2'])
      await finishPractice(phone, questionId);
    await clock.advance(MINUTE);
    await phone.refresh();
    expect(await storedAttempts()).toHaveLength(2);
    expect(phone.attempts).toHaveLength(3);
    expect(phone.outbox).toEqual({ unsent: 1, ...status });
  },
);

test('retries back off, and a return to the foreground cuts the wait short', async () => {
  const { phone, clock } = await openSchool();
  phone.network.inject({ on: 'putAttempt', refuse: 'unavailable' });
  await finishPractice(phone, 'q0');
  await clock.advance(5 * MINUTE);
  expect(phone.network.writeQueue.length).toBeGreaterThan(5);
  expect(phone.network.writeQueue.length).toBeLessThan(16);
  phone.network.heal();
  phone.setForeground(false);
  phone.setForeground(true);
  await clock.advance(0);
  expect(phone.outbox.unsent).toBe(0);
});

test('a slow refetch undoes no change made here, even one already acknowledged', async () => {
  const { phone, clock } = await openSchool();
  const id = await finishPractice(phone, 'q0');
  await clock.advance(0);
  const { sync, favorites, profile, attempts } = phone.account;
  phone.network.inject({
    on: ['listFavorites', 'getProfile', 'listAttemptChanges'],
    replyDelayMs: 3000,
  });
  const refetches = [
    sync.pull.favorites(),
    sync.pull.profile(),
    sync.pull.attempts(),
  ];
  await clock.advance(1000);
  favorites.put({
    uid: '',
    questionId: 'q1',
    addedAt: '2027-01-12T08:00:00.000Z',
    dataEpoch: 0,
  });
  profile.setLanguage('en');
  attempts.remove(attempts.find(id));
  await clock.advance(3000);
  await Promise.all(refetches);
  expect([...favorites.store.getState().keys()]).toEqual(['q1']);
  expect(phone.runtime.preferences.store.getState().language).toBe('en');
  expect(phone.attempts).toEqual([]);
});

test('a route that a proxy blocks keeps its backoff, and the app stays online', async () => {
  const { phone, clock } = await openSchool();
  const id = await phone.startExam();
  const changes: boolean[] = [];
  phone.runtime.presence.store.subscribe(({ online }) => changes.push(online));
  phone.network.inject({ on: 'putAttempt', refuse: 'unreachable' });
  await phone.answer(id, [0]);
  await clock.advance(5 * MINUTE);
  expect(changes).toEqual([false, true]);
  expect(phone.network.writeQueue.length).toBeLessThan(20);

  phone.network.inject({ refuse: 'unreachable' });
  await clock.advance(MINUTE);
  expect(changes).toEqual([false, true, false]);
});
