import { useMemo } from 'react';
import { suggestedSet, type SetScope } from '../../core/practice/suggestedSet';
import type { IndexEntry } from '../../core/records/content';
import type { PracticePlan } from '../store/sittings';
import { usePracticePool } from './queries/usePracticePool';

/** Null while the history is being read: a set made without it would be the wrong one. */
export type SuggestSet = (scope: SetScope) => PracticePlan | null;

/** One for a screen, however many sets it offers: the pool is sifted once a subject. */
export function useSuggestedSets(): SuggestSet {
  const { supplyOf, stats, status } = usePracticePool();
  return useMemo(() => {
    const pools = new Map<string, IndexEntry[]>();
    return ({ subjectId, topicId }) => {
      if (status === 'loading') return null;
      const subjectPool = pools.get(subjectId) ?? supplyOf(subjectId).pool;
      pools.set(subjectId, subjectPool);
      return {
        questionIds: suggestedSet(subjectPool, stats, { subjectId, topicId }),
        filter: {
          subjectIds: [subjectId],
          topicIds: topicId === undefined ? [] : [topicId],
          source: 'all',
        },
        feedback: 'immediate',
      };
    };
  }, [supplyOf, stats, status]);
}
