import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import {
  chosenTopics,
  toggleSubject,
  toggleTopic,
  type Scope,
} from '../../../core/practice/scope';
import type { Subject, Topic } from '../../../core/records/content';
import { space, TOUCH_TARGET } from '../../theme';
import { CheckRow } from '../ChoiceRow';
import { IconButton } from '../IconButton';

/** What is ticked while the sheet is open. */
export type ScopeDraft = StoreApi<{ scope: Scope }>;

interface CheckProps {
  subject: Subject;
  questions: number;
  draft: ScopeDraft;
}

interface SubjectCheckProps extends CheckProps {
  /** Undefined during a search, which decides by itself which topics show. */
  isOpen: boolean | undefined;
  onToggleOpen: (subjectId: string) => void;
}

interface TopicCheckProps extends CheckProps {
  topic: Topic;
}

function SubjectBox({ subject, questions, draft }: CheckProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice.scope' });
  const chosen = useStore(draft, ({ scope }) => {
    const topics = chosenTopics(scope, subject);
    return topics === 'all' ? topics : topics.length;
  });
  const count = chosen === 'all' ? 0 : chosen;
  const total = subject.topics.length;
  return (
    <CheckRow
      label={subject.name}
      detail={count > 0 ? t('someTopics', { count, total }) : undefined}
      figure={questions}
      checked={count > 0 ? 'mixed' : chosen === 'all'}
      onPress={() =>
        draft.setState(({ scope }) => ({
          scope: toggleSubject(scope, subject),
        }))
      }
      style={styles.fill}
    />
  );
}

export const SubjectCheck = memo(function SubjectCheck({
  isOpen,
  onToggleOpen,
  ...check
}: SubjectCheckProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice.scope' });
  const { subject } = check;
  return (
    <View style={styles.subject}>
      <SubjectBox {...check} />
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
  draft,
}: TopicCheckProps): ReactElement {
  const checked = useStore(draft, ({ scope }) => {
    const topics = chosenTopics(scope, subject);
    return topics === 'all' || topics.includes(topic.id);
  });
  return (
    <CheckRow
      label={topic.name}
      figure={questions}
      checked={checked}
      onPress={() =>
        draft.setState(({ scope }) => ({
          scope: toggleTopic(scope, subject, topic.id),
        }))
      }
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
