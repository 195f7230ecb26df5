import { exposureAfter } from '../../core/access/questions';
import { isFinished } from '../../core/records/attempt';
import type {
  AuthoredQuestion,
  AuthoredSimulation,
  Subject,
} from '../../core/records/content';
import { withScore } from '../../core/sitting/answerSheet';
import { storeRevised } from './attempts';
import type { Context, State } from './state';

export interface Content {
  subjects?: readonly Subject[];
  questions?: readonly AuthoredQuestion[];
  simulations?: readonly AuthoredSimulation[];
}

function addSubject({ subjects }: State, subject: Subject): void {
  const known = subjects.get(subject.id)?.topics ?? [];
  const topics = new Map(
    [...known, ...subject.topics].map(topic => [topic.id, topic]),
  );
  subjects.set(subject.id, { ...subject, topics: [...topics.values()] });
}

function rescore(state: State, rekeyed: ReadonlySet<string>): void {
  for (const account of state.accounts.values()) {
    for (const { attempt, receivedAt } of account.attempts.values()) {
      if (
        isFinished(attempt) &&
        attempt.questionIds.some(id => rekeyed.has(id))
      ) {
        storeRevised(account, withScore(attempt, state.questions), receivedAt);
      }
    }
  }
}

export function publish(
  { state, now }: Context,
  { subjects = [], questions = [], simulations = [] }: Content,
): void {
  const revision = ++state.contentRevision;
  const rekeyed = new Set<string>();
  for (const subject of subjects) addSubject(state, subject);
  for (const paper of simulations) state.simulations.set(paper.id, paper);
  for (const question of questions) {
    const before = state.questions.get(question.id);
    const after = {
      ...before,
      ...question,
      ...exposureAfter(before, question, now),
    };
    if (before && JSON.stringify(after) === JSON.stringify(before)) continue;
    if (before?.correctIndex !== after.correctIndex) rekeyed.add(after.id);
    state.questions.set(after.id, { ...after, revision });
  }
  rescore(state, rekeyed);
}
