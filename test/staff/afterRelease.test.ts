import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { registerCandidate } from './candidate';
import { AS_SIMULATION, row, rows, setUpDesk } from './staffDesk';

const desk = setUpDesk();
const withFirst = (cells: Record<string, string>) =>
  desk.csv([row(1, cells), row(2), row(3)]);
const SWAPPED = { A: 'Mitrale', B: 'Aorta', Corretta: 'A' };
let anna: Awaited<ReturnType<typeof registerCandidate>>;

beforeEach(async () => {
  await desk.done(
    'publish',
    desk.csv(rows(3)),
    ...AS_SIMULATION,
    '--free',
    '--bank',
  );
  anna = await registerCandidate(desk.server, 'anna@example.it');
});

test('a paper can be rearranged until it is released, and reworded at any time', async () => {
  await desk.done(
    'publish',
    withFirst(SWAPPED),
    ...AS_SIMULATION,
    '--minutes',
    '9',
  );
  await anna.unlock();

  const problems = await desk.refused(
    'publish',
    desk.csv(rows(2)),
    ...AS_SIMULATION,
  );
  expect(problems).toMatch(
    /list of questions is fixed.*\n.*duration of 9 minutes is fixed.*\nRow 2: .*cannot be reordered/,
  );

  await desk.done('publish', withFirst({ ...SWAPPED, A: 'La mitrale' }));
  const { questions } = await anna.call('GET', '/simulations/marzo/paper');
  expect(questions[0].options[0]).toBe('La mitrale');
});

test('options answered in practice cannot be reordered, even with --regrade', async () => {
  await anna.practise([0]);
  expect(
    await desk.refused('publish', withFirst(SWAPPED), '--regrade'),
  ).toContain('cannot be reordered');
});

test('a changed key needs --regrade, which moves the scores', async () => {
  await anna.sit([2, 1, null]);
  await anna.practise([4]);
  const scores = async () =>
    (await anna.call('GET', '/attempts')).map(({ score }) => score).sort();
  const corrected = withFirst({ Corretta: 'C' });
  const summary = '1 key changed: 1 score moved, of 2 sittings';

  expect(await desk.refused('publish', corrected)).toMatch(
    /Row 2: the key changes from "Mitrale" to "Tricuspide".*--regrade/,
  );
  expect(
    await desk.done('publish', corrected, '--regrade', '--dry-run'),
  ).toContain(summary);
  expect(await scores()).toEqual([-0.25, 0.75]);
  expect(await desk.done('publish', corrected, '--regrade')).toContain(summary);
  expect(await scores()).toEqual([-0.25, 2]);
});

test('a new password works at once, and replaces the one that the instructions state', async () => {
  const invented = (await desk.done('password', 'marzo'))
    .trim()
    .split(' ')
    .at(-1);
  expect([await anna.unlock('prova'), await anna.unlock(invented)]).toEqual([
    false,
    true,
  ]);

  await desk.done('password', 'marzo', 'così $& sia');
  expect(await anna.unlock('così $& sia')).toBe(true);
  const [{ instructions }] = await anna.call('GET', '/simulations');
  expect(instructions).toContain(
    'la prova viene consegnata in automatico. La password è «così $& sia».',
  );
});

test('results rank first sittings, in a CSV for Italian Excel with no formula', async () => {
  const sit = async (
    email: string,
    answers: (number | null)[],
    seconds: number,
  ) => (await registerCandidate(desk.server, email)).sit(answers, seconds);
  await anna.sit([1, 1, 0], 125);
  await anna.sit([1, 1, 1]);
  await sit('luca@example.it', [1, 0, 1], 61);
  await sit('+sara@example.it', [0, null, null], 5);

  const csv = [
    '\uFEFFRank;E-mail;Score;Correct;Wrong;Blank;Time',
    '1;luca@example.it;1,75;2;1;0;00:01:01',
    '1;anna@example.it;1,75;2;1;0;00:02:05',
    "3;'+sara@example.it;-0,25;0;1;2;00:00:05",
    '',
  ].join('\r\n');
  expect(await desk.done('results', 'marzo')).toBe(csv);
  const path = join(desk.folder, 'graduatoria.csv');
  await desk.done('results', 'marzo', '--out', path);
  expect(readFileSync(path, 'utf8')).toBe(csv);
});

test.each(['results', 'password'])(
  '%s of an unknown simulation names the known ones',
  async command => {
    expect(await desk.refused(command, 'aprile')).toContain(
      'No simulation has the id "aprile". The latest are: marzo.',
    );
  },
);
