import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SearchFilter } from '../../../core/search/filter';
import {
  MAX_FILTER_NAME_LENGTH,
  newFilterNameSchema,
} from '../../../core/search/savedFilters';
import { useSavedFilters } from '../../hooks/useSavedFilters';
import { showNotice } from '../../store/notice';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { Sheet } from '../Sheet';
import { useFilterText } from './useFilterText';

interface SaveFilterSheetProps {
  filter: SearchFilter;
  visible: boolean;
  onClose: () => void;
}

export function SaveFilterSheet({
  filter,
  visible,
  onClose,
}: SaveFilterSheetProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'search.saved' });
  const [saved, setSaved] = useSavedFilters();
  const filterText = useFilterText();
  const { control, handleSubmit, reset } = useForm<{ name: string }>({
    resolver: (...args) => zodResolver(newFilterNameSchema(saved))(...args),
    defaultValues: { name: '' },
  });
  const save = handleSubmit(({ name }) => {
    setSaved([{ name, filter }, ...saved]);
    onClose();
    reset();
    showNotice(t('done'), 'correct');
  });
  return (
    <Sheet
      visible={visible}
      title={t('saveTitle')}
      onClose={onClose}
      footer={
        <Button label={t('saveTitle')} onPress={() => visible && save()} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        hint={filterText(filter)}
        maxLength={MAX_FILTER_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => save()}
        errorText={error =>
          t(error.type === 'custom' ? 'nameTaken' : 'nameMissing')
        }
      />
    </Sheet>
  );
}
