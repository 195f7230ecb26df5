import { onFullScale } from '../examFormat';
import type { QuestionIndex } from '../records/content';
import { questionCountOf } from '../scoring';
import {
  addTotals,
  breakdownOf,
  emptyTotals,
  type SubjectTally,
} from './breakdown';
import { simulationsIn, type History } from './history';
import { levelOf, STRONG_PERCENT, withStanding } from './standing';
import { subjectRecordsOf, type SubjectRecord } from './subjectRecords';
import {
  STEADYING_QUESTIONS,
  SUBJECTS_IN_ADVICE,
  weakestSubjects,
  type NameOf,
} from './weakest';

export interface Advice extends SubjectTally {
  /** `looksWeak` has too few answers to be judged. `lastAttempt` has that attempt's tally. */
  reason:
    'belowStrong' | 'looksWeak' | 'lastAttempt' | 'unjudged' | 'allStrong';
  /** On a full paper, by reaching 70%. Zero when it cannot be told. */
  pointsToGain: number;
}

/** How many questions of a full paper each subject can be expected to have. */
export type PaperShares = ReadonlyMap<string, number>;

export function paperSharesOf(
  history: History,
  index: QuestionIndex,
): PaperShares {
  const simulations = simulationsIn(history);
  const subjects = subjectRecordsOf(simulations, index);
  const total = subjects.reduce(
    (sum, { tally }) => sum + questionCountOf(tally),
    0,
  );
  return new Map(
    subjects.map(({ subjectId, tally }) => [
      subjectId,
      onFullScale(questionCountOf(tally), total),
    ]),
  );
}

/** Imagined answers, added to a subject's own so that a few say less than many. */
interface Prior {
  correct: number;
  questions: number;
}

const NO_PRIOR: Prior = { correct: 0, questions: 0 };

/** One point for each further right answer: penalties saved would come on top. */
function pointsToGain(
  { subjectId, tally }: SubjectTally,
  shares: PaperShares,
  prior: Prior = NO_PRIOR,
): number {
  const correct = tally.correct + prior.correct;
  const questions = questionCountOf(tally) + prior.questions;
  const shortfall = STRONG_PERCENT * questions - 100 * correct;
  return ((shares.get(subjectId) ?? 0) * shortfall) / (100 * questions);
}

function overallPrior(subjects: readonly SubjectRecord[]): Prior {
  const whole = emptyTotals();
  subjects.forEach(subject => addTotals(whole, subject));
  const accuracy = whole.tally.correct / questionCountOf(whole.tally);
  return {
    correct: STEADYING_QUESTIONS * accuracy,
    questions: STEADYING_QUESTIONS,
  };
}

function advise(
  subjects: readonly SubjectTally[],
  reason: Advice['reason'],
  shares?: PaperShares,
): Advice[] {
  return subjects.map(({ subjectId, tally }) => ({
    subjectId,
    tally,
    reason,
    pointsToGain: shares ? pointsToGain({ subjectId, tally }, shares) : 0,
  }));
}

interface Evidence {
  history: History;
  index: QuestionIndex;
  /** The subjects of that history, least accurate first. */
  subjects: readonly SubjectRecord[];
  shares: PaperShares;
  nameOf: NameOf;
}

/** As after one real paper, which judges its largest subjects and not its weakest. */
function fewAreJudged(subjects: readonly SubjectTally[]): boolean {
  return 2 * withStanding(subjects, 'unjudged').length > subjects.length;
}

/** The subjects under 70%. Those not yet judged come last, unless few are judged. */
function byGain({ subjects, shares }: Evidence): Advice[] {
  const prior = overallPrior(subjects);
  const gain = (advice: Advice): number =>
    advice.reason === 'looksWeak'
      ? pointsToGain(advice, shares, prior)
      : advice.pointsToGain;
  const judged = advise(
    withStanding(subjects, 'weak', 'middle'),
    'belowStrong',
    shares,
  );
  const doubtful = advise(
    withStanding(subjects, 'unjudged').filter(
      ({ tally }) => levelOf(tally) !== 'strong',
    ),
    'looksWeak',
  );
  const groups = fewAreJudged(subjects)
    ? [[...judged, ...doubtful]]
    : [judged, doubtful];
  return groups.flatMap(group => group.sort((a, b) => gain(b) - gain(a)));
}

/** Up to three subjects, the most rewarding first. Empty only when nothing was sat. */
export function studyNext(evidence: Evidence): Advice[] {
  const { history, index, subjects, nameOf } = evidence;
  const last = history.at(-1);
  if (!last) return [];
  const unjudged = withStanding(subjects, 'unjudged');
  const isThin =
    unjudged.length === subjects.length ||
    (history.length === 1 && fewAreJudged(subjects));
  const weakest = isThin
    ? weakestSubjects(breakdownOf(last, index), nameOf)
    : [];
  const others = byGain(evidence).filter(({ subjectId }) =>
    weakest.every(subject => subject.subjectId !== subjectId),
  );

  const best = [
    [...advise(weakest, 'lastAttempt'), ...others],
    advise(unjudged, 'unjudged'),
    advise(subjects, 'allStrong'),
  ].find(advice => advice.length > 0);
  return best?.slice(0, SUBJECTS_IN_ADVICE) ?? [];
}
