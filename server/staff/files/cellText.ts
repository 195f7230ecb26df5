import type { Cell, CellValue, RichText } from 'exceljs';
import { format } from 'numfmt';

export type CellReading = string | { fault: string };

const PLAIN = '0123456789+-−()';
const SHIFTED = {
  superscript: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁽⁾',
  subscript: '₀₁₂₃₄₅₆₇₈₉₊₋₋₍₎',
};

export const RETYPE_AS_TEXT =
  'Give the cell the format "Text" and type it again.';

/** Left flat, a raised 9 would turn 10⁹ into 109. */
function runText({ text, font }: RichText): string {
  if (font?.vertAlign !== 'superscript' && font?.vertAlign !== 'subscript')
    return text;
  const signs = SHIFTED[font.vertAlign];
  const shifted = [...text].map(sign =>
    sign === ' ' ? sign : signs[PLAIN.indexOf(sign)],
  );
  if (shifted.every(Boolean)) return shifted.join('');
  return font.vertAlign === 'superscript' ? `^(${text})` : text;
}

function readRuns(runs: readonly RichText[]): CellReading {
  const written = runs.filter(run => run.text);
  // Phones show plain text, in which a cancelled "non" would count again.
  if (written.some(({ text, font }) => font?.strike && text.trim()))
    return {
      fault:
        'has text that is struck through. Delete that text, or take the line off it.',
    };
  return written.some(
    ({ text, font }) => font?.name === 'Symbol' && /[a-z£³\p{Co}]/iu.test(text),
  )
    ? {
        fault:
          'uses the font Symbol, whose α is really an a. Type the sign itself, in another font.',
      }
    : written.map(runText).join('');
}

/** As Italian Excel shows it, so that 50% does not become 0.5. */
function numberText(value: number, pattern: string | undefined): string {
  return pattern && !/^(general|@)$/i.test(pattern)
    ? format(pattern, value, { locale: 'it' })
    : value.toLocaleString('it', {
        useGrouping: false,
        maximumSignificantDigits: 15,
      });
}

function readValue(value: CellValue, cell: Cell): CellReading {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string')
    return readRuns([{ text: value, font: cell.font }]);
  if (typeof value === 'number') return numberText(value, cell.numFmt);
  if (typeof value === 'boolean') return value ? 'VERO' : 'FALSO';
  if (value instanceof Date) {
    return {
      fault: `was turned into a date or a time by Excel, as happens to 1-2, 3/4 or 1:10. ${RETYPE_AS_TEXT}`,
    };
  }
  if ('richText' in value) return readRuns(value.richText);
  if ('hyperlink' in value) return readValue(value.text, cell);
  if ('error' in value)
    return { fault: `shows the error ${value.error}. ${RETYPE_AS_TEXT}` };
  return readValue(cell.result, cell);
}

/** What a teacher sees in the cell, or why that cannot be known. */
export function readCell(cell: Cell): CellReading {
  return readValue(cell.master.value, cell.master);
}
