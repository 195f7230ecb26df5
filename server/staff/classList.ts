import { emailSchema } from '../../core/records/account';
import { readTables, TABLE_FILE } from './files/readTables';
import type { Row, Table } from './files/table';
import { Findings, StaffError } from './findings';
import { quoted } from './wording';

const EMAIL_TITLE =
  /^[^@.]*(?:mail|posta elettronica)[^@.]*$|^(?:indirizzo|address)$/i;
const PLAIN_EMAIL_TITLE = /^(?:indirizzo\W*)?(?:e\W?)?mail(?:\W*address)?$/i;

/** Also as mail programs copy it: `Anna Rossi <anna@example.it>`. */
function addressIn(text: string): string | undefined {
  return emailSchema.safeParse(
    text.replace(/^[^<>@]*<(.+)>$/, '$1').replace(/^mailto:/i, ''),
  ).data;
}

function columnsWithAddresses(rows: readonly Row[]): number[] {
  const columns = rows.flatMap(({ cells }) =>
    cells.flatMap((cell, i) => (cell.includes('@') ? i : [])),
  );
  return [...new Set(columns)];
}

/** The row that titles a column of addresses. A title above it may mention e-mail too. */
function findHeader(rows: readonly Row[]): Row | undefined {
  const columns = columnsWithAddresses(rows);
  const titled = (title: RegExp): Row | undefined =>
    rows.find(
      ({ cells }) =>
        !cells.some(addressIn) && columns.some(i => title.test(cells[i] ?? '')),
    );
  return titled(PLAIN_EMAIL_TITLE) ?? titled(EMAIL_TITLE);
}

/** A tutor's or a parent's address in another column is not the student's. */
function studentColumn(header: Row, students: readonly Row[]): number {
  const columns = columnsWithAddresses(students);
  const [column, another] =
    columns.length > 1
      ? columns.filter(i => PLAIN_EMAIL_TITLE.test(header.cells[i] ?? ''))
      : columns;
  if (column !== undefined && another === undefined) return column;
  throw new StaffError(
    `${header.place.label}: it is not clear which column holds the students' addresses. Give that one alone the title "E-mail".`,
  );
}

function addressesOf({ rows }: Table, findings: Findings): string[] {
  const header = findHeader(rows);
  const students = header
    ? rows
        .slice(rows.indexOf(header) + 1)
        .filter(row => row.cells.join() !== header.cells.join())
    : rows;
  const column = header && studentColumn(header, students);

  return students.flatMap(({ place, cells }) => {
    const texts = cells.filter((cell, i) =>
      header ? i === column && cell : cell.includes('@'),
    );
    if (texts.length === 0) {
      findings.problem(
        place,
        `it has no e-mail address.${header ? '' : ' If it is a title or a header, put the title "E-mail" above the addresses.'}`,
      );
    }
    return texts.flatMap(text => {
      const address = addressIn(text);
      if (!address)
        findings.problem(place, `${quoted(text)} is not an e-mail address.`);
      return address ?? [];
    });
  });
}

/** Each source is an address, or a class list in a workbook, CSV or text file. */
export async function readAddresses(
  sources: readonly string[],
): Promise<string[]> {
  const findings = new Findings();
  const lists: string[][] = [];
  for (const source of sources) {
    const place = { label: source, position: 0 };
    if (TABLE_FILE.test(source)) {
      const tables = await readTables(source, cells => cells.some(addressIn));
      const classes = tables.filter(
        table => columnsWithAddresses(table.rows).length > 0,
      );
      if (classes.length === 0)
        findings.problem(place, 'it holds no e-mail address.');
      for (const table of classes) {
        if (sources.length > 1)
          table.rows.forEach(row => (row.place.label += ` of ${source}`));
        lists.push(addressesOf(table, findings));
      }
    } else {
      const address = addressIn(source.replace(/[,;]$/, ''));
      if (address) lists.push([address]);
      else
        findings.problem(
          place,
          'this is neither an e-mail address nor a .xlsx, .csv or .txt file.',
        );
    }
  }
  findings.stopOnProblems();
  return lists.flat();
}
