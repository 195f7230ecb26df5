import { Refusal } from '../refusal';
import { changesOf, type AnswerLog } from '../sitting/answerLog';

/** How many times, and when last, an account used "Delete my data". */
export interface Erasure {
  dataEpoch: number;
  dataErasedAt: number | null;
}

export function recordDeleted(): Refusal {
  return new Refusal('deleted', 'This record has been deleted');
}

export function accountDeleted(): Refusal {
  return new Refusal('account_deleted', 'This account has been deleted');
}

/** Whether deleting `current` would lose an answer that the copy shown to the user never held. */
export function hasUnseenAnswer(current: AnswerLog, shown: AnswerLog): boolean {
  const seen = changesOf(shown);
  return current.answers.some(
    (answer, position) =>
      answer !== null &&
      !seen.some(each => each.position === position && each.answer === answer),
  );
}

/** Turns down what predates "Delete my data". An upload with no `dataEpoch` is judged by its date. */
export function refuseIfErased(
  account: Erasure,
  dataEpoch: number | undefined,
  recordDate: string,
): void {
  const erased =
    dataEpoch === undefined
      ? Date.parse(recordDate) < (account.dataErasedAt ?? -Infinity)
      : dataEpoch < account.dataEpoch;
  if (erased) throw recordDeleted();
}
