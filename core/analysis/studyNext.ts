import { onFullScale } from '../examFormat';
import type { QuestionIndex } from '../records/content';
import { questionCountOf } from '../scoring';
import { breakdownOf, type SubjectTally } from './breakdown';
import type { History } from './history';
import { standingOf, STRONG_PERCENT, type SubjectStanding } from './standing';
import { subjectRecordsOf } from './subjectRecords';
import { SUBJECTS_IN_ADVICE, weakestSubjects, type NameOf } from './weakest';

export interface Advice extends SubjectTally {
  /** For `lastAttempt` the tally is that attempt's alone. */
  reason: 'belowStrong' | 'lastAttempt' | 'unjudged' | 'allStrong';
  /** On a full paper, by reaching 70%. Zero when it cannot be told. */
  pointsToGain: number;
}

/** How many questions of a full paper each subject can be expected to have. */
export type PaperShares = ReadonlyMap<string, number>;

export function paperSharesOf(
  history: History,
  index: QuestionIndex,
): PaperShares {
  const simulations = history.filter(({ kind }) => kind === 'simulation');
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

/** One point for each further right answer: penalties saved would come on top. */
function pointsToGain(
  { subjectId, tally }: SubjectTally,
  shares: PaperShares,
): number {
  const questions = questionCountOf(tally);
  const shortfall = STRONG_PERCENT * questions - 100 * tally.correct;
  return ((shares.get(subjectId) ?? 0) * shortfall) / (100 * questions);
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

export interface Evidence {
  history: History;
  index: QuestionIndex;
  /** The subjects of that history, least accurate first. */
  subjects: readonly SubjectTally[];
  shares: PaperShares;
  nameOf: NameOf;
}

/** Up to three subjects, the most rewarding first. Empty only when nothing was sat. */
export function studyNext({
  history,
  index,
  subjects,
  shares,
  nameOf,
}: Evidence): Advice[] {
  const last = history.at(-1);
  if (!last) return [];
  const standing = (...wanted: SubjectStanding[]): SubjectTally[] =>
    subjects.filter(({ tally }) => wanted.includes(standingOf(tally)));
  const unjudged = standing('unjudged');
  const weakest = advise(
    weakestSubjects(breakdownOf(last, index), nameOf),
    'lastAttempt',
  );
  const ranked = advise(standing('weak', 'middle'), 'belowStrong', shares).sort(
    (a, b) => b.pointsToGain - a.pointsToGain,
  );
  const unjudgedWeakest = weakest.filter(({ subjectId }) =>
    unjudged.some(subject => subject.subjectId === subjectId),
  );
  // One real paper judges only its largest subjects, which need not be the weak ones.
  const isThin = history.length === 1 && 2 * unjudged.length > subjects.length;

  const best = [
    isThin ? weakest : [...ranked, ...unjudgedWeakest],
    advise(unjudged, 'unjudged'),
    advise(subjects, 'allStrong'),
  ].find(advice => advice.length > 0);
  return best?.slice(0, SUBJECTS_IN_ADVICE) ?? [];
}
