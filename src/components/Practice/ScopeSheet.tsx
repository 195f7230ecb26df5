import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countBySource,
  type PoolFilter,
  type TopicCounts,
} from '../../../core/practice/filter';
import {
  toggleSubject,
  toggleTopic,
  type Scope,
} from '../../../core/practice/scope';
import type { Subject, Topic } from '../../../core/records/content';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet, type SheetControls } from '../Sheet';
import { AvailableCount } from './AvailableCount';
import { ScopeList } from './ScopeList';

export interface ScopeProps {
  subjects: readonly Subject[];
  byTopic: TopicCounts;
  filter: PoolFilter;
  onChange: (scope: Scope) => void;
}

/** Hands its ticks over however it is closed, so the page under it is redrawn once. */
export function ScopeSheet({
  subjects,
  byTopic,
  filter,
  onChange,
  onClose,
  ...sheet
}: ScopeProps & SheetControls): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice.scope' });
  const [draft, setDraft] = useState<Scope>();
  const scope = draft ?? filter.scope;
  const toggle = useCallback(
    (subject: Subject, topic?: Topic) =>
      setDraft((before = filter.scope) =>
        topic
          ? toggleTopic(before, subject, topic.id)
          : toggleSubject(before, subject),
      ),
    [filter.scope],
  );

  function close(): void {
    onChange(scope);
    onClose();
  }

  return (
    <Sheet
      {...sheet}
      scroll={false}
      onClose={close}
      onClosed={() => setDraft(undefined)}
      footer={
        <>
          <AvailableCount
            count={countBySource(byTopic, scope)[filter.source]}
          />
          <ButtonRow>
            <Button
              variant="outline"
              label={t('clear')}
              disabled={scope.length === 0}
              onPress={() => setDraft([])}
            />
            <Button label={t('done')} onPress={close} />
          </ButtonRow>
        </>
      }
    >
      <ScopeList
        subjects={subjects}
        byTopic={byTopic}
        scope={scope}
        source={filter.source}
        onToggle={toggle}
      />
    </Sheet>
  );
}
