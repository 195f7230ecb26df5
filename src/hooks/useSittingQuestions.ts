import { useEffect } from 'react';
import { useQuestions } from './queries/useQuestions';
import { useAccount } from './useAccount';
import { useIsOnline } from './useRuntime';

/** A sitting's questions. Their images are fetched ahead, as it may have begun on another phone. */
export function useSittingQuestions(
  questionIds: readonly string[],
): ReturnType<typeof useQuestions> {
  const { images, texts } = useAccount();
  const questions = useQuestions(questionIds);
  const canFetch = useIsOnline() && questions.status === 'ready';

  useEffect(() => {
    if (!canFetch) return;
    const { peek } = texts.store.getState();
    const urls = questionIds.flatMap(id => peek(id)?.images ?? []);
    void Promise.allSettled(urls.map(images.fetch));
  }, [canFetch, questionIds, images, texts]);

  return questions;
}
