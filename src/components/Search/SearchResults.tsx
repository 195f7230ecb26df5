import type { FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { QuestionStats } from '../../../core/analysis/questionStats';
import { useAccount } from '../../hooks/useAccount';
import type { Matches, TextMatches } from '../../hooks/useTextMatches';
import { LEADING_MATCHES } from '../../store/textScan';
import { PageList } from '../PageList';
import { TermsContext } from '../QuestionRow/TermsContext';
import { FoundRow } from './FoundRow';
import { OutdatedContext, UnlessOutdated } from './UnlessOutdated';

/** The list lays out every row that it is given, so it gets them as it scrolls. */
const ROWS_PER_PAGE = 50;

/** Goes past the list, which would measure itself again for each new header. */
const HeadContext = createContext<ReactNode>(null);

function Head(): ReactNode {
  return use(HeadContext);
}

interface SearchResultsProps extends Pick<TextMatches, 'leading' | 'listed'> {
  stats: QuestionStats;
  whenEmpty: ReactElement | null;
  /** Above the rows. */
  children: ReactNode;
}

/** The leading rows are part of the header, so that a letter draws them without the list. */
export function SearchResults({
  leading,
  listed,
  stats,
  whenEmpty,
  children,
}: SearchResultsProps): ReactElement {
  const list = useRef<FlashListRef<string>>(null);
  const words = leading.terms.join(' ');
  useEffect(() => list.current?.scrollToTop({ animated: false }), [words]);

  const head = (
    <TermsContext value={leading.terms}>
      {children}
      {leading.ids.slice(0, LEADING_MATCHES).map((id, place) => (
        <FoundRow key={place} questionId={id} stat={stats.get(id)} />
      ))}
    </TermsContext>
  );
  return (
    <HeadContext value={head}>
      <OutdatedContext value={listed.terms.join(' ') !== words}>
        <ResultList
          {...listed}
          ref={list}
          stats={stats}
          whenEmpty={whenEmpty}
        />
      </OutdatedContext>
    </HeadContext>
  );
}

interface ResultListProps
  extends Matches, Pick<SearchResultsProps, 'stats' | 'whenEmpty'> {
  ref: Ref<FlashListRef<string>>;
}

const ResultList = memo(function ResultList({
  ref,
  ids,
  terms,
  stats,
  whenEmpty,
}: ResultListProps): ReactElement {
  const { texts } = useAccount();
  const words = terms.join(' ');
  const [movedUnder, setMovedUnder] = useState<string>();
  const [scrolled, setScrolled] = useState({ words, rows: ROWS_PER_PAGE });
  const rows = scrolled.words === words ? scrolled.rows : ROWS_PER_PAGE;
  const data = useMemo(() => ids.slice(LEADING_MATCHES, rows), [ids, rows]);

  // The search reads the same storage, and shows its failure.
  useEffect(
    () => void texts.loadFromDevice(ids.slice(0, rows)).catch(() => {}),
    [texts, ids, rows],
  );
  const drawRow = useCallback(
    ({ item }: { item: string }) => (
      <UnlessOutdated>
        <FoundRow questionId={item} stat={stats.get(item)} />
      </UnlessOutdated>
    ),
    [stats],
  );

  return (
    <TermsContext value={terms}>
      <PageList
        ref={ref}
        data={data}
        keyExtractor={id => id}
        renderItem={drawRow}
        renderScrollComponent={KeyboardAwareScrollView}
        keyboardDismissMode="on-drag"
        onScroll={({ nativeEvent }) =>
          nativeEvent.contentOffset.y > 0 && setMovedUnder(words)
        }
        // Rows past the screen would be redrawn, unseen, for every word.
        {...(movedUnder !== words && {
          drawDistance: 0,
          maxItemsInRecyclePool: 1,
        })}
        onEndReached={() =>
          rows < ids.length &&
          setScrolled({ words, rows: rows + ROWS_PER_PAGE })
        }
        onEndReachedThreshold={2}
        ListHeaderComponent={Head}
        ListEmptyComponent={whenEmpty}
      />
    </TermsContext>
  );
});
