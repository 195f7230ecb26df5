import { hashPaperPassword } from '../../../core/paperPassword';
import type {
  AuthoredQuestion,
  AuthoredSimulation,
} from '../../../core/records/content';
import { CARDIOLOGY } from '../../support/cardiology';

/** Every question's key, and an option that is not. */
export const RIGHT = 0;
export const WRONG = 3;

export const idsOf = (records: readonly { id: string }[]) =>
  records.map(({ id }) => id);

export function questionSet(
  name: string,
  count: number,
  flags: Partial<AuthoredQuestion> = {},
): AuthoredQuestion[] {
  return Array.from({ length: count }, (_, i) => ({
    id: `${name}-${i + 1}`,
    subjectId: 'cardiologia',
    topicId: 'aritmie',
    stem: `${name} ${i + 1}: K⁺ <5 & digossina ≥ 2 µg/L?\n{{x}}`,
    options: ['Uno', 'Due', 'Tre', 'Quattro', 'Cinque'],
    correctIndex: RIGHT,
    commentary: 'Perché è così.',
    images: [],
    free: true,
    published: true,
    ...flags,
  }));
}

export function paperOf(
  id: string,
  questions: AuthoredQuestion[],
  fields: Partial<AuthoredSimulation> = {},
): AuthoredSimulation {
  return {
    id,
    title: `Prova ${id}`,
    questionIds: idsOf(questions),
    durationMin: 10,
    passwordHash: hashPaperPassword(id, 'perché'),
    instructions: 'Buon lavoro.',
    free: questions.every(({ free }) => free),
    publishedAt: '2020-01-01T00:00:00.000Z',
    ...fields,
  };
}

export const freeBank = questionSet('free', 4);
export const schoolBank = questionSet('school', 2, { free: false });
export const shortQuestions = questionSet('short', 3, { published: false });
const fullQuestions = questionSet('full', 140, { published: false });
const reservedQuestions = questionSet('reserved', 2, {
  free: false,
  published: false,
});
const futureQuestions = questionSet('future', 2, { published: false });

export const shortPaper = paperOf('short', shortQuestions);
export const fullPaper = paperOf('full', fullQuestions, {
  durationMin: 210,
  publishedAt: '2020-02-01T00:00:00.000Z',
});
export const reservedPaper = paperOf('reserved', reservedQuestions, {
  publishedAt: '2020-03-01T00:00:00.000Z',
});
export const futurePaper = paperOf('future', futureQuestions, {
  publishedAt: '2999-01-01T00:00:00.000Z',
});

export const content = {
  subjects: [CARDIOLOGY],
  questions: [
    freeBank,
    schoolBank,
    shortQuestions,
    fullQuestions,
    reservedQuestions,
    futureQuestions,
  ].flat(),
  simulations: [shortPaper, fullPaper, reservedPaper, futurePaper],
};
