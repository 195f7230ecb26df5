import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText } from '../../../core/foldText';
import { termsOf } from '../../../core/search/matching';
import { SearchableList } from '../SearchableList';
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
  const words = termsOf(query);
  const matches = options.filter(({ label, detail }) => {
    const text = foldText([label, detail].join(' '));
    return words.every(word => text.includes(word));
  });
  return (
    <SearchableList
      label={t('common.search')}
      query={query}
      onChangeQuery={setQuery}
      data={matches}
      renderItem={({ item }) => renderChoice(item)}
    />
  );
}
