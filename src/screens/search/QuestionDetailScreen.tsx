import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { questionHistory } from '../../../core/review/questionHistory';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { NotReady } from '../../components/NotReady';
import { Page } from '../../components/Page';
import { QuestionView } from '../../components/QuestionView';
import { AnswerHistory } from '../../components/Search/AnswerHistory';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonCard, SkeletonRows } from '../../components/Skeleton';
import { StarButton } from '../../components/StarButton';
import { TopBar } from '../../components/TopBar';
import { TopicLine } from '../../components/TopicLine';
import { allLoaded } from '../../hooks/queries/loadState';
import { useHistory, useIsSealed } from '../../hooks/queries/useAttempts';
import { useQuestions } from '../../hooks/queries/useQuestions';
import { useQuestionStats } from '../../hooks/queries/useQuestionStats';
import type { SignedInScreenProps } from '../../navigation/routes';
import { attentionReasonText } from '../../utils/attentionReasonText';

export function QuestionDetailScreen({
  navigation,
  route,
}: SignedInScreenProps<'QuestionDetail'>): ReactElement {
  const { questionId } = route.params;
  const { t } = useTranslation();
  const { questionOf, ...textState } = useQuestions(
    useMemo(() => [questionId], [questionId]),
  );
  const { stats, ...statsState } = useQuestionStats();
  const { history } = useHistory();
  const sealed = useIsSealed(questionId);
  const answers = useMemo(
    () => questionHistory(history, questionId),
    [history, questionId],
  );
  const { status, refresh } = allLoaded(textState, statsState);
  const question = questionOf(questionId);
  const stat = stats.get(questionId);

  return (
    <Page
      topBar={
        <TopBar
          title={t('search.detail.title')}
          onBack={navigation.goBack}
          actions={<StarButton questionId={questionId} />}
        />
      }
    >
      {status !== 'ready' && (
        <NotReady status={status} refresh={refresh}>
          <SkeletonCard height={280} />
          <SkeletonRows count={2} />
        </NotReady>
      )}
      {status === 'ready' && !question && (
        <EmptyState
          illustration="lock"
          title={t('search.detail.gone.title')}
          text={t('search.detail.gone.text')}
          action={{
            label: t('common.back'),
            onPress: () => navigation.goBack(),
          }}
        />
      )}
      {status === 'ready' && question && (
        <>
          {stat?.needsAttention && !sealed && (
            <Card>
              <ListRow
                icon={CircleAlert}
                title={t('search.detail.needsAttention')}
                subtitle={attentionReasonText(stat)}
              />
            </Card>
          )}
          <Card>
            <TopicLine question={question} />
            <QuestionView
              question={question}
              answer={answers[0]?.answer ?? null}
            />
          </Card>
          <SectionTitle title={t('search.detail.history')} />
          <AnswerHistory
            question={question}
            answers={answers}
            sealed={sealed}
          />
        </>
      )}
    </Page>
  );
}
