import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import {
  countBySource,
  type PoolFilter,
  type TopicCounts,
} from '../../../core/practice/filter';
import type { Scope } from '../../../core/practice/scope';
import type { Subject } from '../../../core/records/content';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet, type SheetControls } from '../Sheet';
import { AvailableCount } from './AvailableCount';
import { ScopeList, type ScopeChoosing } from './ScopeList';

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
  filter: { scope, source },
  onChange,
  onClose,
  ...sheet
}: ScopeProps & SheetControls): ReactElement {
  const { t } = useTranslation();
  // In a store, a tick redraws its row and the count, but not the sheet.
  const [draft] = useState(() => createStore(() => ({ scope })));
  useEffect(() => {
    if (!sheet.visible) draft.setState({ scope });
  }, [draft, scope, sheet.visible]);
  const choosing: ScopeChoosing = { draft, byTopic, source };

  function close(): void {
    onChange(draft.getState().scope);
    onClose();
  }

  return (
    <Sheet
      {...sheet}
      scroll={false}
      onClose={close}
      onClosed={() => draft.setState({ scope })}
      footer={
        <>
          <DraftCount {...choosing} />
          <ButtonRow>
            <ClearButton draft={draft} />
            <Button label={t('practice.scope.done')} onPress={close} />
          </ButtonRow>
        </>
      }
    >
      <ScopeList {...choosing} subjects={subjects} />
    </Sheet>
  );
}

function DraftCount({ draft, byTopic, source }: ScopeChoosing): ReactElement {
  const { scope } = useStore(draft);
  return <AvailableCount count={countBySource(byTopic, scope)[source]} />;
}

function ClearButton({ draft }: Pick<ScopeChoosing, 'draft'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      label={t('practice.scope.clear')}
      disabled={useStore(draft, ({ scope }) => scope.length === 0)}
      onPress={() => draft.setState({ scope: [] })}
    />
  );
}
