import fc from 'fast-check';
import { changesOf } from '../../core/sitting/answerLog';
import { MINUTE } from '../support/time';
import { CANDIDATE, openSchool } from './school';

const RUNS = Number(process.env.CONVERGENCE_RUNS ?? 300);
const PAPER_SIZE = 4;

const fault = fc.oneof(
  fc.record({
    refuse: fc.constantFrom('unreachable', 'unavailable', 'server_error'),
  }),
  fc.record({ loseReply: fc.constant(true) }),
  fc.record({ delayMs: fc.nat(8000), replyDelayMs: fc.nat(8000) }),
  fc.record({ repeatAfterMs: fc.nat(20_000) }),
);

const action = (weight: number, name: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    name: fc.constant(name),
    on: fc.nat(1),
    pick: fc.nat(5),
    thenMs: fc.nat(2000),
    ...fields,
  }),
});

const scenario = fc.array(
  fc.oneof(
    action(14, 'answer', {
      position: fc.nat(PAPER_SIZE - 1),
      option: fc.option(fc.nat(4)),
    }),
    action(3, 'startExam'),
    action(1, 'startPractice'),
    action(2, 'submit'),
    action(1, 'remove'),
    action(1, 'star'),
    action(4, 'refresh'),
    action(2, 'restart'),
    action(3, 'airplaneMode'),
    action(3, 'injectFault', { fault }),
    action(1, 'expireTokens'),
    action(1, 'setClock', { minutes: fc.integer({ min: -240, max: 240 }) }),
    action(1, 'sleep', { minutes: fc.nat(150) }),
  ),
  { minLength: 10, maxLength: 50, size: 'max' },
);

const holds = (changes, { position, option, stamp }) =>
  changes.some(
    each =>
      each.position === position && each.answer === option && each.at === stamp,
  );

const endMsOf = ({ submittedAt, startedAt }) =>
  submittedAt === null
    ? Infinity
    : Date.parse(submittedAt) - Date.parse(startedAt);

/** What the users did, kept apart from how phones and server join their copies. */
class Model {
  given = [];
  ends = new Map<string, number>();
  started = new Set<string>();
  deletions = [];

  constructor(private readonly phones) {}

  noteDeletion(shown) {
    const uploads = this.phones
      .flatMap(phone => phone.network.calls)
      .filter(
        ({ name, outcome }) => name === 'putAttempt' && outcome === 'done',
      )
      .map(({ args }) => args[0]);
    this.deletions.push({
      id: shown.id,
      seen: changesOf(shown),
      stored: uploads.filter(({ id }) => id === shown.id).flatMap(changesOf),
    });
  }

  /** Both when another phone's answers raced the deletion to the server. */
  fates(id: string): ('kept' | 'gone')[] {
    const given = this.given.filter(each => each.id === id);
    const stands = answer =>
      answer.stamp <= (this.ends.get(id) ?? Infinity) &&
      given.every(
        each =>
          each === answer ||
          each.position !== answer.position ||
          each.stamp < answer.stamp,
      );
    const unseenAt = ({ seen }) =>
      given.filter(
        ({ position, option }) =>
          option !== null &&
          !seen.some(
            each => each.position === position && each.answer === option,
          ),
      );
    const deletions = this.deletions.filter(each => each.id === id);
    if (deletions.some(each => unseenAt(each).length === 0)) return ['gone'];
    const allTooLate = deletions.every(each =>
      unseenAt(each).some(
        answer => stands(answer) && holds(each.stored, answer),
      ),
    );
    return allTooLate ? ['kept'] : ['kept', 'gone'];
  }

  noteEnds(phone) {
    for (const attempt of phone.attempts) {
      const earliest = this.ends.get(attempt.id) ?? Infinity;
      this.ends.set(attempt.id, Math.min(endMsOf(attempt), earliest));
    }
  }

  /**
   * More than one only when two phones stamped the same millisecond, or when a
   * deleted copy may have taken its unsent answers and its end with it.
   */
  latestAnswers(attempt, position) {
    const { id, kind } = attempt;
    const deletions = this.deletions.filter(each => each.id === id);
    const examEndMs =
      deletions.length > 0 ? endMsOf(attempt) : this.ends.get(id);
    const endMs = kind === 'practice' ? Infinity : examEndMs;
    const inTime = this.given.filter(
      each =>
        each.id === id && each.position === position && each.stamp <= endMs,
    );
    const sent = inTime.filter(
      each => !deletions.some(({ seen }) => holds(seen, each)),
    );
    const latest = Math.max(...sent.map(each => each.stamp));
    return inTime
      .filter(each => each.stamp >= latest)
      .map(each => each.option)
      .concat(sent.length === 0 ? [null] : []);
  }
}

