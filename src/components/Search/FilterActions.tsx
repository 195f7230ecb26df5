import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NO_FILTER, type SearchFilter } from '../../../core/search/filter';
import { Button } from '../Button';
import { SaveFilterSheet } from './SaveFilterSheet';

interface FilterActionsProps {
  form: UseFormReturn<SearchFilter>;
  isSaved: boolean;
}

/** Reads the form only when it is asked to save, so that typing does not redraw it. */
export const FilterActions = memo(function FilterActions({
  form,
  isSaved,
}: FilterActionsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'search' });
  const [saving, setSaving] = useState({ filter: NO_FILTER, visible: false });
  return (
    <>
      {!isSaved && (
        <Button
          variant="text"
          icon={BookmarkPlus}
          label={t('saved.save')}
          onPress={() => setSaving({ filter: form.getValues(), visible: true })}
        />
      )}
      <Button
        variant="text"
        icon={X}
        label={t('clear')}
        onPress={() => form.reset(NO_FILTER)}
      />
      <SaveFilterSheet
        {...saving}
        onClose={() => setSaving({ ...saving, visible: false })}
      />
    </>
  );
});
