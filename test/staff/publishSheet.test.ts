import { hashPaperPassword } from '../../core/paperPassword';
import { AS_SIMULATION, row, rows, setUpDesk } from './staffDesk';

const desk = setUpDesk();
const paper = async () => (await desk.stored()).simulations.get('marzo');

test('a row with four options and a row with key F are both named, and nothing is stored', async () => {
  const sheet = rows(10)
    .with(2, row(3, { C: '' }))
    .with(6, row(7, { Corretta: 'F' }));
  expect(await desk.refused('publish', desk.csv(sheet))).toMatch(
    /Row 4: it has 4 options.*\nRow 8: the key .* is "F".*\n2 problems. Nothing was changed/,
  );
});

test('one problem in a row hides no other', async () => {
  const problems = await desk.refused(
    'publish',
    desk.csv([
      row(1, { Immagini: 'a.png; b.png, c.png|d.png', Gratuita: 'forse' }),
      row(1, {
        Immagini: 'assente.png',
        Gratuita: 'no',
        Materia: '',
        E: 'aorta.',
        Corretta: '',
      }),
    ]),
    ...AS_SIMULATION,
    '--free',
  );
  for (const problem of [
    /Row 2: it has 4 images/,
    /Row 2: "forse"/,
    /Row 3: the key .* is missing/,
    /Row 3: the subject is missing/,
    /Row 3: .*q1 is repeated. Row 2/,
    /Row 3: options A and E are the same/,
    /Row 3: it is not free/,
    /Row 3: the image .*assente.png is missing/,
    /8 problems/,
  ]) {
    expect(problems).toMatch(problem);
  }
});

test('a sixth option is refused, and genotypes are not the same option', async () => {
  expect(
    await desk.refused(
      'publish',
      desk.csv([row(1, { A: 'AA', B: 'Aa', C: 'aa', F: 'Sesta' })]),
    ),
  ).toMatch(/6 options.*\n1 problem/);
  await desk.done('publish', desk.csv([row(1, { A: 'AA', B: 'Aa', C: 'aa' })]));
});

test('the first of several subjects counts, and spellings of one name agree', async () => {
  const names = [
    'Pediatria; Cardiologia',
    'PEDIATRÌA',
    'Pediatria, Nefrologia',
    'Igiene, Epidemiologia e Statistica',
  ];
  await desk.done(
    'publish',
    desk.csv(names.map((Materia, i) => row(i, { Materia }))),
  );
  expect((await desk.questions()).map(question => question.subjectId)).toEqual([
    'pediatria',
    'pediatria',
    'pediatria',
    'igiene-epidemiologia-e-statistica',
  ]);
});

test('publishing again changes only what changed, and keeps what the sheet has no column for', async () => {
  const extras = {
    Commento: 'Perché sì',
    Argomento: 'Valvole',
    Gratuita: 'sì',
  };
  await desk.done('publish', desk.csv(rows(2, extras)));
  const corrected = desk.csv([
    row(1),
    row(2, { Domanda: 'Quale valvola?' }),
    row(3),
  ]);

  const counts = 'Questions: 1 added, 1 changed, 1 unchanged.';
  expect(await desk.done('publish', corrected, '--dry-run')).toContain(counts);
  expect(await desk.done('publish', corrected)).toContain(counts);

  const [first, second] = await desk.server.db
    .selectFrom('questions')
    .selectAll()
    .orderBy('id')
    .execute();
  expect(second).toMatchObject({
    stem: 'Quale valvola?',
    commentary: 'Perché sì',
    topic_id: 'cardiologia.valvole',
    free: true,
    revision: first.revision + 1,
  });
});

test('two publishes at once take turns', async () => {
  const path = desk.csv(rows(40));
  const reports = await Promise.all([
    desk.done('publish', path),
    desk.done('publish', path),
  ]);
  expect(
    reports.map(report => report.match(/Questions: (\d+)/)?.[1]).sort(),
  ).toEqual(['0', '40']);
});

