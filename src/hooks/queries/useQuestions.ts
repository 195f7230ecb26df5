import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Question } from '../../../core/records/content';
import { useAccount } from '../useAccount';
import { useLoadState, type LoadState } from './loadState';

export type QuestionLookup = (questionId: string) => Question | undefined;

/** Questions' full text, from the device or else the server. Some may be there even on failure. */
export function useQuestions(
  ids: readonly string[],
): LoadState & { questionOf: QuestionLookup } {
  const { texts } = useAccount();
  const questionOf = useStore(texts.store, state => state.peek);
  const inMemory = useMemo(() => ids.every(questionOf), [ids, questionOf]);
  const query = useQuery({
    queryKey: ['questions', inMemory ? null : ids],
    queryFn: () => texts.load(ids).then(() => null),
    enabled: !inMemory,
    gcTime: 0,
  });
  return { questionOf, ...useLoadState(query, inMemory || query.isSuccess) };
}
