import { z } from 'zod';
import { goalDetailsSchema, type Goal } from './records/goal';
import { scoreText } from './scoring';

export interface Gap {
  met: boolean;
  /** Those still missing or, once the goal is met, those to spare. */
  points: number;
}

function shownHundredths(score: number): number {
  return Math.round(Number(scoreText(score)) * 100);
}

/**
 * Taken between the figures as they show, so that they add up on screen and a
 * gap of 0.00 is a goal met. With no average yet, it is the whole target.
 */
export function gapTo(
  { targetScore }: Pick<Goal, 'targetScore'>,
  average: number | null,
): Gap {
  const missing = shownHundredths(targetScore) - shownHundredths(average ?? 0);
  return { met: missing <= 0, points: Math.abs(missing) / 100 };
}

/** Of two alike the older leads, so every phone has the same order. */
export function lowestTargetFirst(goals: readonly Goal[]): Goal[] {
  return [...goals].sort(
    (a, b) =>
      a.targetScore - b.targetScore ||
      Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
      (a.id < b.id ? -1 : 1),
  );
}

/** The unmet goal with the lowest target; when all are met, the highest. */
export function nextGoal(
  goals: readonly Goal[],
  average: number | null,
): Goal | undefined {
  const ordered = lowestTargetFirst(goals);
  return ordered.find(goal => !gapTo(goal, average).met) ?? ordered.at(-1);
}

/** `100`, or `102.50`. */
export function targetText(targetScore: number): string {
  return scoreText(targetScore).replace(/\.00$/, '');
}

/** A goal as it is typed: its target has up to two decimals, after a comma or a point. */
export const typedGoalSchema = goalDetailsSchema.extend({
  targetScore: z
    .string()
    .trim()
    .regex(/^\d*([.,]\d{0,2})?$/)
    .transform(text => Number(text.replace(',', '.')))
    .pipe(goalDetailsSchema.shape.targetScore),
});
export type TypedGoal = z.input<typeof typedGoalSchema>;
