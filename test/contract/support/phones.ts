import { randomUUID } from 'node:crypto';
import type { SignIn } from '../../../core/records/account';
import type { AuthoredSimulation } from '../../../core/records/content';
import { blankAttempt } from '../../../core/sitting/answerSheet';
import type { ConnectApi } from '../../../src/services/api/Api';
import type { Content } from '../../memoryApi';
import { spiedTokens } from '../../support/spiedTokens';

/** What a test can do to either backend from outside the `Api`. */
export interface Backend {
  connect: ConnectApi;
  clock: { now(): number; advance(ms: number): void };
  mails: { to: string }[];
  lastCode(email: string): string;
  publish(content: Content): unknown;
  enrol(email: string): unknown;
  unenrol(email: string): unknown;
  stop?(): Promise<void>;
}

export const PASSWORD = 'turno di notte';
export const newEmail = () => `${randomUUID()}@example.org`;

export const guestOf = ({ connect }: Backend) =>
  connect({ tokens: null, onReachability() {} });

function phoneOn(backend: Backend, { profile, ...first }: SignIn) {
  const tokens = spiedTokens(first);
  const api = backend.connect({ tokens, onReachability() {} });
  const { uid, email, dataEpoch } = profile;
  const now = () => new Date(backend.clock.now()).toISOString();
  const sitting = (questionIds: string[], paper?: AuthoredSimulation) =>
    blankAttempt({
      id: randomUUID(),
      uid,
      dataEpoch,
      questionIds,
      simulationId: paper?.id ?? null,
      durationMin: paper?.durationMin ?? null,
      startedAt: now(),
      filter: paper ? null : { subjectIds: [], topicIds: [], source: 'all' },
      feedback: 'end',
    });

  // The `new…` records are made as on a phone, and not yet sent.
  return {
    api,
    tokens,
    profile,
    uid,
    email,
    attempts: (since = 0) => api.listAttemptChanges(since, 100),
    lastCode: () => backend.lastCode(email),
    unlock: (paper: AuthoredSimulation) =>
      api.checkPassword(paper.id, paper.passwordHash),
    newSitting: (paper: AuthoredSimulation) =>
      sitting(paper.questionIds, paper),
    newPractice: (...questionIds: string[]) => sitting(questionIds),
    newFavorite: (questionId: string) => ({
      uid,
      dataEpoch,
      questionId,
      addedAt: now(),
    }),
    newGoal: () => ({
      id: randomUUID(),
      uid,
      dataEpoch,
      specialization: 'Pediatria',
      city: "L'Aquila",
      location: 'San Salvatore',
      targetScore: 100.25,
      createdAt: now(),
    }),
  };
}
export type Phone = ReturnType<typeof phoneOn>;

export async function newCandidate(backend: Backend, email = newEmail()) {
  return phoneOn(
    backend,
    await guestOf(backend).register({ email, password: PASSWORD }),
  );
}

export async function newStudent(backend: Backend) {
  const phone = await newCandidate(backend);
  await backend.enrol(phone.email);
  await phone.api.confirmEmail(await phone.lastCode());
  return phone;
}

export async function secondPhone(
  backend: Backend,
  { email }: Phone,
  password = PASSWORD,
) {
  return phoneOn(backend, await guestOf(backend).login({ email, password }));
}
