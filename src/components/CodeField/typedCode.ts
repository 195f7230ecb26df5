import { CODE_LENGTH } from '../../../core/records/account';

function firstDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** What the field holds after an edit. A whole pasted code, or a digit after a refused one, starts afresh. */
export function typedCode(
  before: string,
  text: string,
  refused: boolean,
): string {
  const added = firstDigits(text.slice(before.length));
  const afresh =
    added.length === CODE_LENGTH ||
    (refused && before.length === CODE_LENGTH && added !== '');
  return afresh && text.startsWith(before) ? added : firstDigits(text);
}
