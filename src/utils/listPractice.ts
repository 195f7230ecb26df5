import { drawAtRandom } from '../../core/practice/draw';
import {
  MAX_PRACTICE_QUESTIONS,
  type PracticeFilter,
} from '../../core/records/attempt';
import type { PracticePlan } from '../store/sittings';

export function listPracticeSize(questionIds: readonly string[]): number {
  return Math.min(questionIds.length, MAX_PRACTICE_QUESTIONS);
}

/** Going over the questions of a list, with the key after each answer. */
export function listPractice(
  questionIds: readonly string[],
  filter: PracticeFilter | null = null,
): PracticePlan {
  return {
    questionIds: drawAtRandom(questionIds, MAX_PRACTICE_QUESTIONS, Math.random),
    filter,
    feedback: 'immediate',
  };
}
