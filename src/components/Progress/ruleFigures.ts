import { SIMULATIONS_IN_AVERAGE } from '../../../core/analysis/history';
import {
  ANSWERS_TO_JUDGE,
  STRONG_PERCENT,
  WEAK_PERCENT,
} from '../../../core/analysis/standing';
import { FULL_PAPER_QUESTIONS } from '../../../core/examFormat';

/** The numbers of the rules, as the texts of Progress name them. */
export const RULE_FIGURES = {
  answers: ANSWERS_TO_JUDGE,
  strong: STRONG_PERCENT,
  weak: WEAK_PERCENT,
  total: FULL_PAPER_QUESTIONS,
  last: SIMULATIONS_IN_AVERAGE,
} as const;
