import { CODE_LENGTH } from '../../../core/records/account';

function firstDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** What the field holds after an edit. A whole pasted code replaces what was there. */
export function typedCode(before: string, text: string): string {
  const added = firstDigits(text.slice(before.length));
  return text.startsWith(before) && added.length === CODE_LENGTH
    ? added
    : firstDigits(text);
}
