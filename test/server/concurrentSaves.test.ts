import { endSimulation } from '../../core/sitting/answerSheet';
import {
  answeredRight,
  newSitting,
  QUESTION_IDS,
  regrade,
  serverWithPaper,
  someoneWaits,
  statusCounts,
  times,
  userForEachTest,
} from './support';

const server = serverWithPaper();
const user = userForEachTest(server);

const save = (attempt: unknown) => user.call('PUT /attempts', attempt);
const stored = async (query = '') =>
  (await user.call(`GET /attempts${query}`)).body;

test('parallel copies of one sitting each keep their answer', async () => {
  const sitting = newSitting();
  const saveAnswer = (position: number) =>
    save(answeredRight(sitting, position));
  // The first half race to create the attempt, and the second to change it.
  const replies = [
    ...(await times(20, saveAnswer)),
    ...(await times(20, i => saveAnswer(20 + i))),
  ];
  expect(new Set(replies.map(({ body }) => body.revision)).size).toBe(40);
  expect(await stored()).toMatchObject([
    { answers: QUESTION_IDS.map(() => 0) },
  ]);
});

test('saves that race a submit are all scored', async () => {
  const sitting = newSitting();
  await save(sitting);
  await times(11, i =>
    save(i === 5 ? endSimulation(sitting, 60_000) : answeredRight(sitting, i)),
  );
  expect(await stored()).toMatchObject([{ state: 'submitted', score: 10 }]);
});

test('of simulations started at once, one runs', async () => {
  expect(statusCounts(await times(6, () => save(newSitting())))).toEqual({
    200: 1,
    409: 5,
  });
});

test('a phone that follows the cursor during parallel writes misses none', async () => {
  const seen = new Map();
  let since = 0;
  const pull = async () => {
    const page = await stored(`?since=${since}&limit=3`);
    for (const change of page) {
      seen.set(change.id, change.revision);
      since = change.revision;
    }
    return page.length;
  };
  let writing = true;
  const writes = times(12, async () => {
    const practice = newSitting(null);
    await save(practice);
    return (await save(answeredRight(practice, 0))).body;
  }).finally(() => (writing = false));

  while (writing) await pull();
  while (await pull());
  expect(seen).toEqual(
    new Map((await writes).map(({ id, revision }) => [id, revision])),
  );
});

test('saves that race "Delete my data" leave nothing', async () => {
  const sitting = newSitting();
  await save(sitting);
  await times(15, i => {
    if (i === 7) return user.call('DELETE /me/data');
    return save(i % 2 ? newSitting(null) : answeredRight(sitting, i));
  });
  expect(await stored()).toEqual([]);
  expect(await stored('?since=0')).toContainEqual(
    expect.objectContaining({ id: sitting.id, deleted: true }),
  );
});

test('a submit that arrives during a regrade is scored with the new key', async () => {
  const sitting = answeredRight(newSitting(), 38);
  await save(sitting);
  const trx = await server.db.startTransaction().execute();
  await regrade(trx, 'q38', 1);

  const carriedOn = answeredRight(sitting, 0);
  expect((await save(carriedOn)).status).toBe(200);
  const submit = save(endSimulation(carriedOn, 60_000));
  await someoneWaits(server.db);
  await trx.commit().execute();
  expect((await submit).body.score).toBe(0.75);
});

test('a regrade that arrives during a submit rescores it', async () => {
  const submitted = () =>
    endSimulation(answeredRight(newSitting(), 39), 60_000);
  await save(submitted());
  const slowWrite = await server.db.startTransaction().execute();
  await slowWrite.selectFrom('users').select('uid').forUpdate().execute();
  const submit = save(submitted());
  await someoneWaits(server.db);

  const regrading = server.db
    .transaction()
    .execute(trx => regrade(trx, 'q39', 1));
  await slowWrite.commit().execute();
  expect((await submit).body).toMatchObject({ score: 1, revision: 2 });
  expect((await regrading).moved).toBe(2);
  expect(await stored('?since=2')).toMatchObject([
    { score: -0.25, revision: 3 },
    { score: -0.25, revision: 4 },
  ]);
});
