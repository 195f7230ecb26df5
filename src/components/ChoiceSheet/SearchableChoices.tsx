import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText } from '../../../core/foldText';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import type { Choice } from './choice';

interface SearchableChoicesProps<Value> {
  options: readonly Choice<Value>[];
  renderChoice: (choice: Choice<Value>) => ReactElement;
}

export function SearchableChoices<Value>({
  options,
  renderChoice,
}: SearchableChoicesProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const words = foldText(query).split(/\s+/);
  const matches = options.filter(({ label, detail, keywords = [] }) => {
    const text = foldText([label, detail, ...keywords].join(' '));
    return words.every(word => text.includes(word));
  });
  return (
    <>
      <SearchField
        label={t('common.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={matches}
        renderItem={({ item }) => renderChoice(item)}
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
