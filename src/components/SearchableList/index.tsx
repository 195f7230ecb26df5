import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';

interface SearchableListProps<Item> extends FlashListProps<Item> {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

/** A search box over the rows that it finds, inside `<Sheet scroll={false}>`. */
export function SearchableList<Item>({
  label,
  query,
  onChangeQuery,
  ...listProps
}: SearchableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Item>>(null);
  return (
    <>
      <SearchField
        label={label}
        value={query}
        onChangeText={text => {
          onChangeQuery(text);
          list.current?.scrollToTop({ animated: false });
        }}
      />
      <FlashList
        ref={list}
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
        {...listProps}
      />
    </>
  );
}
