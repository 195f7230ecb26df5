import type { FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';
import type { QuestionStat } from '../../../core/records/attempt';
import type { QuestionSearch } from '../../hooks/queries/useQuestionSearch';
import { useAccount } from '../../hooks/useAccount';
import { PageList } from '../PageList';
import { QuestionRow } from '../QuestionRow';
import { TermsContext } from '../QuestionRow/TermsContext';
import { SkeletonCard } from '../Skeleton';

/** The list lays out every row that it is given, so it gets them as it scrolls. */
const ROWS_PER_PAGE = 50;

interface SearchResultsProps extends Pick<
  QuestionSearch,
  'ids' | 'terms' | 'stats'
> {
  header: ReactElement;
  whenEmpty: ReactElement | null;
}

export const SearchResults = memo(function SearchResults({
  ids,
  terms,
  stats,
  header,
  whenEmpty,
}: SearchResultsProps): ReactElement {
  const { texts } = useAccount();
  const list = useRef<FlashListRef<string>>(null);
  const [hasMoved, setMoved] = useState(false);
  const words = terms.join(' ');
  const [scrolled, setScrolled] = useState({ words, rows: ROWS_PER_PAGE });
  const rows = scrolled.words === words ? scrolled.rows : ROWS_PER_PAGE;
  const shown = useMemo(() => ids.slice(0, rows), [ids, rows]);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [words]);
  // The scan reads the same storage, and shows its failure.
  useEffect(
    () => void texts.loadFromDevice(shown).catch(() => {}),
    [texts, shown],
  );
  const drawRow = useCallback(
    ({ item }: { item: string }) => (
      <FoundRow questionId={item} stat={stats.get(item)} />
    ),
    [stats],
  );

  return (
    <TermsContext value={terms}>
      <PageList
        ref={list}
        data={shown}
        keyExtractor={id => id}
        renderItem={drawRow}
        keyboardDismissMode="on-drag"
        onScroll={() => setMoved(true)}
        // Rows past the screen would be redrawn, unseen, for every letter.
        {...(!hasMoved && { drawDistance: 0 })}
        onEndReached={() =>
          setScrolled({ words, rows: shown.length + ROWS_PER_PAGE })
        }
        onEndReachedThreshold={2}
        ListHeaderComponent={header}
        ListEmptyComponent={whenEmpty}
      />
    </TermsContext>
  );
});

interface FoundRowProps {
  questionId: string;
  stat: QuestionStat | undefined;
}

const FoundRow = memo(function FoundRow(props: FoundRowProps): ReactElement {
  const { store } = useAccount().texts;
  const question = useStore(store, texts => texts.peek(props.questionId));
  const onDevice = useStore(store, texts => texts.isOnDevice(props.questionId));
  return !question && onDevice ? (
    <SkeletonCard />
  ) : (
    <QuestionRow {...props} question={question} />
  );
});
