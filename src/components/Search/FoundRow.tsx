import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { QuestionStat } from '../../../core/records/attempt';
import { useAccount } from '../../hooks/useAccount';
import { QuestionRow } from '../QuestionRow';
import { SkeletonCard } from '../Skeleton';

interface FoundRowProps {
  questionId: string;
  stat: QuestionStat | undefined;
}

export const FoundRow = memo(function FoundRow(
  props: FoundRowProps,
): ReactElement {
  const { store } = useAccount().texts;
  const question = useStore(store, texts => texts.peek(props.questionId));
  const onDevice = useStore(store, texts => texts.isOnDevice(props.questionId));
  return !question && onDevice ? (
    <SkeletonCard />
  ) : (
    <QuestionRow {...props} question={question} />
  );
});
