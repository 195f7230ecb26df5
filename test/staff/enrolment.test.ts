import iconv from 'iconv-lite';
import { readAddresses } from '../../server/staff/classList';
import { registerCandidate } from './candidate';
import { setUpDesk } from './staffDesk';

const desk = setUpDesk();
const CLASS = ['anna@example.it', 'luca@example.it'];

test('an address is enrolled before it registers, and unenrolled from a list', async () => {
  expect(await desk.done('enrol', 'Anna@Example.it', ...CLASS)).toContain(
    '2 addresses enrolled, 0 enrolled already',
  );
  const anna = await registerCandidate(desk.server, CLASS[0]);
  const code = desk.server.lastCode(CLASS[0]);
  expect(await anna.call('POST', '/auth/verify-email', { code })).toMatchObject(
    { enrolled: true },
  );

  expect(
    await desk.done(
      'unenrol',
      desk.file('via.txt', 'anna@example.it\nsara@example.it'),
    ),
  ).toBe('sara@example.it was not enrolled.\n1 enrolment ended.\n');
  expect(await anna.call('GET', '/profile')).toMatchObject({ enrolled: false });
});

test.each([
  ['one a line', ' Anna@example.it \r\n\r\nluca@example.it'],
  [
    'copied from a mail',
    'Anna Rossi <anna@example.it>, Luca <luca@example.it>',
  ],
  [
    'from Italian Excel',
    iconv.encode(
      'Elenco e-mail;\nNome;Indirizzo e-mail\nAnna;anna@example.it\nNiccolò;luca@example.it',
      'cp1252',
    ),
  ],
  [
    "beside tutors' addresses",
    'E-mail tutor,Email\ntutor@example.it,anna@example.it\ntutor@example.it,luca@example.it',
  ],
])('a class list: %s', async (_, content) => {
  expect(await readAddresses([desk.file('classe.csv', content)])).toEqual(
    CLASS,
  );
});

test('a class list in a workbook, where Excel makes links of addresses', async () => {
  const path = await desk.xlsx(
    CLASS.map(text => ({
      Nome: 'X',
      Mail: { text, hyperlink: `mailto:${text}` },
    })),
  );
  expect(await readAddresses([path])).toEqual(CLASS);
});

test('every bad row is named, and nobody is enrolled', async () => {
  const list = desk.file(
    'classe.csv',
    'Nome;Email\nUgo;ugo.example.it\nEva;eva@example.it\nIda;',
  );
  expect(await desk.refused('enrol', list)).toMatch(
    /Row 2: "ugo.example.it" is not an e-mail address.\nRow 4: it has no e-mail address/,
  );
  expect(await desk.done('unenrol', 'eva@example.it')).toContain(
    'was not enrolled',
  );
});
