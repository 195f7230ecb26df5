import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Source, TopicCounts } from '../../../core/practice/filter';
import type { Subject } from '../../../core/records/content';
import { useToggledSet } from '../../hooks/useToggledSet';
import { SearchableList } from '../SearchableList';
import { SubjectCheck, TopicCheck, type ScopeDraft } from './ScopeCheck';
import { scopeRowFinder, type ScopeRow } from './scopeRows';

export interface ScopeChoosing {
  draft: ScopeDraft;
  byTopic: TopicCounts;
  source: Source;
}

interface ScopeListProps extends ScopeChoosing {
  subjects: readonly Subject[];
}

/** Every subject and topic to tick, with its questions in the chosen source. */
export function ScopeList({
  subjects,
  byTopic,
  source,
  draft,
}: ScopeListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [openIds, toggleOpen] = useToggledSet();
  const findRows = useMemo(() => scopeRowFinder(subjects), [subjects]);
  const rows = useMemo(
    () => findRows(query, openIds),
    [findRows, query, openIds],
  );
  // These rows gain a line, so the list must measure them again.
  const partlyChosen = useStore(
    draft,
    useShallow(({ scope }) => scope.filter(({ topics }) => topics !== 'all')),
  );

  function drawRow({ subject, topic }: ScopeRow): ReactElement {
    const counts = byTopic.get(subject.id);
    const questions = (topic ? [topic] : subject.topics).reduce(
      (sum, { id }) => sum + (counts?.get(id)?.[source] ?? 0),
      0,
    );
    const check = { subject, questions, draft };
    return topic ? (
      <TopicCheck {...check} topic={topic} />
    ) : (
      <SubjectCheck
        {...check}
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
      extraData={partlyChosen}
      keyExtractor={({ subject, topic }) => `${subject.id}/${topic?.id ?? ''}`}
      getItemType={({ topic }) => (topic ? 'topic' : 'subject')}
      renderItem={({ item }) => drawRow(item)}
    />
  );
}
