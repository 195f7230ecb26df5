import { z } from 'zod';
import { foldText } from '../foldText';
import type { Question } from '../records/content';

/** Folded words, all of which a question must hold, in any order. */
export type Terms = readonly string[];

type QuestionText = Pick<Question, 'stem' | 'options' | 'commentary'>;

/** Phones store these: a change in how text is folded must drop their pages. */
export const foldedTextSchema = z.object({
  asked: z.string(),
  commentary: z.string(),
});
export type FoldedText = z.infer<typeof foldedTextSchema>;

export function termsOf(query: string): Terms {
  return [...new Set(foldText(query).match(/\S+/g))];
}

/** ASCII takes half the memory. Other signs are spelt in capitals, which folded text lacks. */
function inAscii(folded: string): string {
  return folded.replace(/[\u0080-\uffff]/g, sign => {
    const digits = sign.charCodeAt(0).toString();
    return `X${digits.replace(/\d/g, digit => 'ABCDEFGHIJ'.charAt(Number(digit)))}Z`;
  });
}

export function foldQuestion(question: QuestionText): FoldedText {
  const asked = termsOf([question.stem, ...question.options].join(' '));
  // A term holds no space, so each word is needed only once.
  const all = [...new Set([...asked, ...termsOf(question.commentary)])];
  return {
    asked: inAscii(asked.join(' ')),
    commentary: inAscii(all.slice(asked.length).join(' ')),
  };
}

/** A match in the commentary of a sealed question would give its key away. */
export function matchesTerms(
  terms: Terms,
): (text: FoldedText, sealed: boolean) => boolean {
  const spelt = terms.map(inAscii);
  return ({ asked, commentary }, sealed) =>
    spelt.every(
      term => asked.includes(term) || (!sealed && commentary.includes(term)),
    );
}

/** Whether `terms` can only match what `earlier` matched, as after one more letter. */
export function narrows(terms: Terms, earlier: Terms): boolean {
  return earlier.every(old => terms.some(term => term.includes(old)));
}
