import { simulationToReopen } from '../../core/sitting/overview';
import { MINUTE } from '../support/time';
import { CANDIDATE, openSchool, question } from './school';

async function sit(phone, answers, simulationId = 'first') {
  const id = await phone.startExam(simulationId);
  await phone.answer(id, answers);
  phone.account.sittings.submit(id);
  return id;
}

test('an exam begun on one phone resumes on the other, and ends on both', async () => {
  const { phone, clock, newPhone } = await openSchool();
  const id = await phone.startExam();
  await phone.answer(id, [0, 1]);
  phone.account.sittings.goTo(id, 5);
  phone.setForeground(false);
  await clock.advance(0);

  const other = await newPhone();
  expect(other.attempts).toMatchObject([
    { id, position: 5, state: 'in_progress' },
  ]);
  other.account.sittings.answer(id, 5, 0);
  other.account.sittings.submit(id);
  await clock.advance(1000);
  await phone.answer(id, [3]);
  expect(phone.attempts).toMatchObject([{ state: 'submitted', score: 1.75 }]);
  expect(phone.attempts).toEqual(other.attempts);
});

test('two exams started offline on two phones are both kept', async () => {
  const { phone, clock, newPhone, storedAttempts } = await openSchool();
  const other = await newPhone();
  await other.download('second');
  other.setOffline(true);
  const second = await other.startExam('second');
  await phone.startExam('first');
  other.setOffline(false);
  await other.answer(second, [0, 0]);
  await other.refresh();
  expect(simulationToReopen(other.attempts.toReversed()).id).toBe(second);
  other.account.sittings.submit(second);
  await clock.advance(MINUTE);
  expect(await storedAttempts()).toMatchObject([
    { id: second, score: 2 },
    { state: 'in_progress' },
  ]);
});

test('a refresh brings deletions, new scores, keys and wording', async () => {
  const { phone, clock, newPhone, publish } = await openSchool();
  const kept = await sit(phone, [1]);
  const deleted = await sit(phone, [0], 'second');
  await clock.advance(0);
  const other = await newPhone();
  await clock.advance(1000);

  const { attempts } = phone.account;
  attempts.remove(attempts.find(deleted));
  publish(question(0, { correctIndex: 1, stem: 'Corretta' }));
  await clock.advance(0);
  await other.refresh();
  expect(other.attempts).toMatchObject([{ id: kept, score: 1 }]);
  expect(other.account.texts.keys.get('q0').correctIndex).toBe(1);
  expect(other.account.texts.store.getState().peek('q0').stem).toBe('Corretta');
  const [since] = other.network.calls.findLast(
    call => call.name === 'listAttemptChanges',
  ).args;
  expect(since).toBeGreaterThan(0);
});

test('a changed key and the score that it changes arrive together', async () => {
  const { phone, clock, publish } = await openSchool();
  const id = await phone.startExam();
  await phone.answer(id, [1]);
  const { sittings, sync, texts } = phone.account;
  for (const [key, score, fetchOne] of [
    [1, 1, () => sittings.submit(id)],
    [2, -0.25, sync.pull.attempts],
    [1, 1, sync.pull.index],
  ] as const) {
    publish(question(0, { correctIndex: key }));
    await fetchOne();
    await clock.advance(0);
    expect(texts.keys.get('q0').correctIndex).toBe(key);
    expect(phone.attempts).toMatchObject([{ score }]);
  }
});

test('an old queue brings back nothing from before "Delete my data"', async () => {
  const { phone, clock, newPhone, storedAttempts } = await openSchool();
  await sit(phone, [0]);
  await clock.advance(0);
  phone.setOffline(true);
  await sit(phone, [1]);
  await (await newPhone()).account.profile.eraseData();

  phone.setOffline(false);
  await clock.advance(MINUTE);
  expect(phone.attempts).toEqual([]);
  const later = await sit(phone, [0]);
  await clock.advance(0);
  expect(await storedAttempts()).toMatchObject([{ id: later }]);
});

test('an exam unlocked after a "Delete my data" elsewhere is kept', async () => {
  const { phone, clock, newPhone, storedAttempts } = await openSchool();
  await (await newPhone()).account.profile.eraseData();
  await sit(phone, [0]);
  await clock.advance(0);
  expect(await storedAttempts()).toMatchObject([{ score: 1 }]);
});

test('enrolling brings the rest of the bank', async () => {
  const { phone, backend, publish } = await openSchool();
  publish(question(90, { free: false }));
  publish(question(91));
  await phone.refresh();
  expect(phone.account.texts.keys.get('q90')).toBeUndefined();
  backend.enrol(CANDIDATE);
  await phone.account.profile.confirmEmail(backend.lastCode(CANDIDATE));
  await phone.refresh();
  expect(phone.account.texts.keys.get('q90')).toBeDefined();
});

describe('deleting a copy that ran out on an offline phone', () => {
  async function runOutOffline(answersElsewhere: number[]) {
    const school = await openSchool();
    const { phone, clock, newPhone } = school;
    const id = await phone.startExam();
    await phone.answer(id, [0]);
    phone.setOffline(true);
    const other = await newPhone();
    await other.answer(id, answersElsewhere);
    other.account.sittings.submit(id);
    await clock.advance(0);
    await clock.jump(211 * MINUTE);
    const [shown] = phone.attempts;
    expect(shown).toMatchObject({ state: 'expired_submitted', score: 1 });
    return { ...school, other, shown };
  }
  const WHOLE_PAPER = Array(12).fill(0);
  const WHOLE_ATTEMPT = [{ state: 'submitted', score: 12 }];

  test.each([
    ['reconnects', async () => {}],
    ['restarts, and then reconnects', phone => phone.launch()],
  ])(
    'spares what another phone went on to answer, when it %s',
    async (_, meanwhile) => {
      const { phone, clock, shown, storedAttempts } =
        await runOutOffline(WHOLE_PAPER);
      phone.account.attempts.remove(shown);
      await clock.advance(MINUTE);
      expect(phone.attempts).toEqual([]);
      await meanwhile(phone);

      phone.setOffline(false);
      await Promise.all([phone.refresh(), clock.advance(MINUTE)]);
      expect(await storedAttempts()).toMatchObject(WHOLE_ATTEMPT);
      expect(phone.attempts).toMatchObject(WHOLE_ATTEMPT);
      expect(phone.account.attempts.spared.getState()).toBe(true);
      expect(phone.outbox.unsent).toBe(0);
    },
  );

  test('spares answers that arrived behind the confirmation', async () => {
    const { phone, clock, shown, storedAttempts } =
      await runOutOffline(WHOLE_PAPER);
    phone.setOffline(false);
    await phone.refresh();
    phone.account.attempts.remove(shown);
    await clock.advance(MINUTE);
    expect(await storedAttempts()).toMatchObject(WHOLE_ATTEMPT);
    expect(phone.account.attempts.spared.getState()).toBe(true);
  });

  test('goes through when the other phone added no answer', async () => {
    const { phone, other, clock, shown } = await runOutOffline([]);
    phone.account.attempts.remove(shown);
    phone.setOffline(false);
    await clock.advance(MINUTE);
    await other.refresh();
    expect([phone.attempts, other.attempts]).toEqual([[], []]);
  });
});
