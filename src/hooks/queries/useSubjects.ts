import { useQuery } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import type { Subject } from '../../../core/records/content';
import { useAccount } from '../useAccount';
import { useLoadState, type LoadState } from './loadState';

export interface Syllabus {
  subjects: Subject[];
  subjectName(subjectId: string): string;
  topicName(topicId: string): string;
}

const syllabusOf = memoizeOne((subjects: Subject[] = []): Syllabus => {
  const subjectNames = new Map(subjects.map(({ id, name }) => [id, name]));
  const topicNames = new Map(
    subjects
      .flatMap(subject => subject.topics)
      .map(({ id, name }) => [id, name]),
  );
  return {
    subjects,
    subjectName: id => subjectNames.get(id) ?? id,
    topicName: id => topicNames.get(id) ?? id,
  };
});

export function useSubjects(): LoadState & Syllabus {
  const query = useQuery(useAccount().queries.subjects);
  return {
    ...syllabusOf(query.data),
    ...useLoadState(query, query.data !== undefined),
  };
}
