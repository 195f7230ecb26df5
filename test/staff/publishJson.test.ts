import { createHash } from 'node:crypto';
import { join } from 'node:path';
import sharp from 'sharp';
import { hashPaperPassword } from '../../core/paperPassword';
import { row, setUpDesk } from './staffDesk';

const desk = setUpDesk();

const subjects = [
  { id: 'car', name: 'Cardiologia', topics: [{ id: 'val', name: 'Valvole' }] },
];
const question = (id: string, fields = {}) => ({
  id,
  subjectId: 'car',
  topicId: 'val',
  stem: 'Quale?',
  options: ['1', '2', '3', '4', '5'],
  correctIndex: 0,
  commentary: '',
  images: [],
  free: true,
  published: true,
  ...fields,
});
const simulation = (id: string, fields = {}) => ({
  id,
  title: 'Marzo',
  questionIds: ['a', 'b'],
  password: 'prova',
  instructions: '',
  free: true,
  publishedAt: '2027-03-01T09:00:00+01:00',
  ...fields,
});
const content = {
  subjects,
  questions: ['a', 'b', 'c'].map(id => question(id)),
  simulations: [simulation('marzo')],
};

test('records are stored as they are written, once', async () => {
  await desk.done('publish', desk.json(content));
  expect(await desk.questions()).toEqual(content.questions);
  expect((await desk.stored()).simulations.get('marzo')).toMatchObject({
    passwordHash: hashPaperPassword('marzo', 'prova'),
    durationMin: 3,
  });
  expect(await desk.done('publish', desk.json(content))).toContain(
    'All of it was published already',
  );
});

describe('fields that are left out', () => {
  const bare = {
    commentary: null,
    images: undefined,
    free: undefined,
    published: undefined,
  };
  const sparse = (password: string) =>
    desk.json({
      subjects,
      questions: ['a', 'b', 'c'].map(id => question(id, bare)),
      simulations: [
        simulation('marzo', {
          password,
          instructions: undefined,
          free: undefined,
          publishedAt: undefined,
        }),
      ],
    });

  test("give nothing away: no free content, and no paper's question in the bank", async () => {
    await desk.done('publish', sparse('aorta'));
    expect(await desk.questions()).toMatchObject(
      [false, false, true].map(published => ({
        published,
        free: false,
        commentary: '',
        images: [],
      })),
    );
    expect((await desk.stored()).simulations.get('marzo')).toMatchObject({
      free: false,
      instructions: expect.not.stringContaining('aorta'),
    });
  });

  test('stay as they were published', async () => {
    await desk.done(
      'publish',
      desk.json({
        ...content,
        questions: content.questions.with(
          0,
          question('a', { commentary: 'Perché sì' }),
        ),
      }),
    );
    expect(await desk.done('publish', sparse('prova'))).toContain(
      'All of it was published already',
    );
  });
});

test('a misspelt list or field is named', async () => {
  expect(
    await desk.done(
      'publish',
      desk.json({
        subjects,
        questions: [question('a', { comment: 'x' })],
        simulation: [],
      }),
    ),
  ).toContain('Fields left unread: "simulation", "comment".');
});

test('a sheet finds their subjects and topics by name', async () => {
  await desk.done('publish', desk.json({ subjects }));
  await desk.done('publish', desk.csv([row(1, { Argomento: 'valvole' })]));
  expect(await desk.questions()).toMatchObject([
    { subjectId: 'car', topicId: 'val' },
  ]);
});

