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

export function foldQuestion(question: QuestionText): FoldedText {
  return {
    asked: foldText([question.stem, ...question.options].join('\n')),
    commentary: foldText(question.commentary),
  };
}

/** A match in the commentary of a sealed question would give its key away. */
export function matchesTerms(
  { asked, commentary }: FoldedText,
  terms: Terms,
  sealed: boolean,
): boolean {
  return terms.every(
    term => asked.includes(term) || (!sealed && commentary.includes(term)),
  );
}

/** Whether `terms` can only match what `earlier` matched, as after one more letter. */
export function narrows(terms: Terms, earlier: Terms): boolean {
  return earlier.every(old => terms.some(term => term.includes(old)));
}
