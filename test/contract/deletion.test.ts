import { MINUTE } from '../support/time';
import { onBothBackends } from './support/backends';
import { RIGHT, shortPaper, WRONG } from './support/content';
import { outcome } from './support/outcome';
import {
  newCandidate,
  newStudent,
  PASSWORD,
  secondPhone,
  type Phone,
} from './support/phones';
import { finished, shifted } from './support/sittings';

/** One record of each kind, as a phone's outbox would hold them. */
const workOf = (phone: Phone) => ({
  attempt: finished(phone.newPractice('free-1'), [RIGHT]),
  goal: phone.newGoal(),
  favorite: phone.newFavorite('free-1'),
});
type Work = ReturnType<typeof workOf>;

const send = ({ api }: Phone, work: Work, fields = {}) =>
  Promise.all(
    [
      api.putAttempt({ ...work.attempt, ...fields }),
      api.putGoal({ ...work.goal, ...fields }),
      api.putFavorite({ ...work.favorite, ...fields }),
    ].map(outcome),
  );
const recordsOf = async ({ api, attempts }: Phone) =>
  (
    await Promise.all([
      attempts(),
      api.listGoals(),
      api.listFavorites(),
      api.listQuestionStats(),
    ])
  )
    .flat()
    .filter(record => !('deleted' in record));

const ALL_TAKEN = ['done', 'done', 'done'];
const ALL_DROPPED = ['deleted', 'deleted', 'deleted'];

onBothBackends(backend => {
  let phone: Phone;
  let work: Work;
  beforeEach(async () => {
    phone = await newCandidate(backend);
    work = workOf(phone);
  });

  test.each(['after', 'before'])(
    'an attempt or goal deleted %s its first upload never comes back',
    async when => {
      if (when === 'after') await send(phone, work);
      await phone.api.deleteAttempt(work.attempt.id);
      await phone.api.deleteGoal(work.goal.id);

      expect(await send(phone, work)).toEqual(['deleted', 'deleted', 'done']);
      expect(
        await outcome(phone.api.patchGoal(work.goal.id, { city: 'Bari' })),
      ).toBe('deleted');
      expect(await recordsOf(phone)).toEqual([work.favorite]);
    },
  );

  test('an id in capitals names the same attempt or goal, also once deleted', async () => {
    const capitals = {
      ...work,
      attempt: { ...work.attempt, id: work.attempt.id.toUpperCase() },
      goal: { ...work.goal, id: work.goal.id.toUpperCase() },
    };
    await send(phone, work);
    const records = await recordsOf(phone);
    expect(await send(phone, capitals)).toEqual(ALL_TAKEN);
    expect(await recordsOf(phone)).toEqual(records);
    expect(await phone.api.patchGoal(capitals.goal.id, {})).toEqual(work.goal);

    await phone.api.deleteAttempt(capitals.attempt.id);
    await phone.api.deleteGoal(capitals.goal.id);
    expect(await send(phone, work)).toEqual(['deleted', 'deleted', 'done']);
  });

  test('nothing that another user writes or deletes under the same ids touches mine', async () => {
    await send(phone, work);
    const mine = await recordsOf(phone);
    const other = await newCandidate(backend);
    expect(await recordsOf(other)).toEqual([]);

    await send(other, work, { answers: [WRONG], city: 'Bari' });
    await other.api.deleteAttempt(work.attempt.id);
    await other.api.deleteGoal(work.goal.id);
    await other.api.deleteFavorite(work.favorite.questionId);
    await other.api.eraseData();
    await other.api.eraseAccount(PASSWORD);
    expect(mine).toHaveLength(4);
    expect(await recordsOf(phone)).toEqual(mine);
  });

  test('"Delete my data" keeps the account, and another phone hears of it and brings nothing back', async () => {
    const tablet = await secondPhone(backend, phone);
    await send(phone, work);
    const [{ id, revision }] = await tablet.attempts();

    expect(await phone.api.eraseData()).toEqual({
      ...phone.profile,
      dataEpoch: 1,
    });
    expect(await tablet.attempts(revision)).toMatchObject([
      { id, deleted: true },
    ]);
    backend.clock.advance(MINUTE);
    expect(await send(tablet, work)).toEqual(ALL_DROPPED);
    expect(await send(tablet, workOf(tablet))).toEqual(ALL_DROPPED);
    expect(await recordsOf(tablet)).toEqual([]);
  });

  test('new work is told by its counter, however slow the phone’s clock', async () => {
    backend.clock.advance(MINUTE);
    const { dataEpoch } = await phone.api.eraseData();
    const attempt = shifted(phone.newPractice('free-1'), -600 * MINUTE);

    expect(await send(phone, { ...work, attempt }, { dataEpoch })).toEqual(
      ALL_TAKEN,
    );
  });

  test('a paper downloaded before "Delete my data" can still be sat', async () => {
    await phone.unlock(shortPaper);
    const { dataEpoch } = await phone.api.eraseData();
    const sitting = { ...phone.newSitting(shortPaper), dataEpoch };

    expect(await outcome(phone.api.putAttempt(sitting))).toBe('done');
  });

  test('a write without the counter is judged by its own date', async () => {
    backend.clock.advance(2 * MINUTE);
    await phone.api.eraseData();
    backend.clock.advance(MINUTE);
    const uncounted = { dataEpoch: undefined };

    expect(await send(phone, work, uncounted)).toEqual(ALL_DROPPED);
    expect(await send(phone, workOf(phone), uncounted)).toEqual(ALL_TAKEN);
  });

  test('"Delete account" needs the password, and then leaves nothing', async () => {
    const tablet = await secondPhone(backend, phone);
    await send(phone, work);
    expect(await outcome(phone.api.eraseAccount('errata'))).toBe(
      'wrong_password',
    );
    expect(await recordsOf(phone)).toHaveLength(4);

    await phone.api.eraseAccount(PASSWORD);
    expect(await outcome(secondPhone(backend, phone))).toBe(
      'wrong_credentials',
    );
    const successor = await newCandidate(backend, phone.email);
    expect(await send(tablet, work)).toEqual(Array(3).fill('signed_out'));
    expect(await recordsOf(successor)).toEqual([]);
  });

  test('an enrolment goes with the account only if its address was confirmed', async () => {
    const student = await newStudent(backend);
    await backend.enrol(phone.email);
    for (const [leaver, enrolled] of [
      [student, false],
      [phone, true],
    ] as const) {
      await leaver.api.eraseAccount(PASSWORD);
      const { api, lastCode } = await newCandidate(backend, leaver.email);

      expect(await api.confirmEmail(lastCode())).toMatchObject({ enrolled });
    }
  });
});
