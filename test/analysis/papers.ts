import fc from 'fast-check';
import type { Attempt, FinishedAttempt } from '../../core/records/attempt';
import type { IndexEntry } from '../../core/records/content';
import { withScore } from '../../core/sitting/answerSheet';
import { runningAttempt, START } from '../core/sittings';
import { DAY } from '../support/time';

/** Correct, wrong and blank. */
export type Counts = [number, number?, number?];

export const tally = (...[correct, wrong = 0, blank = 0]: Counts) => ({
  correct,
  wrong,
  blank,
});
export const nameOf = (subjectId: string) => subjectId;

/** Subjects `a` to `f`, of 200 questions each in two topics. Every key is option A. */
export const index = new Map<string, IndexEntry>(
  [...'abcdef'].flatMap(subjectId =>
    Array.from({ length: 200 }, (_, number): [string, IndexEntry] => {
      const id = `${subjectId}${number}`;
      const topicId = number % 2 === 0 ? 'even' : 'odd';
      return [
        id,
        {
          id,
          subjectId,
          topicId,
          correctIndex: 0,
          free: true,
          published: true,
          revision: 1,
        },
      ];
    }),
  ),
);

/** A simulation finished on that day, with these counts in each subject. */
export function paper(
  subjects: Record<string, Counts>,
  day = 0,
  fields: Partial<Attempt> = {},
) {
  const sat = Object.entries(subjects).flatMap(([subjectId, counts]) =>
    [0, 1, null]
      .flatMap((answer, i) => Array(counts[i] ?? 0).fill(answer))
      .map((answer, number) => ({ id: `${subjectId}${number}`, answer })),
  );
  return withScore(
    {
      ...runningAttempt(0, {
        id: `day-${day}`,
        questionIds: sat.map(({ id }) => id),
      }),
      answers: sat.map(({ answer }) => answer),
      spentMs: null,
      state: 'submitted',
      submittedAt: new Date(START + day * DAY).toISOString(),
      ...fields,
    },
    index,
  ) as FinishedAttempt;
}

export const practice = (subjects: Record<string, Counts>, day = 0) =>
  paper(subjects, day, { kind: 'practice', simulationId: null });

export const anyCounts = fc.dictionary(
  fc.constantFrom(...'abcdef'),
  fc
    .tuple(fc.nat(9), fc.nat(6), fc.nat(3))
    .filter(counts => counts.some(Boolean)),
  { minKeys: 1 },
);
