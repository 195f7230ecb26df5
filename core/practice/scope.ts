import { z } from 'zod';
import type { IndexEntry, Subject } from '../records/content';
import { contentIdSchema } from '../records/fields';

/** The chosen subjects; with none, all of them. A topic's id is unique only in its subject. */
export const scopeSchema = z.array(
  z.object({
    subjectId: contentIdSchema,
    topics: z.literal('all').or(z.array(contentIdSchema)),
  }),
);
export type Scope = z.infer<typeof scopeSchema>;
export type ChosenTopics = Scope[number]['topics'];
export type Placement = Pick<IndexEntry, 'subjectId' | 'topicId'>;

export function withinScope(scope: Scope): (placed: Placement) => boolean {
  if (scope.length === 0) return () => true;
  const bySubject = new Map(
    scope.map(({ subjectId, topics }) => [
      subjectId,
      topics === 'all' ? topics : new Set(topics),
    ]),
  );
  return ({ subjectId, topicId }) => {
    const topics = bySubject.get(subjectId);
    return topics === 'all' || topics?.has(topicId) === true;
  };
}

export function chosenTopics(scope: Scope, subject: Subject): ChosenTopics {
  return scope.find(({ subjectId }) => subjectId === subject.id)?.topics ?? [];
}

export function withoutSubject(scope: Scope, subject: Subject): Scope {
  return scope.filter(({ subjectId }) => subjectId !== subject.id);
}

function withTopics(
  scope: Scope,
  subject: Subject,
  topics: ChosenTopics,
): Scope {
  const rest = withoutSubject(scope, subject);
  return topics === 'all' || topics.length > 0
    ? [...rest, { subjectId: subject.id, topics }]
    : rest;
}

/** A subject that was chosen in part becomes whole. */
export function toggleSubject(scope: Scope, subject: Subject): Scope {
  return withTopics(
    scope,
    subject,
    chosenTopics(scope, subject) === 'all' ? [] : 'all',
  );
}

export function toggleTopic(
  scope: Scope,
  subject: Subject,
  topicId: string,
): Scope {
  const before = chosenTopics(scope, subject);
  const after = subject.topics
    .map(topic => topic.id)
    .filter(
      id => (before === 'all' || before.includes(id)) !== (id === topicId),
    );
  return withTopics(
    scope,
    subject,
    after.length === subject.topics.length ? 'all' : after,
  );
}

/** Drops from a remembered scope whatever the school has since removed. */
export function survivingScope(
  scope: Scope,
  subjects: readonly Subject[],
): Scope {
  return subjects.reduce((surviving: Scope, subject) => {
    const topics = chosenTopics(scope, subject);
    const exists = (id: string): boolean =>
      subject.topics.some(topic => topic.id === id);
    return withTopics(
      surviving,
      subject,
      topics === 'all' ? topics : topics.filter(exists),
    );
  }, []);
}
