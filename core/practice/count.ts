import { z } from 'zod';
import { MAX_PRACTICE_QUESTIONS } from '../records/attempt';

const COUNT_STEP = 5;

export const countSchema = z.int().min(1).max(MAX_PRACTICE_QUESTIONS);

function withinLimits(count: number): number {
  return Math.min(Math.max(count, 1), MAX_PRACTICE_QUESTIONS);
}

/** A count as it is typed. Too high a one is not refused, but `limited`. */
export const typedCountSchema = z
  .string()
  .trim()
  .regex(/^0*[1-9]\d*$/)
  .transform(text => ({
    value: withinLimits(Number(text)),
    limited: Number(text) > MAX_PRACTICE_QUESTIONS,
  }));

/** The next round count, up or down: 1, 5, 10, 15… */
export function steppedCount(count: number, direction: 1 | -1): number {
  const toStep = direction > 0 ? Math.floor : Math.ceil;
  return withinLimits((toStep(count / COUNT_STEP) + direction) * COUNT_STEP);
}
