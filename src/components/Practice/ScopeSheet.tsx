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
      footer={<ScopeFooter {...choosing} onDone={close} />}
    >
      <ScopeList {...choosing} subjects={subjects} />
    </Sheet>
  );
}

interface ScopeFooterProps extends ScopeChoosing {
  onDone: () => void;
}

function ScopeFooter({
  draft,
  byTopic,
  source,
  onDone,
}: ScopeFooterProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice.scope' });
  const { scope } = useStore(draft);
  return (
    <>
      <AvailableCount count={countBySource(byTopic, scope)[source]} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('clear')}
          disabled={scope.length === 0}
          onPress={() => draft.setState({ scope: [] })}
        />
        <Button label={t('done')} onPress={onDone} />
      </ButtonRow>
    </>
  );
}
