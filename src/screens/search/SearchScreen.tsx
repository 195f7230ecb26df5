import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_QUERY_LENGTH,
  NO_FILTER,
  searchFilterSchema,
  type SearchFilter,
} from '../../../core/search/filter';
import { Deferred } from '../../components/Deferred';
import { Page } from '../../components/Page';
import { Findings } from '../../components/Search/Findings';
import { SavedFiltersButton } from '../../components/Search/SavedFiltersButton';
import { SearchField } from '../../components/SearchField';
import { TopBar } from '../../components/TopBar';
import type { SignedInScreenProps } from '../../navigation/routes';

export function SearchScreen({
  navigation,
}: SignedInScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'search' });
  const form = useForm<SearchFilter>({
    resolver: zodResolver(searchFilterSchema),
    defaultValues: NO_FILTER,
  });
  return (
    <Page
      scroll={false}
      topBar={
        <TopBar
          title={t('title')}
          onBack={navigation.goBack}
          actions={<SavedFiltersButton onChoose={form.reset} />}
        >
          <Controller
            control={form.control}
            name="text"
            render={({ field }) => (
              <SearchField
                label={t('field')}
                maxLength={MAX_QUERY_LENGTH}
                value={field.value}
                onChangeText={field.onChange}
              />
            )}
          />
        </TopBar>
      }
    >
      <Deferred>
        <Findings
          form={form}
          onSitFirst={() => navigation.popTo('Tabs', { screen: 'Simulations' })}
        />
      </Deferred>
    </Page>
  );
}
