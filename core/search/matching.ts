import { foldText } from '../foldText';
import type { Question } from '../records/content';

/** Folded words, all of which a question must hold, in any order. */
export type Terms = readonly string[];

type QuestionText = Pick<Question, 'stem' | 'options' | 'commentary'>;

interface FoldedQuestion {
  asked: string;
  commentary: string;
}

const foldedQuestions = new WeakMap<QuestionText, FoldedQuestion>();

export function termsOf(query: string): Terms {
  return [...new Set(foldText(query).match(/\S+/g))];
}

function foldOnce(question: QuestionText): FoldedQuestion {
  const known = foldedQuestions.get(question);
  if (known) return known;
  const folded: FoldedQuestion = {
    asked: foldText([question.stem, ...question.options].join('\n')),
    commentary: foldText(question.commentary),
  };
  foldedQuestions.set(question, folded);
  return folded;
}

/** A match in the commentary of a sealed question would give its key away. */
export function matchesTerms(
  question: QuestionText,
  terms: Terms,
  sealed: boolean,
): boolean {
  const { asked, commentary } = foldOnce(question);
  return terms.every(
    term => asked.includes(term) || (!sealed && commentary.includes(term)),
  );
}

/** Whether `terms` can only match what `earlier` matched, as after one more letter. */
export function narrows(terms: Terms, earlier: Terms): boolean {
  return earlier.every(old => terms.some(term => term.includes(old)));
}
