import { foldText } from '../../../core/foldText';
import type { Findings } from '../findings';
import { quoted } from '../wording';
import type { QuestionRow } from './questionRows';

const KEY =
  /^(?:(?:risposta|opzione|answer|option)\s+)?\(?(?:([a-e])|([1-5])(?:[.,]0+)?)[).]?$/;
const YES = /^(?:si'?|s|yes|y|vero|true|x|1)$/;
const NO = /^(?:no|n|falso|false|-|0)$/;
/** A comma divides only after a file's ending, since names and addresses may hold one. */
const BETWEEN_IMAGES = /[;|\n]|(?<=\.[a-z]{3,4}),/i;

export function keyIn(
  { place, cells: { key = '' } }: QuestionRow,
  findings: Findings,
): number | undefined {
  const [, letter, number] = KEY.exec(key.toLowerCase()) ?? [];
  if (letter) return 'abcde'.indexOf(letter);
  if (number) return Number(number) - 1;
  findings.problem(
    place,
    `the key (the right answer) is ${key ? quoted(key) : 'missing'}. It must be a letter from A to E or a number from 1 to 5.`,
  );
  return undefined;
}

export function yesOrNoIn(
  { place, cells }: QuestionRow,
  field: 'free' | 'published',
  findings: Findings,
): boolean | undefined {
  const cell = cells[field];
  if (!cell) return undefined;
  if (YES.test(foldText(cell))) return true;
  if (NO.test(foldText(cell))) return false;
  findings.problem(
    place,
    `${quoted(cell)} does not say whether it is ${field}. Write sì or no.`,
  );
  return undefined;
}

/** Nothing if the sheet has no column for images. */
export function imagesIn({ cells }: QuestionRow): string[] | undefined {
  const imageCells = [
    cells.images,
    cells.image1,
    cells.image2,
    cells.image3,
    cells.image4,
  ].filter(cell => cell !== undefined);
  if (imageCells.length === 0) return undefined;
  return imageCells
    .flatMap(cell => cell.split(BETWEEN_IMAGES))
    .map(image => image.trim())
    .filter(image => image && !NO.test(foldText(image)));
}
