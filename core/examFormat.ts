export const FULL_PAPER_QUESTIONS = 140;
export const FULL_PAPER_MINUTES = 210;
export const START_COUNTDOWN_SEC = 180;

/** The official pace, for a paper that names no duration. */
export function defaultDurationMin(questionCount: number): number {
  return Math.ceil((questionCount * FULL_PAPER_MINUTES) / FULL_PAPER_QUESTIONS);
}

/** Puts a score from a paper of any length on the scale of 140. */
export function onFullScale(score: number, questionCount: number): number {
  return (FULL_PAPER_QUESTIONS * score) / questionCount;
}
