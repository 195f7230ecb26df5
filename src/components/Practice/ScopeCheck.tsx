import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Subject, Topic } from '../../../core/records/content';
import { space, TOUCH_TARGET } from '../../theme';
import { CheckRow } from '../ChoiceRow';
import { IconButton } from '../IconButton';

interface CheckProps {
  subject: Subject;
  questions: number;
  onToggle: (subject: Subject, topic?: Topic) => void;
}

interface SubjectCheckProps extends CheckProps {
  chosenTopics: 'all' | number;
  /** Undefined during a search, which decides by itself which topics show. */
  isOpen: boolean | undefined;
  onToggleOpen: (subjectId: string) => void;
}

interface TopicCheckProps extends CheckProps {
  topic: Topic;
  checked: boolean;
}

export const SubjectCheck = memo(function SubjectCheck({
  subject,
  questions,
  chosenTopics,
  isOpen,
  onToggle,
  onToggleOpen,
}: SubjectCheckProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice.scope' });
  const count = chosenTopics === 'all' ? 0 : chosenTopics;
  const total = subject.topics.length;
  return (
    <View style={styles.subject}>
      <CheckRow
        label={subject.name}
        detail={count > 0 ? t('someTopics', { count, total }) : undefined}
        figure={questions}
        checked={count > 0 ? 'mixed' : chosenTopics === 'all'}
        onPress={() => onToggle(subject)}
        style={styles.fill}
      />
      <View style={styles.chevron}>
        {isOpen !== undefined && (
          <IconButton
            icon={isOpen ? ChevronUp : ChevronDown}
            size={20}
            label={t('topicsOf', { name: subject.name })}
            aria-expanded={isOpen}
            onPress={() => onToggleOpen(subject.id)}
          />
        )}
      </View>
    </View>
  );
});

export const TopicCheck = memo(function TopicCheck({
  subject,
  topic,
  questions,
  checked,
  onToggle,
}: TopicCheckProps): ReactElement {
  return (
    <CheckRow
      label={topic.name}
      figure={questions}
      checked={checked}
      onPress={() => onToggle(subject, topic)}
      style={styles.topic}
    />
  );
});

const styles = StyleSheet.create({
  subject: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  chevron: { width: TOUCH_TARGET },
  topic: { marginLeft: space.lg, marginRight: TOUCH_TARGET },
});
