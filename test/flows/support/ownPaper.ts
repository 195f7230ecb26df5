import { randomUUID } from 'node:crypto';
import { hashPaperPassword } from '../../../core/paperPassword';
import type { Answer } from '../../../core/records/attempt';
import type { AuthoredQuestion } from '../../../core/records/content';
import { sampleContent } from '../../../dev/content';
import type { Api } from '../../../src/services/api/Api';
import { finishedAttempt } from '../../core/sittings';
import { HOUR } from '../../support/time';
import type { School } from './school';

export const OWN_PAPER = {
  id: 'su-misura',
  title: 'Prova su misura',
  password: 'misura',
};

/** Publishes a free paper of cardiology questions whose key is A, unless `drafts` say otherwise. */
export async function publishOwnPaper(
  school: School,
  drafts: Partial<AuthoredQuestion>[],
) {
  const questions = drafts.map((draft, i) => ({
    ...sampleContent.questions[0]!,
    id: `q${i}`,
    stem: `Quesito ${i + 1}`,
    options: ['Prima', 'Seconda', 'Terza', 'Quarta', 'Quinta'],
    correctIndex: 0,
    commentary: `Spiegazione ${i + 1}`,
    images: [],
    free: true,
    ...draft,
  }));
  const simulation = {
    ...OWN_PAPER,
    questionIds: questions.map(({ id }) => id),
    durationMin: 30,
    instructions: 'Rispondi a tutte le domande.',
    free: true,
    publishedAt: new Date().toISOString(),
  };
  await school.publish({ questions, simulations: [simulation] });
}

/** Stores a sitting of that paper, as another phone would have an hour ago. */
export async function sitOwnPaper(api: Api, answers: Answer[]) {
  const { id, password } = OWN_PAPER;
  await api.checkPassword(id, hashPaperPassword(id, password));
  const startedAt = new Date(Date.now() - HOUR).toISOString();
  await api.putAttempt(
    finishedAttempt(answers, {
      id: randomUUID(),
      simulationId: id,
      durationMin: 30,
      startedAt,
    }),
  );
}

/** Stores a practice of one question, which lasted a minute. */
export async function practiseOne(
  api: Api,
  questionId: string,
  answer: Answer,
  start: Date,
) {
  await api.putAttempt({
    ...finishedAttempt([answer], {
      id: randomUUID(),
      simulationId: null,
      questionIds: [questionId],
      startedAt: start.toISOString(),
    }),
    durationMin: null,
  });
}