function actionsOn({ backend, clock }, phone, model: Model, pick: number) {
  const { sittings, attempts, favorites, papers } = phone.account;
  const oneOf = list => list[pick % list.length];
  const running = oneOf(attempts.store.getState().running);
  return {
    answer({ position, option }) {
      if (!running || running.answers[position] === option) return;
      sittings.goTo(running.id, position);
      sittings.answer(running.id, position, option);
      const { id, state, answers, changedAt } = attempts.find(running.id);
      if (state !== 'in_progress') return;
      expect(answers[position]).toBe(option);
      expect(changedAt[position]).toBeGreaterThan(
        Math.max(...running.changedAt.map(at => at ?? -1)),
      );
      model.given.push({ id, position, option, stamp: changedAt[position] });
    },
    startExam() {
      const known = phone.attempts.map(attempt => attempt.id);
      const { id } = sittings.startSimulation(
        oneOf([...papers.store.getState().papers.values()]).simulation,
      );
      if (!known.includes(id)) model.started.add(id);
      sittings.attend({ attemptId: id, onQuestion: true });
    },
    startPractice() {
      const questionIds = ['q0', 'q1', 'q2', 'q3'];
      const { id } = sittings.startPractice({
        questionIds,
        filter: null,
        feedback: 'end',
      });
      questionIds.forEach((_, position) => sittings.goTo(id, position));
      sittings.answer(id, 0, 0);
      model.started.add(id);
      model.given.push({ id, position: 0, option: 0, stamp: 0 });
    },
    submit: () => running && sittings.submit(running.id),
    remove() {
      const finished = oneOf(attempts.store.getState().history);
      if (!finished) return;
      attempts.remove(finished);
      model.noteDeletion(finished);
    },
    star() {
      const questionId = `q${pick % 2}`;
      if (favorites.store.getState().has(questionId))
        favorites.remove(questionId);
      else
        favorites.put({
          uid: '',
          questionId,
          addedAt: new Date(clock.now()).toISOString(),
          dataEpoch: 0,
        });
    },
    refresh: () => void phone.refresh().catch(() => {}),
    restart: () => phone.launch(),
    airplaneMode: () => phone.setOffline(!phone.network.offline),
    injectFault: step =>
      phone.network.inject({ ...step.fault, times: 1 + pick }),
    expireTokens: () =>
      pick < 4 ? backend.expireAccessTokens() : backend.expireSessions(),
    setClock: ({ minutes }) => (phone.clockErrorMs = minutes * MINUTE),
    sleep: ({ minutes }) => clock.jump(minutes * MINUTE),
  };
}

async function play(steps) {
  const school = await openSchool({ paperSize: PAPER_SIZE });
  const phones = [school.phone, await school.newPhone()];
  const model = new Model(phones);
  for (const phone of phones)
    await Promise.all(['first', 'second'].map(id => phone.download(id)));
  model.started.add(await phones[0].startExam());
  await phones[1].refresh();

  async function pass(ms: number) {
    await school.clock.advance(ms);
    while (phones.some(phone => !phone.account)) {
      const signedOut = phones.find(phone => !phone.account);
      signedOut.network.heal();
      await signedOut.signIn(CANDIDATE);
      await school.clock.advance(0);
    }
    phones.forEach(phone => model.noteEnds(phone));
  }

  for (const step of steps) {
    const phone = phones[step.on];
    await actionsOn(school, phone, model, step.pick)[step.name](step);
    if (phone.account) model.noteEnds(phone);
    await pass(step.thenMs);
  }

  // Open practices, and a second exam, reach the server only once they end.
  const firstExamId = [...model.started][0];
  for (const phone of phones) {
    phone.attempts
      .filter(({ id, kind }) => kind === 'practice' || id !== firstExamId)
      .forEach(({ id }) => phone.account.sittings.submit(id));
    model.noteEnds(phone);
  }
  // The network recovers, and nobody touches anything.
  phones.forEach(phone => phone.network.heal());
  for (let round = 0; round < 3; round++) {
    await school.clock.jump(2 * MINUTE);
    await pass(0);
  }
  await Promise.allSettled(phones.map(phone => phone.refresh()));
  await pass(0);
  for (const phone of phones) await phone.refresh();
  await pass(0);
  for (const phone of phones) await phone.refresh();
  return { phones, model, server: await school.newPhone() };
}

const viewOf = phone => ({
  unsent: phone.outbox.unsent,
  starred: [...phone.account.favorites.store.getState().keys()].sort(),
  attempts: Object.fromEntries(
    phone.attempts.map(
      ({ id, answers, changedAt, state, submittedAt, score }) => [
        id,
        { answers, changedAt, state, submittedAt, score: submittedAt && score },
      ],
    ),
  ),
});

test(
  'whatever happens, two phones and the server end with the latest answer given in time',
  async () => {
    // The backoff's jitter is the only chance that the seed does not cover.
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    await fc
      .assert(
        fc.asyncProperty(scenario, async steps => {
          const { phones, model, server } = await play(steps);
          phones.forEach(phone =>
            expect(viewOf(phone)).toEqual(viewOf(server)),
          );
          const kept = server.attempts.map(attempt => attempt.id);
          expect([...model.started]).toEqual(expect.arrayContaining(kept));
          for (const id of model.started) {
            expect(model.fates(id)).toContain(
              kept.includes(id) ? 'kept' : 'gone',
            );
          }
          for (const attempt of server.attempts) {
            attempt.answers.forEach((answer, position) =>
              expect(model.latestAnswers(attempt, position)).toContain(answer),
            );
          }
        }),
        { numRuns: RUNS },
      )
      .finally(() => jest.restoreAllMocks());
  },
  RUNS * 500,
);