test('every problem is listed with its record', async () => {
  const problems = await desk.refused(
    'publish',
    desk.json({
      subjects,
      questions: [
        question('a', { correctIndex: 5, topicId: 'boh' }),
        question('b', { free: false }),
        question('c'),
        question('c'),
        null,
      ],
      simulations: [
        simulation('marzo', {
          questionIds: ['a', 'a', 'b', 'z'],
          password: undefined,
        }),
      ],
    }),
  );
  for (const problem of [
    'Question a: the key (correctIndex) is 5',
    'Question a: car has no topic boh',
    'Question b: it is not free',
    'Question c: the code (id) c is repeated',
    'Question number 5: the record is missing',
    'Simulation marzo: it needs a "password"',
    'Simulation marzo: it holds the question a twice',
    'Simulation marzo: the question z is unknown',
    '8 problems',
  ]) {
    expect(problems).toContain(problem);
  }
});

test('a question of a free simulation published earlier must stay free', async () => {
  await desk.done('publish', desk.json(content));
  expect(
    await desk.refused(
      'publish',
      desk.json({ questions: [question('a', { free: false })] }),
    ),
  ).toContain('the free simulation marzo holds it');
});

test.each([
  ['{"questions": [', 'not valid JSON'],
  ['{"domande": []}', 'nothing to publish'],
])('%s is refused', async (text, problem) => {
  expect(await desk.refused('publish', desk.file('a.json', text))).toContain(
    problem,
  );
});

describe('images', () => {
  const picture = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: 'pink' } });
  const withImages = (...images: string[]) =>
    desk.json({ subjects, questions: [question('a', { images })] });

  test('one is served upright, smaller and without metadata, under its hash', async () => {
    const photo = await picture(3000, 100)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Paziente Rossi' } })
      .jpeg()
      .toBuffer();
    expect(photo.includes('Rossi')).toBe(true);
    desk.file('foto/a.jpg', photo);
    await desk.done('publish', withImages('foto\\a.jpg'));

    const [{ images }] = await desk.questions();
    const { rawPayload, headers } = await desk.server.app.inject(
      `/images/${images[0]}`,
    );
    expect(images).toEqual([
      createHash('sha256').update(rawPayload).digest('hex'),
    ]);
    expect(headers['cache-control']).toContain('immutable');
    expect(rawPayload.includes('Rossi')).toBe(false);
    expect(await sharp(rawPayload).metadata()).toMatchObject({
      format: 'webp',
      width: 80,
      height: 2400,
    });
  });

  test('a URL is kept, even if nothing is there', async () => {
    const url = `${desk.server.url}/elsewhere/ecg.png`;
    await desk.done('publish', withImages(url));
    expect(await desk.questions()).toMatchObject([{ images: [url] }]);
  });

  test('a damaged one is refused, and the sound one beside it is not kept', async () => {
    const png = await picture(300, 300).png().toBuffer();
    desk.file('sound.png', png);
    desk.file('cut.png', png.subarray(0, png.length / 2));
    expect(
      await desk.refused('publish', withImages('sound.png', 'cut.png')),
    ).toContain('cut.png is damaged');
    expect(
      await desk.server.db.selectFrom('images').select('hash').execute(),
    ).toEqual([]);
  });

  test('--images names the folder that paths start from', async () => {
    desk.file('altrove/rx.png', await picture(8, 8).png().toBuffer());
    const sheet = desk.csv([
      row(1, { Immagine: 'Si', 'Percorso Immagine': 'rx.png' }),
    ]);
    expect(await desk.refused('publish', sheet)).toContain('rx.png is missing');
    await desk.done('publish', sheet, '--images', join(desk.folder, 'altrove'));
    expect(await desk.done('publish', desk.csv([row(1)]))).toContain(
      'All of it was published already',
    );
  });

  test.each([
    ['beside', 2],
    ['below', 3],
  ])(
    'one pasted %s its question is not dropped unnoticed',
    async (_, number) => {
      const buffer = await picture(8, 8).png().toBuffer();
      const path = await desk.xlsx([row(1)], sheet =>
        sheet.addImage(
          sheet.workbook.addImage({ buffer, extension: 'png' }),
          `J${number}:J${number}`,
        ),
      );
      expect(await desk.refused('publish', path)).toContain(
        `Row ${number}: a picture is pasted here`,
      );
    },
  );
});
