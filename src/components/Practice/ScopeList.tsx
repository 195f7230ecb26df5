import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { PoolFilter, TopicCounts } from '../../../core/practice/filter';
import {
  chosenTopics,
  toggleSubject,
  toggleTopic,
  type Scope,
} from '../../../core/practice/scope';
import type { Subject, Topic } from '../../../core/records/content';
import { useToggledSet } from '../../hooks/useToggledSet';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { SubjectCheck, TopicCheck } from './ScopeCheck';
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

  // One handler for every render, so that a tick redraws only the rows that it changes.
  const latest = useRef({ scope, onChange });
  useLayoutEffect(() => {
    latest.current = { scope, onChange };
  });
  const toggle = useCallback((subject: Subject, topic?: Topic) => {
    const before = latest.current.scope;
    latest.current.onChange(
      topic
        ? toggleTopic(before, subject, topic.id)
        : toggleSubject(before, subject),
    );
  }, []);

  function drawRow({ subject, topic }: ScopeRow): ReactElement {
    const chosen = chosenTopics(scope, subject);
    const counts = byTopic.get(subject.id);
    const questions = (topic ? [topic] : subject.topics).reduce(
      (sum, { id }) => sum + (counts?.get(id)?.[source] ?? 0),
      0,
    );
    const check = { subject, questions, onToggle: toggle };
    return topic ? (
      <TopicCheck
        {...check}
        topic={topic}
        checked={chosen === 'all' || chosen.includes(topic.id)}
      />
    ) : (
      <SubjectCheck
        {...check}
        chosenTopics={chosen === 'all' ? chosen : chosen.length}
        isOpen={query.trim() ? undefined : openIds.has(subject.id)}
        onToggleOpen={toggleOpen}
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
        renderItem={({ item }) => drawRow(item)}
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
