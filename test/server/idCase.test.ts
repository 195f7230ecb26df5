import { endSimulation } from '../../core/sitting/answerSheet';
import {
  answeredRight,
  newGoal,
  newSitting,
  serverWithPaper,
  userForEachTest,
} from './support';

const LOWER = 'abcdef01-2345-4678-8abc-def012345678';
const UPPER = LOWER.toUpperCase();

const server = serverWithPaper();
const user = userForEachTest(server);
const call = async (route: string, body?: unknown) =>
  (await user.call(route, body)).body;

describe.each([
  [UPPER, LOWER],
  [LOWER, UPPER],
])('sent as %s and then as %s', (first, later) => {
  test('an attempt is one record, under its first spelling', async () => {
    const sitting = { ...newSitting(), id: later };
    await call('PUT /attempts', { ...answeredRight(sitting, 0), id: first });
    await call('PUT /attempts', answeredRight(sitting, 1));
    await call('PUT /attempts', endSimulation(sitting, 60_000));
    expect(await call('GET /attempts')).toMatchObject([
      { id: first, score: 2 },
    ]);

    await call(`DELETE /attempts/${later}`);
    await call(`DELETE /attempts/${first}`);
    expect(await call('GET /attempts?since=0')).toMatchObject([
      { id: first, deleted: true },
    ]);
    expect((await call('PUT /attempts', sitting)).code).toBe('deleted');
  });

  test('a goal is one record, under its first spelling', async () => {
    const goal = { ...newGoal(), id: later };
    await call('POST /goals', { ...goal, id: first });
    await call('POST /goals', { ...goal, city: 'Bari' });
    await call(`PATCH /goals/${later}`, { targetScore: 90 });
    expect(await call('GET /goals')).toMatchObject([
      { id: first, city: 'Bari', targetScore: 90 },
    ]);

    await call(`DELETE /goals/${later}`);
    expect(await call('GET /goals')).toEqual([]);
    expect((await call('POST /goals', goal)).code).toBe('deleted');
  });
});

test.each([
  ['attempts', 'PUT', () => newSitting(null), { position: 1 }],
  ['goals', 'POST', newGoal, { city: 'Bari' }],
])(
  '%s that release 1.0 stored under two spellings stay apart',
  async (table, method, create, change) => {
    const [route, twin] = [`${method} /${table}`, create()];
    await call(route, { ...create(), id: UPPER });
    await call(route, twin);
    await server.db.pool.query(`update ${table} set id = $1 where id = $2`, [
      LOWER,
      twin.id,
    ]);

    await call(`DELETE /${table}/${UPPER}`);
    await call(route, { ...twin, ...change, id: LOWER });
    expect(await call(`GET /${table}`)).toMatchObject([
      { ...change, id: LOWER },
    ]);
  },
);
