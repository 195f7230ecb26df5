import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PoolFilter, TopicCounts } from '../../../core/practice/filter';
import { chosenTopics } from '../../../core/practice/scope';
import type { Subject, Topic } from '../../../core/records/content';
import { useToggledSet } from '../../hooks/useToggledSet';
import { SearchableList } from '../SearchableList';
import { SubjectCheck, TopicCheck } from './ScopeCheck';
import { scopeRowFinder, type ScopeRow } from './scopeRows';

interface ScopeListProps extends PoolFilter {
  subjects: readonly Subject[];
  byTopic: TopicCounts;
  onToggle: (subject: Subject, topic?: Topic) => void;
}

/** Every subject and topic to tick, with its questions in the chosen source. */
export function ScopeList({
  subjects,
  byTopic,
  scope,
  source,
  onToggle,
}: ScopeListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [openIds, toggleOpen] = useToggledSet();
  const findRows = useMemo(() => scopeRowFinder(subjects), [subjects]);
  const rows = useMemo(
    () => findRows(query, openIds),
    [findRows, query, openIds],
  );

  function drawRow({ subject, topic }: ScopeRow): ReactElement {
    const chosen = chosenTopics(scope, subject);
    const counts = byTopic.get(subject.id);
    const questions = (topic ? [topic] : subject.topics).reduce(
      (sum, { id }) => sum + (counts?.get(id)?.[source] ?? 0),
      0,
    );
    const check = { subject, questions, onToggle };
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
    <SearchableList
      label={t('practice.scope.search')}
      query={query}
      onChangeQuery={setQuery}
      data={rows}
      keyExtractor={({ subject, topic }) => `${subject.id}/${topic?.id ?? ''}`}
      getItemType={({ topic }) => (topic ? 'topic' : 'subject')}
      renderItem={({ item }) => drawRow(item)}
    />
  );
}
