import { MINUTE } from '../support/time';
import { settle } from './manualClock';
import { openSchool } from './school';

const minutesUsed = (phone, id) =>
  phone.account.stopwatch.seconds.getState()[id] / 60;

test('an answer and the place in the paper outlive a kill in the same instant', async () => {
  const { phone } = await openSchool();
  const id = await phone.startExam();
  phone.setOffline(true);
  phone.account.sittings.goTo(id, 7);
  phone.account.sittings.answer(id, 7, 3);
  await settle();
  await phone.launch();
  expect(phone.attempts[0].position).toBe(7);
  expect(phone.attempts[0].answers[7]).toBe(3);
});

test('paging back and jumping about changes no answer', async () => {
  const { phone } = await openSchool();
  const id = await phone.startExam();
  const answers = [0, 1, 2, 3, 4, 0, 1, 2, 3, 4];
  await phone.answer(id, answers);
  [9, 8, 7, 0, 11, 4, 12, -1].forEach(position =>
    phone.account.sittings.goTo(id, position),
  );
  expect(phone.attempts[0]).toMatchObject({
    answers: [...answers, null, null],
    position: 4,
  });
});

test('a double tap on Start or on Submit makes one attempt', async () => {
  const { phone, clock, storedAttempts } = await openSchool();
  const id = await phone.startExam();
  expect(await phone.startExam()).toBe(id);
  await phone.answer(id, [0]);
  phone.account.sittings.submit(id);
  phone.account.sittings.submit(id);
  await clock.advance(0);
  expect(await storedAttempts()).toMatchObject([
    { id, state: 'submitted', score: 1 },
  ]);
});

test.each([
  ['before', []],
  ['after', ['in_progress']],
])(
  'dying just %s the first save never leaves a completed attempt',
  async (when, states) => {
    const { phone } = await openSchool();
    const { simulation } = await phone.download('first');
    phone.setOffline(true);
    phone.account.sittings.startSimulation(simulation);
    if (when === 'after') await settle();
    await phone.launch();
    expect(phone.attempts.map(attempt => attempt.state)).toEqual(states);
  },
);

test('the clock runs in the background, but not against the open question', async () => {
  const { phone, clock } = await openSchool();
  const id = await phone.startExam();
  await clock.jump(10 * MINUTE);
  phone.setForeground(false);
  await clock.jump(30 * MINUTE);
  phone.setForeground(true);
  expect(210 - minutesUsed(phone, id)).toBe(170);
  expect(Math.round(phone.attempts[0].spentMs[0] / MINUTE)).toBe(10);
});

test('a clock set back gains no time, and reopens nothing', async () => {
  const { phone, clock } = await openSchool();
  const id = await phone.startExam();
  await clock.jump(200 * MINUTE);
  phone.clockErrorMs = -60 * MINUTE;
  await phone.launch();
  expect(minutesUsed(phone, id)).toBe(200);
  await clock.jump(10 * MINUTE);
  phone.clockErrorMs = -120 * MINUTE;
  await phone.launch();
  expect(phone.attempts).toMatchObject([
    { state: 'expired_submitted', elapsedSec: 12_600 },
  ]);
});

test('an exam reopened days later has ended at its deadline, scored', async () => {
  const { phone, clock } = await openSchool();
  const id = await phone.startExam();
  phone.setOffline(true);
  await phone.answer(id, [0, 0, 1]);
  phone.kill();
  await clock.jump(5000 * MINUTE);
  await phone.launch();
  expect(phone.attempts).toMatchObject([
    {
      state: 'expired_submitted',
      submittedAt: '2027-01-12T11:30:00.000Z',
      score: 1.75,
    },
  ]);
  expect(phone.account.sittings.expired.getState().attemptId).toBe(id);
});

test('a tap that comes after the deadline is not counted', async () => {
  const { phone } = await openSchool();
  const id = await phone.startExam();
  phone.clockErrorMs = 211 * MINUTE;
  phone.account.sittings.answer(id, 0, 0);
  expect(phone.attempts).toMatchObject([
    { state: 'expired_submitted', score: 0 },
  ]);
});

test('a practice counts only the time spent in it', async () => {
  const { phone, clock } = await openSchool();
  const { id } = phone.account.sittings.startPractice({
    questionIds: ['q0'],
    filter: null,
    feedback: 'end',
  });
  const open = () =>
    phone.account.sittings.attend({ attemptId: id, onQuestion: true });
  const leave = open();
  await clock.advance(20_000);
  phone.setForeground(false);
  await clock.jump(MINUTE);
  phone.setForeground(true);
  await clock.advance(5_000);
  leave();
  await clock.jump(MINUTE);
  await phone.launch();
  open();
  await clock.advance(5_000);
  phone.account.sittings.submit(id);
  expect(phone.attempts).toMatchObject([
    { state: 'submitted', elapsedSec: 30 },
  ]);
});
