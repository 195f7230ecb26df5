import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchFilter } from '../../../core/search/filter';
import { useSavedFilters } from '../../hooks/useSavedFilters';
import { space } from '../../theme';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { useFilterText } from './useFilterText';

export const SavedFiltersButton = memo(function SavedFiltersButton({
  onChoose,
}: {
  onChoose: (filter: SearchFilter) => void;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'search.saved' });
  const [saved, setSaved] = useSavedFilters();
  const [open, setOpen] = useState(false);
  const filterText = useFilterText();
  return (
    <>
      <IconButton
        icon={Bookmark}
        label={t('title')}
        filled={saved.length > 0}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('title')} onClose={() => setOpen(false)}>
        {saved.length === 0 && (
          <EmptyState
            compact
            illustration="search"
            title={t('emptyTitle')}
            text={t('emptyText')}
          />
        )}
        {saved.map(({ name, filter }) => (
          <View key={name} style={styles.row}>
            <ListRow
              icon={Bookmark}
              title={name}
              subtitle={filterText(filter)}
              chevron={false}
              onPress={() => {
                onChoose(filter);
                setOpen(false);
              }}
              style={styles.filter}
            />
            <IconButton
              icon={Trash2}
              size={18}
              tone="quiet"
              label={t('delete', { name })}
              onPress={() =>
                setSaved(saved.filter(other => other.name !== name))
              }
            />
          </View>
        ))}
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.gap },
  filter: { flex: 1 },
});