describe('codes', () => {
  test('without one the id comes from the text', async () => {
    const sheet = rows(2, { Codice: '' });
    expect(await desk.done('publish', desk.csv(sheet))).toContain(
      'Later corrections need codes',
    );
    expect(await desk.done('publish', desk.csv(sheet.toReversed()))).toContain(
      '0 added, 0 changed, 2 unchanged',
    );
  });

  test('one added later names the question that was published without it', async () => {
    await desk.done('publish', desk.csv([row(1, { Codice: '' })]));
    const [{ id }] = await desk.questions();
    await desk.done('publish', desk.csv([row(1)]));
    await desk.done(
      'publish',
      desk.csv([row(1, { Domanda: 'Quale valvola?' })]),
    );
    expect(await desk.questions()).toMatchObject([
      { id, stem: 'Quale valvola?' },
    ]);
  });

  test("one that another teacher has used does not overwrite that teacher's question", async () => {
    await desk.done('publish', desk.csv([row(1)]));
    const other = row(1, {
      Domanda: 'Quanti sono i nervi cranici?',
      A: 8,
      B: 12,
      C: 10,
      D: 14,
      E: 6,
    });
    expect(await desk.refused('publish', desk.csv([other]))).toContain(
      'q1 belongs to a different question',
    );
  });
});

describe('as a simulation', () => {
  test('its questions stay out of the bank until --bank', async () => {
    const inBank = async () =>
      (await desk.questions()).map(question => question.published);
    await desk.done('publish', desk.csv(rows(1)));
    const path = desk.csv(rows(2));
    await desk.done('publish', path, ...AS_SIMULATION);
    await desk.done('publish', path);
    expect(await inBank()).toEqual([true, false]);
    await desk.done('publish', path, ...AS_SIMULATION, '--bank');
    expect(await inBank()).toEqual([true, true]);
  });

  test('it has the official pace and Italian time, and states its password only if free', async () => {
    const path = desk.csv(rows(4));
    await desk.done(
      'publish',
      path,
      ...AS_SIMULATION,
      '--at',
      '2027-07-01 09:00',
    );
    expect(await paper()).toEqual({
      id: 'marzo',
      title: 'Marzo',
      questionIds: ['q1', 'q2', 'q3', 'q4'],
      durationMin: 6,
      passwordHash: hashPaperPassword('marzo', 'prova'),
      instructions: expect.stringMatching(/^Ogni domanda.*automatico\.$/),
      free: false,
      publishedAt: '2027-07-01T07:00:00.000Z',
    });
    await desk.done('publish', path, ...AS_SIMULATION, '--free');
    expect((await paper())?.instructions).toContain('La password è «prova».');
  });

  test('options left out the second time keep their values', async () => {
    const path = desk.csv(rows(2));
    await desk.done(
      'publish',
      path,
      ...AS_SIMULATION,
      '--free',
      '--minutes',
      '45',
    );
    expect(await desk.done('publish', path, '--simulation', 'marzo')).toContain(
      'All of it was published already',
    );
  });

  test.each([
    [['--simulation', 'nuova'], /needs --title.*\n.*needs --password/],
    [['--title', 'Marzo'], /--title needs --simulation/],
    [
      [...AS_SIMULATION, '--at', '01/02/2027'],
      /the year, the month and the day/,
    ],
    [
      [...AS_SIMULATION, '--at', '2027-02-30'],
      /the year, the month and the day/,
    ],
    [[...AS_SIMULATION, '--minutes', '3h'], /whole number/],
    [[...AS_SIMULATION, '--password', ' '], /cannot be empty/],
    [[...AS_SIMULATION, '--simulation', 'di marzo'], /may hold only letters/],
  ])('%j is refused', async (options, problem) => {
    expect(
      await desk.refused('publish', desk.csv(rows(1)), ...options),
    ).toMatch(problem);
  });
});
