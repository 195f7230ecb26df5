import type { Answer, Attempt } from '../../core/records/attempt';
import {
  OPTION_LETTERS,
  type AuthoredQuestion,
} from '../../core/records/content';
import {
  endPractice,
  endSimulation,
  withAnswer,
  withMarkToggled,
  withTimeSpent,
} from '../../core/sitting/answerSheet';
import { chance, sortedBy } from './random';
import { masteryOf } from './studentPlan';

const BLANK_SHARE_OF_MISSES = 0.24;
const SECOND_THOUGHTS_SHARE = 0.09;

/** A question's own difficulty counts most, so the same ones keep being missed. */
function knownAmong(
  questions: AuthoredQuestion[],
  daysAgo: number,
): Set<AuthoredQuestion> {
  const easiestFirst = sortedBy(
    questions,
    ({ id, topicId }) =>
      chance(id) + 0.4 * chance(topicId) + 0.8 * chance(id, daysAgo),
  );
  const subjectIds = new Set(questions.map(question => question.subjectId));
  return new Set(
    [...subjectIds].flatMap(subjectId => {
      const asked = easiestFirst.filter(
        question => question.subjectId === subjectId,
      );
      return asked.slice(
        0,
        Math.round(asked.length * masteryOf(subjectId, daysAgo)),
      );
    }),
  );
}

/** The options chosen for one question, in order. The last one stands. */
function choicesFor(
  { id, correctIndex }: AuthoredQuestion,
  known: boolean,
  daysAgo: number,
): Answer[] {
  if (!known && chance(id, daysAgo, 'blank') < BLANK_SHARE_OF_MISSES) return [];
  const options = OPTION_LETTERS.length;
  const distractor =
    (correctIndex + 1 + Math.floor(chance(id, 'distractor') * (options - 1))) %
    options;
  const choices = known
    ? [distractor, correctIndex]
    : [correctIndex, distractor];
  return chance(id, daysAgo, 'doubt') < SECOND_THOUGHTS_SHARE
    ? choices
    : choices.slice(1);
}

/** Answers a blank attempt as the sample student would have on that day, and ends it. */
export function playSitting(
  blank: Attempt,
  questions: AuthoredQuestion[],
  daysAgo: number,
): Attempt {
  const known = knownAmong(questions, daysAgo);
  let attempt = blank;
  let elapsedMs = 0;

  questions.forEach((question, position) => {
    const isKnown = known.has(question);
    const choices = choicesFor(question, isKnown, daysAgo);
    const usualMs = isKnown ? 62_000 : 98_000;
    const spentMs = Math.round(
      usualMs * (0.4 + 1.2 * chance(question.id, daysAgo, 'time')),
    );
    elapsedMs += spentMs;
    attempt = withTimeSpent({ ...attempt, position }, spentMs);
    for (const choice of choices) {
      attempt = withAnswer(attempt, position, choice, elapsedMs);
    }
    if (choices.length > 1) attempt = withMarkToggled(attempt, position);
  });

  return attempt.kind === 'simulation'
    ? endSimulation(attempt, elapsedMs)
    : endPractice(
        { ...attempt, elapsedSec: Math.floor(elapsedMs / 1000) },
        Date.parse(attempt.startedAt) + elapsedMs,
      );
}
