import { readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { readWorkbook } from '../../server/staff/files/readWorkbook';
import { csvText, row, rows, setUpDesk } from './staffDesk';

const desk = setUpDesk();
const TEMPLATE = join(__dirname, '../../docs/template.xlsx');

describe('the template, saved again', () => {
  const excel = (table: string[][], delimiter = ';') =>
    stringify(table, { delimiter, record_delimiter: 'windows' });
  const ENGLISH =
    'CODE,subject,Topic (optional),Question,option_a,option_b,option_c,option_d,option_e,Correct answer,Explanation,Images,Free?'.split(
      ',',
    );

  test.each<[string, (table: string[][]) => string | Buffer]>([
    ['as CSV UTF-8', table => `\uFEFF${excel(table)}`],
    ['as plain CSV', table => iconv.encode(excel(table), 'cp1252')],
    ['as Unicode text', table => iconv.encode(excel(table, '\t'), 'utf16')],
    ['with commas', table => `sep=,\n${stringify(table, { quoted: true })}`],
    [
      'under a title, with empty rows',
      table =>
        excel([
          ['Domande, marzo'],
          [''],
          ...table.flatMap(cells => [cells, ['', '']]),
        ]),
    ],
    [
      'with stray spaces',
      table => excel(table.map(cells => cells.map(cell => ` ${cell}\u00A0`))),
    ],
    [
      'with columns moved and added',
      table => excel(table.map(cells => ['Autore', ...cells].reverse())),
    ],
    ['with English headers', table => excel([ENGLISH, ...table.slice(1)])],
  ])('%s gives the same content', async (_, save) => {
    const [sheet] = await readWorkbook(TEMPLATE);
    await desk.done(
      'publish',
      desk.file('saved.csv', save(sheet.rows.map(({ cells }) => cells))),
    );
    expect(await desk.done('publish', TEMPLATE)).toContain(
      'Questions: 0 added, 0 changed, 3 unchanged.',
    );
  });
});

describe('a CSV file', () => {
  test.each([';', ',', '\t'])(
    'keeps a quoted cell whole with %j',
    async delimiter => {
      const stem = 'Prelievo alle 7:30; ANA 1:160, TSH 0,4';
      const text = csvText([row(1, { Domanda: 'STEM' })], delimiter).replace(
        'STEM',
        `"${stem}"`,
      );
      await desk.done('publish', desk.file('a.csv', text));
      expect(await desk.questions()).toMatchObject([{ stem }]);
    },
  );

  test('keeps signs and line breaks', async () => {
    const stem = '"<5" & ≥ µ {{x}} \\ NULL\nriga due';
    await desk.done('publish', desk.csv([row(1, { Domanda: stem, A: stem })]));
    const [question] = await desk.questions();
    expect([question.stem, question.options[0]]).toEqual([stem, stem]);
  });

  test('says which columns it did not read', async () => {
    expect(
      await desk.done('publish', desk.csv([row(1, { Allegato: 'ecg.png' })])),
    ).toContain('Columns left unread: "Allegato".');
  });

  test.each([
    'ID;Materia;Quesito;Opzione 1;Opzione 2;Opzione 3;Opzione 4;Opzione 5;Esatta;Autore;Fonte',
    'Cod.;Materia;Domanda;Risp. A;Risp. B;Risp. C;Risp. D;Risp. E;Risp. esatta;Autore;Fonte',
    'Codice;Materia;Domanda;A);B);C);D);E);Risposta corretta;Categoria;Soluzione',
  ])('is read under %s', async header => {
    const text = `${header}\nq1;Cardiologia;Quale?;1;2;3;4;5; b) ;Casi;Due`;
    await desk.done('publish', desk.file('a.csv', text));
    expect(await desk.questions()).toMatchObject([
      {
        id: 'q1',
        subjectId: 'cardiologia',
        options: [...'12345'],
        correctIndex: 1,
      },
    ]);
  });

  test('numbers rows as Excel does', async () => {
    const text = csvText([
      row(1, { Domanda: 'su\ntre\nrighe' }),
      row(2, { Corretta: '6' }),
    ]);
    expect(
      await desk.refused('publish', desk.file('a.csv', `Titolo\n\n${text}`)),
    ).toContain('Row 5: the key');
  });

  const withStem = (Domanda: string) => csvText([row(1, { Domanda })]);
  test.each<[string, string | Buffer, RegExp]>([
    [
      'a lost ≥',
      iconv.encode(withStem('Età ≥ 65 anni'), 'cp1252'),
      /Row 2: .*lost a sign/,
    ],
    [
      'a lost β',
      iconv.encode(withStem('È un β-bloccante'), 'cp1252'),
      /Row 2: .*lost a sign/,
    ],
    [
      "the Mac's encoding",
      iconv.encode(withStem('Qual è?'), 'macintosh'),
      /UTF-8/,
    ],
    [
      "MS-DOS's encoding",
      iconv.encode(withStem('Qual è la dose?'), 'cp850'),
      /UTF-8/,
    ],
    [
      'text garbled earlier',
      withStem('Qual Ã¨ la dose?'),
      /Row 2: some letters are garbled/,
    ],
    [
      'an open quotation mark',
      withStem('X').replace(';X;', ';"X;'),
      /Row 2: .*quotation mark/,
    ],
    [
      'an unquoted separator',
      `${withStem('X').trim()};resto`,
      /Row 2: .*more cells than the header/,
    ],
    [
      'no key column',
      withStem('X').replace('Corretta', 'Boh'),
      /Row 1: .*no column "Risposta corretta"/,
    ],
    [
      'two columns for the text',
      csvText([row(1, { Domanda: 1, Testo: 'Quale?' })]),
      /Row 1: two columns could be "Domanda"/,
    ],
    [
      'a titre that became a time',
      csvText([row(1, { A: '01:40' })]),
      /Row 2: .*Excel's rewriting/,
    ],
    ['no header', 'uno;due\n', /has no header/],
  ])('with %s is refused with the cause', async (_, content, cause) => {
    expect(await desk.refused('publish', desk.file('a.csv', content))).toMatch(
      cause,
    );
  });
});

describe('a workbook', () => {
  test('gives each cell as it shows', async () => {
    const power = {
      richText: [
        { text: '10' },
        { text: '9', font: { vertAlign: 'superscript' } },
        { text: '/L' },
      ],
    };
    const path = await desk.xlsx(
      [
        row(1, {
          A: 0.5,
          B: 0.5,
          C: { formula: '1-1', result: 0 },
          D: 150000,
          E: power,
          Corretta: 2,
          Gratuita: true,
        }),
      ],
      sheet => {
        sheet.getCell('D2').numFmt = '0%';
        sheet.getCell('G2').numFmt = '#,##0';
      },
    );
    await desk.done('publish', path);
    expect(await desk.questions()).toMatchObject([
      {
        options: ['50%', '0,5', '0', '150.000', '10⁹/L'],
        correctIndex: 1,
        free: true,
      },
    ]);
  });

  test('names the cells that Excel rewrote, in the columns that count', async () => {
    const date = new Date('2026-02-01');
    const problems = await desk.refused(
      'publish',
      await desk.xlsx([
        row(1, { Scritta: date }),
        row(2, { A: date }),
        row(3, { A: 140 / 1440 }),
        row(4, { A: { error: '#NAME?' } }),
      ]),
    );
    expect(problems).toMatch(
      /Row 3: .*"A" was turned into a date.*\nRow 4: .*Excel's rewriting.*\nRow 5: .*#NAME\?.*\n3 problems/,
    );
  });

  test('does not bring struck-through words back', async () => {
    const richText = [
      { text: 'Quale ' },
      { text: 'non ', font: { strike: true } },
      { text: 'è vera?' },
    ];
    expect(
      await desk.refused(
        'publish',
        await desk.xlsx([row(1, { Domanda: { richText } })]),
      ),
    ).toMatch(
      /Row 2: .*"Domanda" has text that is struck through.*\n1 problem/,
    );
  });

  test('says that it skips a row struck out whole', async () => {
    const path = await desk.xlsx(rows(2), sheet => {
      sheet.getRow(3).font = { strike: true };
    });
    expect(await desk.done('publish', path)).toMatch(
      /Row 3 holds no question[^]*Questions: 1 added/,
    );
  });

  test('is read under a header two rows high', async () => {
    const path = await desk.xlsx(rows(2), sheet => {
      sheet.insertRow(1, Object.keys(row(1)).fill('Risposte', 3, 8));
      for (const range of ['A1:A2', 'B1:B2', 'C1:C2', 'D1:H1', 'I1:I2'])
        sheet.mergeCells(range);
    });
    expect(await desk.done('publish', path)).toContain('Questions: 2 added');
  });

  test('is read with a note and a table linked by absolute paths, as openpyxl links them', async () => {
    const path = await desk.xlsx(rows(2), sheet => {
      sheet.getCell('C2').note = 'Da rivedere';
      sheet.addTable({
        name: 'Autori',
        ref: 'K1',
        columns: [{ name: 'Autore' }],
        rows: [['AR']],
      });
    });
    const parts = unzipSync(readFileSync(path));
    const links = 'xl/worksheets/_rels/sheet1.xml.rels';
    parts[links] = Buffer.from(
      strFromU8(parts[links]).replaceAll('"../', '"/xl/'),
    );
    expect(
      await desk.done('publish', desk.file('script.xlsx', zipSync(parts))),
    ).toContain('Questions: 2 added');
  });

  test('reads merged subjects, and every sheet with a header', async () => {
    const path = await desk.xlsx(rows(2), sheet => {
      sheet.mergeCells('B2:B3');
      sheet.workbook.addWorksheet('Note').addRow(['Da rivedere']);
      sheet.workbook
        .addWorksheet('Altre')
        .addRows([Object.keys(row(3)), Object.values(row(3))]);
    });
    expect(await desk.done('publish', path)).toMatch(
      /"Note" has no header[^]*Questions: 3 added/,
    );
  });
});

test('a file that is no sheet is refused with the cause', async () => {
  expect(await desk.refused('publish', desk.file('a.xlsx', 'testo'))).toContain(
    'is not a workbook',
  );
  expect(await desk.refused('publish', desk.file('a.ods', 'testo'))).toContain(
    'Save it as an Excel workbook',
  );
  expect(
    await desk.refused('publish', join(desk.folder, 'none.csv')),
  ).toContain('none.csv is missing');
});

test('a file past a limit is refused', async () => {
  const huge = desk.file('huge.csv', '');
  truncateSync(huge, 101 * 1024 * 1024);
  expect(await desk.refused('publish', huge)).toContain('limit of 100 MB');

  expect(
    await desk.refused('publish', desk.file('long.csv', 'x\n'.repeat(50_001))),
  ).toContain('limit of 50,000 rows');

  const zip = Buffer.from(
    zipSync({ 'sheet.xml': new Uint8Array(1) }, { level: 0 }),
  );
  zip.writeUInt32LE(2 ** 30, zip.indexOf('PK\x01\x02') + 24);
  expect(
    await desk.refused('publish', desk.file('packed.xlsx', zip)),
  ).toContain('unpacks to more than');
});
