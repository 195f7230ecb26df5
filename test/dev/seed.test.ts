import { sql } from 'kysely';
import { historyOf } from '../../core/analysis/history';
import { onFullScale } from '../../core/examFormat';
import type { Attempt } from '../../core/records/attempt';
import { accuracyPercent, tallyAttempt } from '../../core/scoring';
import { sampleContent } from '../../dev/content';
import { seedDatabase } from '../../dev/database/seed';
import { anonymousApi, signedInApi } from '../../dev/samples/connections';
import { SAMPLE_CANDIDATE, SAMPLE_STUDENT } from '../../dev/samples/logins';
import { enrol } from '../../server/staff/enrolment';
import { connectHttpApi } from '../../src/services/api/httpApi';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';

describe('an empty database', () => {
  let server: TestServer;

  async function signIn(login = SAMPLE_STUDENT) {
    const connect = connectHttpApi(server.url);
    const api = signedInApi(connect, await anonymousApi(connect).login(login));
    const attempts = (await api.listAttemptChanges(0, 50)) as Attempt[];
    return { api, history: historyOf(attempts) };
  }

  beforeAll(async () => {
    server = await startTestServer();
    await seedDatabase(server.db);
  });
  afterAll(() => server.stop());

  test('gets a free candidate with no history', async () => {
    const { api, history } = await signIn(SAMPLE_CANDIDATE);
    expect(history).toEqual([]);
    expect(await api.getProfile()).toMatchObject({ enrolled: false });
  });

  test('gets a student who rises from about 70 to about 95', async () => {
    const scores = (await signIn()).history
      .filter(attempt => attempt.kind === 'simulation')
      .map(attempt => onFullScale(attempt.score, attempt.questionIds.length));
    expect(scores).toHaveLength(6);
    expect(Math.abs(scores[0]! - 70)).toBeLessThan(4);
    expect(Math.abs(scores[5]! - 95)).toBeLessThan(4);
  });

  test('gets a student whose weakest subject is neurology', async () => {
    const { history } = await signIn();
    const sat = {
      questionIds: history.flatMap(attempt => attempt.questionIds),
      answers: history.flatMap(attempt => attempt.answers),
    };
    const ranking = sampleContent.subjects
      .map(({ id, name }) => {
        const questions = sampleContent.questions.filter(
          q => q.subjectId === id,
        );
        const keys = new Map(questions.map(q => [q.id, q]));
        return { name, percent: accuracyPercent(tallyAttempt(sat, keys)) };
      })
      .sort((a, b) => a.percent - b.percent);
    expect(ranking[0]!.name).toMatch(/^Neurologia/);
    expect(ranking[0]!.percent).toBeLessThan(50);
    expect(ranking.at(-1)!.percent).toBeGreaterThan(70);
  });

  test('keeps what the sample student has deleted when it is seeded again', async () => {
    const { api } = await signIn();
    const [goal] = await api.listGoals();
    await api.deleteGoal(goal!.id);
    expect(await seedDatabase(server.db)).toBe(true);
    expect(await api.listGoals()).toEqual([]);
  });
});

test("a database with a school's data, or another program's, is left alone", async () => {
  const { db, drop } = await createTestDatabase();
  try {
    await enrol(db, ['iscritto@scuola.example']);
    expect(await seedDatabase(db)).toBe(false);

    await db.deleteFrom('enrolments').execute();
    await sql`create table invoices as select 1 as id`.execute(db);
    expect(await seedDatabase(db)).toBe(false);

    expect(await db.selectFrom('users').select('uid').execute()).toEqual([]);
    expect(await db.selectFrom('subjects').select('id').execute()).toEqual([]);
  } finally {
    await drop();
  }
});
