import { useQuery } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import type { Subject } from '../../../core/records/content';
import { useAccount } from '../useAccount';
import { useLoadState, type LoadState } from './loadState';

export interface Syllabus {
  subjects: Subject[];
  subjectName(subjectId: string): string;
  /** A topic's id is unique only in its subject. */
  topicName(subjectId: string, topicId: string): string;
}

const syllabusOf = memoizeOne((subjects: Subject[] = []): Syllabus => {
  const byId = new Map(subjects.map(subject => [subject.id, subject]));
  return {
    subjects,
    subjectName: id => byId.get(id)?.name ?? id,
    topicName: (subjectId, topicId) =>
      byId.get(subjectId)?.topics.find(({ id }) => id === topicId)?.name ??
      topicId,
  };
});

export function useSubjects(): LoadState & Syllabus {
  const query = useQuery(useAccount().queries.subjects);
  return {
    ...syllabusOf(query.data),
    ...useLoadState(query, query.data !== undefined),
  };
}
