import { scoreText } from '../../../core/scoring';

export const NO_SCORE = '–';

export function averageText(average: number | null): string {
  return average === null ? NO_SCORE : scoreText(average);
}
