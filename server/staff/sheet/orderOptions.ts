import { isDeepStrictEqual } from 'node:util';
import type { Findings } from '../findings';
import type { Entry } from '../publishing/draft';
import { firstPositions } from '../publishing/options';
import type { StoredQuestion } from '../publishing/storedContent';
import { counted } from '../wording';
import type { SheetQuestion } from './sheetQuestion';
import {
  namesOptionsByLetter,
  publishedOrder,
  SHEET_ORDER,
  shuffledOrder,
  type OptionOrder,
} from './shuffle';

/** One or two keys are at A by chance too often to mean anything. */
const FEWEST_TO_SHUFFLE = 3;
/** Short of all, so that a paper with a few corrected keys still counts. */
const SHARE_AT_A = 0.9;

function hasAnswersAtA(questions: readonly SheetQuestion[]): boolean {
  const atA = questions.filter(
    ({ given, before }) => given.correctIndex === 0 || before?.optionOrder,
  );
  return atA.length >= SHARE_AT_A * questions.length;
}

function inOrder(question: SheetQuestion, optionOrder: OptionOrder): Entry {
  const { options, correctIndex = -1 } = question.given;
  return {
    ...question,
    optionOrder,
    given: {
      ...question.given,
      options: optionOrder.map(position => options[position]),
      correctIndex: optionOrder.indexOf(correctIndex),
    },
  };
}

function inPublishedOrder(
  question: SheetQuestion,
  { record, optionOrder }: StoredQuestion,
  findings: Findings,
): Entry {
  const { place, given } = question;
  const order = publishedOrder(
    record.options,
    optionOrder ?? SHEET_ORDER,
    given.options,
  );
  if (!order) {
    findings.problem(
      place,
      'several options are reworded and in another order than when it was published, so they cannot be told apart. Correct one option at a time.',
    );
    return { ...question, given: record };
  }
  if (isDeepStrictEqual(order, SHEET_ORDER))
    return optionOrder ? inOrder(question, order) : question;
  if (namesOptionsByLetter(given) && !namesOptionsByLetter(record)) {
    findings.problem(
      place,
      'it now names an option by its letter, but candidates see its options shuffled. Name the option by its words.',
    );
  }
  return inOrder(question, order);
}

/** Shuffles a sheet that has its answers at A, as ministry papers do. A published question keeps its order. */
export function orderOptions(
  questions: readonly SheetQuestion[],
  findings: Findings,
): Entry[] {
  const isAtA = hasAnswersAtA(questions);
  let shuffled = 0;
  let kept = 0;

  const entries = questions.map((question): Entry => {
    const { place, given, before } = question;
    if (!isAtA && !before?.optionOrder) return question;
    // Faulty options stay put, so that their problem names the sheet's own letters.
    if (!isDeepStrictEqual(firstPositions(given.options), SHEET_ORDER))
      return question;
    if (before) {
      kept++;
      return inPublishedOrder(question, before, findings);
    }
    if (questions.length < FEWEST_TO_SHUFFLE) return question;
    if (namesOptionsByLetter(given)) {
      findings.note(
        `${place.label} (${given.id}) names options by letter, so it was not shuffled.`,
      );
      return question;
    }
    shuffled++;
    return inOrder(question, shuffledOrder(given.id, given.options));
  });

  if (shuffled > 0) {
    findings.note(
      `This sheet has its right answers at A, as ministry papers do, so the options of ${counted(shuffled, 'new question')} were shuffled.`,
    );
  }
  if (kept > 0) {
    findings.note(
      `The options of ${counted(kept, 'question')} were not shuffled again: they keep their published order.`,
    );
  }
  return entries;
}
