import fc from 'fast-check';
import {
  namesOptionsByLetter,
  publishedOrder,
  SHEET_ORDER,
  shuffledOrder,
} from '../../server/staff/sheet/shuffle';
import { row, rows, setUpDesk } from './staffDesk';

const OPTIONS = ['Aorta', 'Mitrale', 'Tricuspide', 'Polmonare', 'Coronaria'];
const position = fc.nat(4);

test('a shuffle loses no option, and keeps "all" or "none" last', () => {
  const closing = fc.constantFrom(
    'Nessuna delle altre risposte è corretta',
    'Tutte le precedenti',
    'tutti i farmaci elencati',
    'Sono corrette tutte le altre',
    'None of the above',
  );
  fc.assert(
    fc.property(fc.string(), closing, position, (id, text, at) => {
      const order = shuffledOrder(id, OPTIONS.with(at, text));
      expect(order.toSorted()).toEqual(SHEET_ORDER);
      expect(order[4]).toBe(at);
    }),
  );
});

test('the published order is found again, however the sheet is reordered and with one option reworded', () => {
  const order = fc.shuffledSubarray(SHEET_ORDER, { minLength: 5 });
  fc.assert(
    fc.property(order, order, position, (last, now, at) => {
      const corrected = OPTIONS.with(at, 'Carotide');
      const inSheet = now.map(i => corrected[i]);
      expect(
        publishedOrder(OPTIONS, last, inSheet)?.map(i => inSheet[i]),
      ).toEqual(corrected);
    }),
  );
});

test.each([
  ['A e B', true],
  ['Sia A che C sono corrette', true],
  ['b + c', true],
  ['Le risposte A e D', true],
  ['Tutte tranne la C', true],
  ['Le risposte 1 e 2 sono corrette', true],
  ['Entrambe le precedenti', true],
  ['Come la risposta precedente, ma a digiuno', true],
  ['Nessuna delle risposte precedenti', false],
  ['Valutare la risposta 2 ore dopo', false],
  ['Vitamina A e vitamina D', false],
  ['Epatite B e C', false],
  ['A digiuno, con febbre a 38 °C', false],
  ['La risposta a un farmaco', false],
  ['Misurare la C-reattiva', false],
])('%j names options by letter: %j', (option, expected) => {
  expect(
    namesOptionsByLetter({ stem: '', commentary: '', options: [option] }),
  ).toBe(expected);
});

test('options that carry their own letters name them, and bacteria do not', () => {
  const names = (options: string[]) =>
    namesOptionsByLetter({ stem: '', commentary: '', options });
  expect(names(OPTIONS.map((text, i) => `${'ABCDE'[i]}) ${text}`))).toBe(true);
  expect(
    names(['E. coli', 'B. cereus', 'C. tetani', 'A. niger', 'C. jejuni']),
  ).toBe(false);
});

test('"none" follows "all", whichever of them is right', () => {
  const options = OPTIONS.with(0, 'Nessuna delle precedenti').with(
    1,
    'Tutte le precedenti',
  );
  expect(shuffledOrder('q1', options).slice(3)).toEqual([1, 0]);
});

describe('a sheet with every answer at A', () => {
  const desk = setUpDesk();
  const ministry = rows(30, { Corretta: 'A', Commento: '' });
  const withFirst = (cells: object) =>
    desk.csv(ministry.with(0, { ...ministry[0], ...cells }));

  test('is shuffled, the same way on every run', async () => {
    expect(await desk.done('publish', desk.csv(ministry))).toContain(
      '30 new questions were shuffled',
    );
    const questions = await desk.questions();
    expect(new Set(questions.map(q => q.options[q.correctIndex]))).toEqual(
      new Set(['Aorta']),
    );
    expect(new Set(questions.map(q => q.correctIndex)).size).toBe(5);
    expect(await desk.done('publish', desk.csv(ministry))).toContain(
      '30 unchanged',
    );
  });

  test('lists and leaves alone a question that names letters', async () => {
    expect(
      await desk.done(
        'publish',
        withFirst({ Commento: 'La risposta corretta è la A.' }),
      ),
    ).toContain('Row 2 (q1) names options by letter');
    expect((await desk.questions())[0].options).toEqual(OPTIONS);
  });

  test.each([
    ['in its column', () => withFirst({ Corretta: 'C' })],
    [
      'by moving the answer to A',
      () => withFirst({ A: 'Tricuspide', C: 'Aorta' }),
    ],
    ['in a sheet of its own', () => desk.csv([row(1, { Corretta: 'C' })])],
  ])('keeps its order when a key is corrected %s', async (_, corrected) => {
    await desk.done('publish', desk.csv(ministry));
    const before = await desk.questions();
    await desk.done('publish', corrected(), '--regrade');
    const correctIndex = before[0].options.indexOf('Tricuspide');
    expect(await desk.questions()).toEqual(
      before.with(0, { ...before[0], correctIndex }),
    );
  });

  test('of a single row does not move a published answer to A', async () => {
    await desk.done('publish', desk.csv([row(1)]));
    await desk.done(
      'publish',
      desk.csv([
        row(1, { A: 'Mitrale', B: 'Aorta', Corretta: 'A', Commento: 'Nuovo' }),
      ]),
    );
    expect(await desk.questions()).toMatchObject([
      { options: OPTIONS, correctIndex: 1, commentary: 'Nuovo' },
    ]);
  });

  test('keeps its order when several options are reworded', async () => {
    await desk.done('publish', desk.csv(ministry));
    const [{ options }] = await desk.questions();
    await desk.done('publish', withFirst({ A: 'Aorta!', B: 'Mitrale!' }));
    expect((await desk.questions())[0].options).toEqual(
      options.map(text => text.replace(/Aorta|Mitrale/, '$&!')),
    );
  });

  test('refuses a later commentary that names a letter', async () => {
    await desk.done('publish', desk.csv(ministry));
    expect(
      await desk.refused('publish', withFirst({ Commento: 'La B è errata.' })),
    ).toContain('Row 2: it now names an option by its letter');
  });
});
