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
import type { Terms } from '../../../core/search/matching';
import type { QuestionSearch } from '../../hooks/queries/useQuestionSearch';
import { useAccount } from '../../hooks/useAccount';
import { PageList } from '../PageList';
import { QuestionRow } from '../QuestionRow';
import { SkeletonCard } from '../Skeleton';

/** The list lays out every row that it is given, so it gets them as it scrolls. */
const ROWS_PER_PAGE = 50;

interface SearchResultsProps extends Pick<
  QuestionSearch,
  'ids' | 'terms' | 'stats'
> {
  header: ReactElement;
  whenEmpty: ReactElement;
}

export function SearchResults({
  ids,
  terms,
  stats,
  header,
  whenEmpty,
}: SearchResultsProps): ReactElement {
  const { texts } = useAccount();
  const list = useRef<FlashListRef<string>>(null);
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
      <FoundRow questionId={item} stat={stats.get(item)} terms={terms} />
    ),
    [stats, terms],
  );

  return (
    <PageList
      ref={list}
      data={shown}
      keyExtractor={id => id}
      renderItem={drawRow}
      keyboardDismissMode="on-drag"
      onEndReached={() =>
        setScrolled({ words, rows: shown.length + ROWS_PER_PAGE })
      }
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty}
    />
  );
}

interface FoundRowProps {
  questionId: string;
  stat: QuestionStat | undefined;
  terms: Terms;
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
