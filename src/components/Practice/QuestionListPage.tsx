import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PracticeFilter } from '../../../core/records/attempt';
import type { Question } from '../../../core/records/content';
import type { LoadState } from '../../hooks/queries/loadState';
import { useQuestions } from '../../hooks/queries/useQuestions';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { SignedInNavigation } from '../../navigation/routes';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { Page } from '../Page';
import { PageList } from '../PageList';
import { PractiseThese } from '../PractiseThese';
import { NotReady } from '../NotReady';
import { SkeletonCard } from '../Skeleton';
import { StatusStrip } from '../StatusStrip';
import { TopBar } from '../TopBar';

/** Rows, and the text of their questions, come as the list scrolls. */
const ROWS_PER_PAGE = 20;

/** A question's id, or a keyed element that heads a group of questions. */
export type ListedRow = string | ReactElement;

interface QuestionListPageProps {
  name: 'favorites' | 'attention' | 'mistakes';
  state: LoadState;
  rows: readonly ListedRow[];
  drawQuestion: (questionId: string, question?: Question) => ReactElement;
  /** What "practise these" draws on. */
  questionIds: readonly string[];
  filter?: PracticeFilter;
  /** A running simulation keeps some questions off the list. */
  withholding?: boolean;
}

export function QuestionListPage({
  name,
  state,
  rows,
  drawQuestion,
  questionIds,
  filter,
  withholding,
}: QuestionListPageProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice' });
  const navigation = useNavigation<SignedInNavigation>();
  const pullToRefresh = usePullToRefresh(state.refresh);
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const shown = useMemo(() => rows.slice(0, rowCount), [rows, rowCount]);
  const texts = useQuestions(
    useMemo(() => shown.filter(row => typeof row === 'string'), [shown]),
  );
  const topBar = (
    <TopBar title={t(`${name}.title`)} onBack={navigation.goBack} />
  );

  function drawRow(row: ListedRow): ReactElement {
    if (typeof row !== 'string') return row;
    const question = texts.questionOf(row);
    return !question && texts.status === 'loading' ? (
      <SkeletonCard />
    ) : (
      drawQuestion(row, question)
    );
  }

  if (state.status !== 'ready') {
    return (
      <Page topBar={topBar}>
        <NotReady {...state} />
      </Page>
    );
  }
  if (rows.length === 0) {
    const illustration = name === 'favorites' ? 'favorites' : 'allClear';
    return (
      <Page topBar={topBar} {...pullToRefresh}>
        <EmptyState
          illustration={withholding ? 'lock' : illustration}
          title={t(withholding ? 'sealedTitle' : `${name}.emptyTitle`)}
          text={t(withholding ? 'sealedNote' : `${name}.emptyText`)}
          action={{
            label: t('build'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Practice' }),
          }}
        />
      </Page>
    );
  }
  return (
    <Page
      scroll={false}
      topBar={topBar}
      footer={<PractiseThese questionIds={questionIds} filter={filter} />}
    >
      <PageList
        {...pullToRefresh}
        data={shown}
        keyExtractor={row => (typeof row === 'string' ? row : `/${row.key}`)}
        getItemType={row => typeof row}
        renderItem={({ item }) => drawRow(item)}
        onEndReached={() => setRowCount(shown.length + ROWS_PER_PAGE)}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <>
            {withholding && (
              <StatusStrip icon={Lock} tone="card" text={t('sealedNote')} />
            )}
            <AppText variant="small">
              {t(`${name}.summary`, { count: questionIds.length })}
            </AppText>
          </>
        }
      />
    </Page>
  );
}
