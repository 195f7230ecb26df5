import type { Answer, Attempt } from '../../../core/records/attempt';
import {
  endPractice,
  endSimulation,
  withAnswer,
} from '../../../core/sitting/answerSheet';
import { MINUTE } from '../../support/time';

/** Gives the answers from the first question on, within the first second. */
export function answered(attempt: Attempt, answers: Answer[]) {
  return answers.reduce(
    (sheet, answer, position) => withAnswer(sheet, position, answer, position),
    attempt,
  );
}

/** Answers, and hands in a minute after the start. */
export function finished(attempt: Attempt, answers: Answer[]) {
  const sheet = answered(attempt, answers);
  return attempt.kind === 'simulation'
    ? endSimulation(sheet, MINUTE)
    : endPractice(sheet, Date.parse(attempt.startedAt) + MINUTE);
}

/** The same unfinished attempt, begun earlier or later. */
export function shifted(attempt: Attempt, ms: number) {
  return { ...attempt, startedAt: afterStart(attempt, ms) };
}

export function afterStart({ startedAt }: Attempt, ms: number) {
  return new Date(Date.parse(startedAt) + ms).toISOString();
}

/** Only the fields of the school's record form, as a script would send it. */
export function plainForm(attempt: Attempt) {
  const {
    changedAt,
    superseded,
    spentMs,
    struck,
    position,
    durationMin,
    feedback,
    dataEpoch,
    revision,
    ...plain
  } = attempt;
  return plain;
}
