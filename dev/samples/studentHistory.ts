import { isInBank } from '../../core/entitlement';
import { hashPaperPassword } from '../../core/paperPassword';
import type { AuthoredQuestion } from '../../core/records/content';
import { blankAttempt, type SittingPlan } from '../../core/sitting/answerSheet';
import type { Api } from '../../src/services/api/Api';
import { sampleContent } from '../content';
import { playSitting } from './playSitting';
import { chance, sortedBy, steadyId } from './random';
import { HISTORY_DAYS, PRACTICES_SAT, SIMULATIONS_SAT } from './studentPlan';

const FAVORITE_COUNT = 12;

function drawFromBank(
  count: number,
  subjectIds: string[],
  draw: number,
): AuthoredQuestion[] {
  const matching = sampleContent.questions.filter(
    question =>
      isInBank(question, true) &&
      (subjectIds.length === 0 || subjectIds.includes(question.subjectId)),
  );
  return sortedBy(matching, ({ id }) => chance(id, draw, 'draw')).slice(
    0,
    count,
  );
}

/** Some time between 9:00 and 19:00 on that day. */
function timeOn(daysAgo: number): string {
  const time = new Date();
  time.setDate(time.getDate() - daysAgo);
  time.setHours(9, Math.floor(600 * chance(daysAgo, 'start')), 0, 0);
  return time.toISOString();
}

/** Gives the enrolled account behind `api` the sample student's attempts, favorites and goal. */
export async function loadStudentHistory(api: Api): Promise<void> {
  const { uid, dataEpoch } = await api.getProfile();

  async function sit(
    daysAgo: number,
    questions: AuthoredQuestion[],
    format: Pick<SittingPlan, 'simulationId' | 'durationMin' | 'filter'>,
  ): Promise<void> {
    const blank = blankAttempt({
      ...format,
      id: steadyId(uid, daysAgo),
      uid,
      dataEpoch,
      questionIds: questions.map(question => question.id),
      startedAt: timeOn(daysAgo),
      feedback: 'end',
    });
    await api.putAttempt(playSitting(blank, questions, daysAgo));
  }

  for (const { id, password } of sampleContent.simulations) {
    await api.checkPassword(id, hashPaperPassword(id, password));
  }
  for (const [daysAgo, simulationId] of SIMULATIONS_SAT) {
    const { simulation, questions } = await api.getPaper(simulationId);
    await sit(daysAgo, questions, {
      simulationId,
      durationMin: simulation.durationMin,
      filter: null,
    });
  }
  for (const [daysAgo, count, ...subjectIds] of PRACTICES_SAT) {
    await sit(daysAgo, drawFromBank(count, subjectIds, daysAgo), {
      simulationId: null,
      durationMin: null,
      filter: { subjectIds, topicIds: [], source: 'all' },
    });
  }

  for (const [week, { id }] of drawFromBank(FAVORITE_COUNT, [], 0).entries()) {
    await api.putFavorite({
      questionId: id,
      addedAt: timeOn(1 + 7 * week),
      dataEpoch,
    });
  }
  await api.putGoal({
    id: steadyId(uid, 'goal'),
    specialization: 'Pediatria',
    city: 'Padova',
    location: 'Azienda Ospedale-Università',
    targetScore: 100,
    createdAt: timeOn(HISTORY_DAYS),
    dataEpoch,
  });
}
