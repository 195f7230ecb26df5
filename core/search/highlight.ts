import { foldText } from '../foldText';
import type { Question } from '../records/content';
import type { Terms } from './matching';

const EXCERPT_LEAD = 40;

export interface TextRun {
  text: string;
  matched: boolean;
}

/** An option, or the commentary when `option` is null. */
export interface Snippet {
  option: number | null;
  text: string;
  /** Those that the stem lacks. */
  terms: Terms;
}

/** Splits published text, unchanged, into the runs that match and those between. */
export function highlight(text: string, terms: Terms): TextRun[] {
  if (terms.length === 0) return [{ text, matched: false }];
  const folded = foldText(text);
  const hits = new Uint8Array(folded.length);
  for (const term of terms) {
    let at = folded.indexOf(term);
    for (; at >= 0; at = folded.indexOf(term, at + term.length)) {
      hits.fill(1, at, at + term.length);
    }
  }

  const starts: { at: number; matched: boolean }[] = [];
  let matched: boolean | undefined;
  let at = 0;
  let foldedAt = 0;
  for (const character of text) {
    // Folding changes lengths: an accent written apart has none, and stays with its letter.
    const width = character < '\x80' ? 1 : foldText(character).length;
    const isHit = width === 0 ? matched === true : hits[foldedAt] === 1;
    if (isHit !== matched) starts.push({ at, matched: isHit });
    matched = isHit;
    at += character.length;
    foldedAt += width;
  }
  return starts.map((start, i) => ({
    text: text.slice(start.at, starts[i + 1]?.at),
    matched: start.matched,
  }));
}

/** So many characters of `text`, from a word shortly before its first match. */
export function excerpt(text: string, terms: Terms, length: number): TextRun[] {
  const line = text.replace(/\s+/g, ' ');
  const [first, second] = highlight(line, terms);
  const matchAt = first && second?.matched ? first.text.length : 0;
  const start =
    matchAt <= 2 * EXCERPT_LEAD
      ? 0
      : Math.max(
          line.lastIndexOf(' ', matchAt - EXCERPT_LEAD) + 1,
          matchAt - 2 * EXCERPT_LEAD,
        );
  const end = start + length;
  return highlight(
    `${start > 0 ? '…' : ''}${line.slice(start, end)}${end < line.length ? '…' : ''}`,
    terms,
  );
}

/** Shows why a question was found, where its stem does not. */
export function snippetOf(
  question: Pick<Question, 'stem' | 'options' | 'commentary'>,
  terms: Terms,
  sealed: boolean,
): Snippet | null {
  const stem = foldText(question.stem);
  const elsewhere = terms.filter(term => !stem.includes(term));
  if (elsewhere.length === 0) return null;
  const sources = [
    ...question.options.map((text, option) => ({ text, option })),
    ...(sealed ? [] : [{ text: question.commentary, option: null }]),
  ];
  const source = sources.find(({ text }) => {
    const folded = foldText(text);
    return elsewhere.some(term => folded.includes(term));
  });
  return source ? { ...source, terms: elsewhere } : null;
}
