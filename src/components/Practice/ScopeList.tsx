import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PoolFilter, TopicCounts } from '../../../core/practice/filter';
import {
  chosenTopics,
  toggleSubject,
  toggleTopic,
  type Scope,
} from '../../../core/practice/scope';
import type { Subject, Topic } from '../../../core/records/content';
import { useToggledSet } from '../../hooks/useToggledSet';
import { space, TOUCH_TARGET } from '../../theme';
import { CheckRow } from '../ChoiceRow';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { scopeRowFinder, type ScopeRow } from './scopeRows';

export interface ScopeProps {
  subjects: readonly Subject[];
  byTopic: TopicCounts;
  filter: PoolFilter;
  onChange: (scope: Scope) => void;
}

/** Every subject and topic to tick, with its questions in the chosen source. */
export function ScopeList({
  subjects,
  byTopic,
  filter: { scope, source },
  onChange,
}: ScopeProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<ScopeRow>>(null);
  const [query, setQuery] = useState('');
  const [openIds, toggleOpen] = useToggledSet();
  const findRows = useMemo(() => scopeRowFinder(subjects), [subjects]);
  const rows = useMemo(
    () => findRows(query, openIds),
    [findRows, query, openIds],
  );
  const isSearching = query.trim() !== '';
  const countOf = (subject: Subject, topic: Topic): number =>
    byTopic.get(subject.id)?.get(topic.id)?.[source] ?? 0;

  function drawSubject(subject: Subject): ReactElement {
    const chosen = chosenTopics(scope, subject);
    const some = chosen === 'all' ? 0 : chosen.length;
    const isOpen = openIds.has(subject.id);
    return (
      <View style={styles.subject}>
        <CheckRow
          label={subject.name}
          detail={
            some > 0
              ? t('practice.scope.someTopics', {
                  count: some,
                  total: subject.topics.length,
                })
              : undefined
          }
          figure={subject.topics.reduce(
            (sum, topic) => sum + countOf(subject, topic),
            0,
          )}
          checked={some > 0 ? 'mixed' : chosen === 'all'}
          onPress={() => onChange(toggleSubject(scope, subject))}
          style={styles.fill}
        />
        {!isSearching && (
          <IconButton
            icon={isOpen ? ChevronUp : ChevronDown}
            size={20}
            label={t('practice.scope.topicsOf', { name: subject.name })}
            aria-expanded={isOpen}
            onPress={() => toggleOpen(subject.id)}
          />
        )}
      </View>
    );
  }

  function drawTopic(subject: Subject, topic: Topic): ReactElement {
    const chosen = chosenTopics(scope, subject);
    return (
      <CheckRow
        label={topic.name}
        figure={countOf(subject, topic)}
        checked={chosen === 'all' || chosen.includes(topic.id)}
        onPress={() => onChange(toggleTopic(scope, subject, topic.id))}
        style={[styles.topic, !isSearching && styles.clearOfChevrons]}
      />
    );
  }

  return (
    <>
      <SearchField
        label={t('practice.scope.search')}
        value={query}
        onChangeText={text => {
          setQuery(text);
          list.current?.scrollToTop({ animated: false });
        }}
      />
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ subject, topic }) =>
          `${subject.id}/${topic?.id ?? ''}`
        }
        getItemType={({ topic }) => (topic ? 'topic' : 'subject')}
        renderItem={({ item: { subject, topic } }) =>
          topic ? drawTopic(subject, topic) : drawSubject(subject)
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            compact
            illustration="search"
            title={t('common.noMatch.title')}
            text={t('common.noMatch.text')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  subject: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  topic: { marginLeft: space.lg },
  clearOfChevrons: { marginRight: TOUCH_TARGET },
});
