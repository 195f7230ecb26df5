import { randomUUID } from 'node:crypto';
import type { Transaction } from 'kysely';
import { exposureAfter } from '../../core/access/questions';
import { hashPaperPassword } from '../../core/paperPassword';
import type { Attempt } from '../../core/records/attempt';
import { blankAttempt, withAnswer } from '../../core/sitting/answerSheet';
import {
  questionToRow,
  raiseContentRevision,
  simulationToRow,
} from '../../server/db/contentRows';
import type { Database } from '../../server/db/database';
import { rescoreAttempts } from '../../server/db/rescore';
import type { Tables } from '../../server/db/tables';
import { startTestServer, type TestServer } from '../support/testServer';

export const PASSWORD = 'turno di notte';
export const PAPER = 'prova';
export const PAPER_HASH = hashPaperPassword(PAPER, 'aula magna');
export const IMAGE = 'a'.repeat(64);
export const QUESTION_IDS = Array.from({ length: 40 }, (_, i) => `q${i}`);

/** One free paper, whose every key is A. */
export function publishPaper(db: Database) {
  return db.transaction().execute(async trx => {
    const revision = await raiseContentRevision(trx);
    const questions = QUESTION_IDS.map(id => ({
      id,
      subjectId: 'cardio',
      topicId: 'ecg',
      stem: `Domanda ${id}`,
      options: ['a', 'b', 'c', 'd', 'e'],
      correctIndex: 0,
      commentary: 'Commento',
      images: id === 'q0' ? [IMAGE] : [],
      free: true,
      published: true,
      revision,
    }));
    await trx
      .insertInto('subjects')
      .values({ id: 'cardio', name: 'Cardiologia' })
      .execute();
    await trx
      .insertInto('topics')
      .values({ subject_id: 'cardio', id: 'ecg', name: 'ECG' })
      .execute();
    await trx
      .insertInto('images')
      .values({
        hash: IMAGE,
        content_type: 'image/webp',
        bytes: Buffer.from('pixels'),
      })
      .execute();
    await trx
      .insertInto('questions')
      .values(
        questions.map(q => questionToRow(q, exposureAfter(undefined, q, 0))),
      )
      .execute();
    await trx
      .insertInto('simulations')
      .values(
        simulationToRow({
          id: PAPER,
          title: 'Prova',
          questionIds: QUESTION_IDS,
          durationMin: 60,
          passwordHash: PAPER_HASH,
          instructions: '',
          free: true,
          publishedAt: '2020-01-01T00:00:00Z',
        }),
      )
      .execute();
  });
}

/** A server with the paper published, for all the tests of a file. Its fields are there once they run. */
export function serverWithPaper() {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
    await publishPaper(server.db);
  });
  afterAll(() => server.stop());
  return server;
}

export async function regrade(
  trx: Transaction<Tables>,
  id: string,
  key: number,
) {
  const revision = await raiseContentRevision(trx);
  await trx
    .updateTable('questions')
    .set({ correct_index: key, revision })
    .where('id', '=', id)
    .execute();
  return rescoreAttempts(trx, [id]);
}

/** Plain HTTP. A route is written as `'PUT /attempts'`, and a string body goes as it is. */
export function httpClient(url: string, headers: Record<string, string> = {}) {
  return async (route: string, body?: unknown, extraHeaders = {}) => {
    const [method, path] = route.split(' ');
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...headers,
        ...extraHeaders,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  };
}

export function clientWithToken(url: string, accessToken: string) {
  return httpClient(url, { authorization: `Bearer ${accessToken}` });
}

export const newAddress = () => `${randomUUID()}@example.org`;

export async function newUser(url: string, language?: string) {
  const email = newAddress();
  const { body } = await httpClient(url)('POST /auth/register', {
    email,
    password: PASSWORD,
    language,
  });
  return {
    email,
    uid: body.profile.uid,
    accessToken: body.accessToken,
    refreshToken: body.refreshToken,
    call: clientWithToken(url, body.accessToken),
  };
}

export type User = Awaited<ReturnType<typeof newUser>>;

/** A user who has unlocked the paper. */
export async function newCandidate(url: string) {
  const user = await newUser(url);
  await user.call(`POST /simulations/${PAPER}/password-check`, {
    passwordHash: PAPER_HASH,
  });
  return user;
}

/** A new user for each test. */
export function userForEachTest(server: TestServer, create = newCandidate) {
  const user = {} as User;
  beforeEach(async () => {
    Object.assign(user, await create(server.url));
  });
  return user;
}

export function newSitting(simulationId: string | null = PAPER) {
  return blankAttempt({
    id: randomUUID(),
    uid: '',
    simulationId,
    questionIds: QUESTION_IDS,
    startedAt: new Date().toISOString(),
    durationMin: simulationId === null ? null : 60,
    filter: null,
    feedback: 'end',
    dataEpoch: 0,
  });
}

export function answeredRight(attempt: Attempt, position: number) {
  return withAnswer(attempt, position, 0, 1_000 * (position + 1));
}

export function newGoal() {
  return {
    id: randomUUID(),
    specialization: 'Pediatria',
    city: 'Padova',
    location: '',
    targetScore: 100,
    createdAt: new Date().toISOString(),
  };
}

/** Every row of every table, as text. */
export async function dump({ pool }: Database) {
  const tables = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const lines = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(
      `select t::text as line from ${tablename} t order by 1`,
    );
    lines.push(...rows.map(({ line }) => `${tablename} ${line}`));
  }
  return lines;
}

/** Resolves once a query of this database is waiting for a lock. */
export async function someoneWaits({ pool }: Database) {
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  while ((await pool.query(waiting)).rowCount === 0);
}

export function times<Result>(
  count: number,
  run: (i: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, i) => run(i)));
}

/** How many replies had each status. */
export function statusCounts(replies: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
