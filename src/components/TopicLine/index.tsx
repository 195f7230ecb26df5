import { memo, type ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { IndexEntry } from '../../../core/records/content';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { AppText } from '../AppText';

interface TopicLineProps {
  question: Pick<IndexEntry, 'subjectId' | 'topicId'>;
  style?: StyleProp<TextStyle>;
}

/** Where a question belongs: "Pediatria · Neonatologia". */
export const TopicLine = memo(function TopicLine({
  question,
  style,
}: TopicLineProps): ReactElement {
  const { subjectName, topicName } = useSubjects();
  const names = new Set([
    subjectName(question.subjectId),
    topicName(question.subjectId, question.topicId),
  ]);
  return (
    <AppText variant="caption" tone="quiet" style={style}>
      {[...names].join(' · ')}
    </AppText>
  );
});
