import { foldText } from '../../../core/foldText';
import type { Subject, Topic } from '../../../core/records/content';
import { termsOf } from '../../../core/search/matching';

/** A subject's own row has no topic. */
export interface ScopeRow {
  subject: Subject;
  topic?: Topic;
}

export type RowFinder = (
  query: string,
  openIds: ReadonlySet<string>,
) => ScopeRow[];

/**
 * Lists the subjects, with the topics of the open ones. A search lists the topics
 * that it finds, each under its subject. Names are folded once, not at every key.
 */
export function scopeRowFinder(subjects: readonly Subject[]): RowFinder {
  const groups = subjects.map(subject => ({
    subject,
    name: foldText(subject.name),
    topicRows: subject.topics.map(topic => ({
      subject,
      topic,
      name: foldText(`${subject.name} ${topic.name}`),
    })),
  }));
  return (query, openIds) => {
    const words = termsOf(query);
    const isFound = ({ name }: { name: string }): boolean =>
      words.every(word => name.includes(word));
    return groups.flatMap((group): ScopeRow[] => {
      if (words.length === 0 && !openIds.has(group.subject.id)) return [group];
      const found = group.topicRows.filter(isFound);
      return found.length > 0 || isFound(group) ? [group, ...found] : [];
    });
  };
}
