import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  memo,
  use,
  useCallback,
  useState,
  type Context,
  type ReactElement,
} from 'react';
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
import { Button } from '../Button';
import { StatusStrip } from '../StatusStrip';
import { WrapRow } from '../WrapRow';
import { SaveFilterSheet } from './SaveFilterSheet';

interface SearchState {
  filter: SearchFilter;
  /** Null while the search is under way. */
  found: number | null;
}

/** Goes past the list, which would measure itself again for each new header. */
export const SearchStateContext: Context<SearchState> =
  createContext<SearchState>({ filter: NO_FILTER, found: null });

/** How many were found, what the search cannot see yet, and what to do with the filter. */
export function SearchSummary({
  onClear,
}: {
  onClear: () => void;
}): ReactElement {
  const { filter, found } = use(SearchStateContext);
  const { t } = useTranslation('translation', { keyPrefix: 'search' });
  const missing = useStore(
    useAccount().sync.backfill.store,
    state => state.missing,
  );
  const [saved] = useSavedFilters();
  // Undefined until it is first asked for, so that typing does not redraw its form.
  const [saving, setSaving] = useState<boolean>();
  const askToSave = useCallback(() => setSaving(true), []);
  const filtered = !isSameFilter(filter, NO_FILTER);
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
        {filtered && (
          <FilterActions
            isSaved={!!savedAs}
            onSave={askToSave}
            onClear={onClear}
          />
        )}
      </WrapRow>
      {saving !== undefined && (
        <SaveFilterSheet
          filter={filter}
          visible={saving}
          onClose={() => setSaving(false)}
        />
      )}
    </>
  );
}

interface FilterActionsProps {
  isSaved: boolean;
  onSave: () => void;
  onClear: () => void;
}

const FilterActions = memo(function FilterActions({
  isSaved,
  onSave,
  onClear,
}: FilterActionsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'search' });
  return (
    <>
      {!isSaved && (
        <Button
          variant="text"
          icon={BookmarkPlus}
          label={t('saved.save')}
          onPress={onSave}
        />
      )}
      <Button variant="text" icon={X} label={t('clear')} onPress={onClear} />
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
