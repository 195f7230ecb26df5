import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useMemo, type ReactElement } from 'react';
import {
  Controller,
  useForm,
  useWatch,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_QUERY_LENGTH,
  NO_FILTER,
  searchFilterSchema,
  type SearchFilter,
} from '../../../core/search/filter';
import { EmptyState } from '../../components/EmptyState';
import { NotReady } from '../../components/NotReady';
import { Page } from '../../components/Page';
import { FacetChips } from '../../components/Search/FacetChips';
import { SavedFiltersButton } from '../../components/Search/SavedFiltersButton';
import { SearchResults } from '../../components/Search/SearchResults';
import {
  SearchStateContext,
  SearchSummary,
} from '../../components/Search/SearchSummary';
import { SearchField } from '../../components/SearchField';
import { SkeletonCard } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useQuestionSearch } from '../../hooks/queries/useQuestionSearch';
import type { SignedInScreenProps } from '../../navigation/routes';

const NO_IDS: string[] = [];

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
      <Findings
        form={form}
        onSitFirst={() => navigation.popTo('Tabs', { screen: 'Simulations' })}
      />
    </Page>
  );
}

interface FindingsProps {
  form: UseFormReturn<SearchFilter>;
  onSitFirst: () => void;
}

function Findings({
  form: { control, setValue, reset },
  onSitFirst,
}: FindingsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'search' });
  const filter: SearchFilter = { ...NO_FILTER, ...useWatch({ control }) };
  const { status, refresh, searching, nothingToSearch, ...found } =
    useQuestionSearch(filter);
  const clear = useCallback(() => reset(NO_FILTER), [reset]);
  const usable = status === 'ready' && !nothingToSearch;
  const ids = usable ? found.ids : NO_IDS;
  const header = useMemo(
    () => (
      <>
        {usable && <FacetChips control={control} setValue={setValue} />}
        {usable && <SearchSummary onClear={clear} />}
      </>
    ),
    [usable, control, setValue, clear],
  );

  function whenEmpty(): ReactElement {
    if (status !== 'ready' || (usable && searching)) {
      return (
        <NotReady status={usable ? 'loading' : status} refresh={refresh}>
          <SkeletonCard />
          <SkeletonCard />
          <SkeletonCard />
        </NotReady>
      );
    }
    const reason = nothingToSearch ? 'nothingYet' : 'noMatch';
    return (
      <EmptyState
        illustration="search"
        title={t(`${reason}.title`)}
        text={t(`${reason}.text`)}
        action={{
          label: t(`${reason}.action`),
          onPress: nothingToSearch ? onSitFirst : clear,
        }}
      />
    );
  }

  return (
    <SearchStateContext
      value={{ filter, found: searching ? null : ids.length }}
    >
      <SearchResults
        {...found}
        ids={ids}
        header={header}
        whenEmpty={ids.length === 0 ? whenEmpty() : null}
      />
    </SearchStateContext>
  );
}
