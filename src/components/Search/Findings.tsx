import { useMemo, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  NO_FILTER,
  type Facets,
  type SearchFilter,
} from '../../../core/search/filter';
import { termsOf } from '../../../core/search/matching';
import { allLoaded } from '../../hooks/queries/loadState';
import {
  useSearchCandidates,
  type SearchCandidates,
} from '../../hooks/queries/useSearchCandidates';
import { useTextMatches, type Matches } from '../../hooks/useTextMatches';
import { EmptyState } from '../EmptyState';
import { NotReady } from '../NotReady';
import { SkeletonCard } from '../Skeleton';
import { FacetChips } from './FacetChips';
import { SearchResults } from './SearchResults';
import { SearchSummary } from './SearchSummary';

const NO_MATCHES: Matches = { ids: [], terms: [] };

interface FindingsProps {
  form: UseFormReturn<SearchFilter>;
  onSitFirst: () => void;
}

/** Applies the facets, above all that a letter redraws. */
export function Findings(props: FindingsProps): ReactElement {
  const facets: Facets = useWatch({
    control: props.form.control,
    compute: filter => ({ ...filter, text: '' }),
  });
  const candidates = useSearchCandidates(facets);
  return <WordFindings {...props} facets={facets} candidates={candidates} />;
}

interface WordFindingsProps extends FindingsProps {
  facets: Facets;
  candidates: SearchCandidates;
}

function WordFindings({
  form,
  onSitFirst,
  facets,
  candidates: { ids: among, sealed, stats, nothingToSearch, ...loadState },
}: WordFindingsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'search' });
  const { control, setValue } = form;
  const text = useWatch({ control, name: 'text' });
  const { searching, ...matches } = useTextMatches(
    useMemo(
      () => ({ ids: among, terms: termsOf(text), sealed }),
      [among, text, sealed],
    ),
  );
  const { status, refresh } = allLoaded(loadState, matches);
  const filter = useMemo(() => ({ ...facets, text }), [facets, text]);
  const usable = status === 'ready' && !nothingToSearch;
  const leading = usable ? matches.leading : NO_MATCHES;
  const listed = usable ? matches.listed : NO_MATCHES;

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
          onPress: nothingToSearch ? onSitFirst : () => form.reset(NO_FILTER),
        }}
      />
    );
  }

  return (
    <SearchResults
      leading={leading}
      listed={listed}
      stats={stats}
      whenEmpty={leading.ids.length === 0 ? whenEmpty() : null}
    >
      {usable && <FacetChips control={control} setValue={setValue} />}
      {usable && (
        <SearchSummary
          form={form}
          filter={filter}
          found={searching ? null : leading.ids.length}
        />
      )}
    </SearchResults>
  );
}
