import { FULL_PAPER_QUESTIONS } from './examFormat';
import type { Answer, Attempt, Outcome } from './records/attempt';

export type Tally = Record<Outcome, number>;

/** Finds a question's current key. A `QuestionIndex` is one. */
export interface Keys {
  get(questionId: string): { correctIndex: number } | undefined;
}

const QUARTERS_PER_POINT = 4;

export function emptyTally(): Tally {
  return { correct: 0, wrong: 0, blank: 0 };
}

export function outcomeOf(answer: Answer, correctIndex: number): Outcome {
  if (answer === null) return 'blank';
  return answer === correctIndex ? 'correct' : 'wrong';
}

/** A question whose key is unknown is left out. */
export function tallyAttempt(
  attempt: Pick<Attempt, 'questionIds' | 'answers'>,
  keys: Keys,
): Tally {
  const tally = emptyTally();
  attempt.questionIds.forEach((questionId, position) => {
    const key = keys.get(questionId);
    if (key) {
      tally[outcomeOf(attempt.answers[position] ?? null, key.correctIndex)]++;
    }
  });
  return tally;
}

export function questionCountOf({ correct, wrong, blank }: Tally): number {
  return correct + wrong + blank;
}

export function scoreOf({ correct, wrong }: Tally): number {
  return (correct * QUARTERS_PER_POINT - wrong) / QUARTERS_PER_POINT;
}

/** Rounded down, so that 69.6% never shows as a strength's 70%. */
export function accuracyPercent(tally: Tally): number {
  const questions = questionCountOf(tally);
  return questions === 0 ? 0 : Math.floor((100 * tally.correct) / questions);
}

/** Two decimals and a point in every language, and never `-0.00`. */
export function scoreText(score: number): string {
  const text = score.toFixed(2);
  return text === '-0.00' ? '0.00' : text;
}

/** `95.00` on a full paper, and with its total on any other: `4.00 / 5`. */
export function attemptScoreText({
  score,
  questionIds,
}: Pick<Attempt, 'score' | 'questionIds'>): string {
  return questionIds.length === FULL_PAPER_QUESTIONS
    ? scoreText(score)
    : `${scoreText(score)} / ${questionIds.length}`;
}
