import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { memo, useDeferredValue, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  isSameFilter,
  NO_FILTER,
  type SearchFilter,
} from '../../../core/search/filter';
import { useAccount } from '../../hooks/useAccount';
import { useSavedFilters } from '../../hooks/useSavedFilters';
import { space, TOUCH_TARGET } from '../../theme';
import { AppText } from '../AppText';
import { StatusStrip } from '../StatusStrip';
import { WrapRow } from '../WrapRow';
import { FilterActions } from './FilterActions';

interface SearchSummaryProps {
  form: UseFormReturn<SearchFilter>;
  filter: SearchFilter;
  /** Null while the search is under way. */
  found: number | null;
}

/** How many were found, what the search cannot see yet, and what to do with the filter. */
export const SearchSummary = memo(function SearchSummary({
  form,
  filter,
  found,
}: SearchSummaryProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'search' });
  const missing = useStore(
    useAccount().sync.backfill.store,
    state => state.missing,
  );
  const [saved] = useSavedFilters();
  // The first letter's matches come before its buttons.
  const filtered = useDeferredValue(!isSameFilter(filter, NO_FILTER));
  const savedAs = saved.find(other => isSameFilter(other.filter, filter));
  const count = found === null ? t('searching') : t('found', { count: found });
  return (
    <>
      {missing > 0 && (
        <StatusStrip
          icon={CloudDownload}
          text={t('missing', { count: missing })}
        />
      )}
      <WrapRow style={styles.row}>
        <AppText
          variant="label"
          role="status"
          aria-live="polite"
          style={styles.count}
        >
          {savedAs ? `${savedAs.name} · ${count}` : count}
        </AppText>
        {filtered && <FilterActions form={form} isSaved={!!savedAs} />}
      </WrapRow>
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    alignContent: 'center',
    marginVertical: -space.gap,
    columnGap: space.md,
  },
  count: { flexGrow: 1, flexShrink: 1 },
});
