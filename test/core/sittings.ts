import type { Answer, Attempt } from '../../core/records/attempt';
import {
  blankAttempt,
  endSimulation,
  withAnswer,
} from '../../core/sitting/answerSheet';
import { MINUTE } from '../support/time';

export const STARTED_AT = '2027-01-12T08:00:00.000Z';
export const START = Date.parse(STARTED_AT);

/** Every question's key is option A. */
export const keysAtA = { get: () => ({ correctIndex: 0 }) };

export function runningAttempt(
  questionCount: number,
  plan: Partial<Attempt> = {},
) {
  return blankAttempt({
    id: '00000000-0000-4000-8000-000000000001',
    uid: 'candidate',
    simulationId: 'paper',
    questionIds: Array.from({ length: questionCount }, (_, i) => `q${i}`),
    startedAt: STARTED_AT,
    durationMin: 210,
    filter: null,
    feedback: 'end',
    dataEpoch: 0,
    ...plan,
  });
}

export function finishedAttempt(
  answers: Answer[],
  plan: Partial<Attempt> = {},
) {
  const answered = answers.reduce<Attempt>(
    (attempt, answer, position) => withAnswer(attempt, position, answer, 0),
    runningAttempt(answers.length, plan),
  );
  return endSimulation(answered, MINUTE);
}
