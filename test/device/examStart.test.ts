import { createExamStart } from '../../src/store/examStart';
import { MINUTE } from '../support/time';
import { PAPER_PASSWORD } from './phone';
import { openSchool, question } from './school';

async function openCountdown() {
  const { phone, clock } = await openSchool();
  const start = createExamStart('first', {
    ...phone.account,
    clock: phone.runtime.services.clock,
    presence: phone.runtime.presence.store,
  });
  const openedAt = clock.now();
  return {
    phone,
    clock,
    start,
    leave: start.run(),
    state: start.store.getState,
    async send(password = PAPER_PASSWORD) {
      start.type(password);
      void start.sendPassword();
      await clock.advance(0);
    },
    /** When each attempt started, in seconds from the opening of the screen. */
    startTimes: () =>
      phone.attempts.map(
        ({ startedAt }) => (Date.parse(startedAt) - openedAt) / 1000,
      ),
  };
}

test('the exam opens at 0:00 and no sooner, however often Start is tapped', async () => {
  const { clock, send, state, startTimes } = await openCountdown();
  await Promise.all([send(), send()]);
  await clock.advance(179_999);
  await send();
  expect(state()).toMatchObject({ countdownSec: 1, step: { name: 'ready' } });
  await clock.advance(MINUTE);
  expect(startTimes()).toEqual([180]);
});

test('a password typed but not sent is checked at 0:00', async () => {
  const { clock, start, startTimes } = await openCountdown();
  start.type(PAPER_PASSWORD);
  await clock.jump(3 * MINUTE);
  expect(startTimes()).toEqual([180]);
});

test.each([
  ['', 0],
  ['sbagliata', 1],
])(
  'with "%s" typed the countdown resets, and spends %i of the tries',
  async (typed, tries) => {
    const { phone, clock, start, state, startTimes } = await openCountdown();
    start.type(typed);
    await clock.jump(3 * MINUTE);
    await clock.jump(3 * MINUTE);
    expect(state()).toMatchObject({
      countdownSec: 180,
      wasReset: true,
      password: typed,
    });
    expect(
      phone.network.calls.filter(call => call.name === 'checkPassword'),
    ).toHaveLength(tries);
    expect(startTimes()).toEqual([]);
  },
);

test('the wait after five wrong passwords is counted down, and holds at 0:00', async () => {
  const { clock, send, start, state, startTimes } = await openCountdown();
  await clock.jump(160_000);
  for (let tries = 0; tries < 5; tries++) await send('sbagliata');
  expect(state().waitSec).toBe(60);
  start.type(PAPER_PASSWORD);
  await clock.advance(20_000);
  expect(state()).toMatchObject({ waitSec: 40, countdownSec: 180 });
  await clock.jump(3 * MINUTE);
  expect(startTimes()).toEqual([360]);
});

test('a download still running at 0:00 holds back the exam and its clock', async () => {
  const { phone, clock, send, startTimes } = await openCountdown();
  phone.network.inject({ on: 'getPaper', delayMs: 200_000 });
  await send();
  await clock.advance(4 * MINUTE);
  expect(startTimes()).toEqual([200]);
});

test('the exam waits for a locked phone, and keeps its full time', async () => {
  const { phone, clock, send, startTimes } = await openCountdown();
  await send();
  phone.setForeground(false);
  await clock.advance(10 * MINUTE);
  phone.setForeground(true);
  expect(startTimes()).toEqual([600]);
});

test.each(['retryDownload', 'goWithoutImages'])(
  'a missing image waits for the choice to %s',
  async choice => {
    const { phone, clock, send, start, state, startTimes } =
      await openCountdown();
    phone.folder.failingUrls.add(question(2).images[0]);
    await send();
    await clock.advance(4 * MINUTE);
    expect(state().step).toMatchObject({
      name: 'imagesFailed',
      images: { saved: 5, total: 6 },
    });
    phone.folder.failingUrls.clear();
    start[choice]();
    await clock.advance(0);
    expect(startTimes()).toEqual([240]);
    expect(phone.folder.files.size).toBe(choice === 'retryDownload' ? 6 : 5);
  },
);

test('a paper whose download was cut comes when the network is back', async () => {
  const { phone, clock, send, state } = await openCountdown();
  phone.network.inject({ on: 'getPaper', delayMs: 1000, times: 1 });
  await send();
  phone.setOffline(true);
  await clock.advance(5000);
  expect(state().step.name).toBe('questionsFailed');
  phone.setOffline(false);
  await clock.advance(0);
  expect(state().step.name).toBe('ready');
});

test('leaving creates no attempt, and keeps the download', async () => {
  const { phone, clock, send, leave, startTimes } = await openCountdown();
  phone.network.inject({ on: 'getPaper', delayMs: 1000 });
  await send();
  leave();
  await clock.advance(4 * MINUTE);
  expect(startTimes()).toEqual([]);
  expect(phone.account.papers.store.getState().papers.has('first')).toBe(true);
  expect(phone.folder.files.size).toBe(6);
});
