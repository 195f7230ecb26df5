import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { FilterChips } from '../../components/Progress/FilterChips';
import { NotReady } from '../../components/NotReady';
import { AccuracyOverTime } from '../../components/Subject/AccuracyOverTime';
import { SubjectSummary } from '../../components/Subject/SubjectSummary';
import { Topics } from '../../components/Subject/Topics';
import { SuggestedSetButton } from '../../components/SuggestedSetButton';
import { TopBar } from '../../components/TopBar';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { useProgress } from '../../hooks/useProgress';
import { useSuggestedSets } from '../../hooks/useSuggestedSets';
import type { SignedInScreenProps } from '../../navigation/routes';

export function SubjectScreen({
  navigation,
  route,
}: SignedInScreenProps<'Subject'>): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'progress.subject',
  });
  const { subjectId } = route.params;
  const name = useSubjects().subjectName(subjectId);
  const { progress, ...load } = useProgress();
  const suggestSet = useSuggestedSets();
  const record = progress.subjects.find(each => each.subjectId === subjectId);

  function content(): ReactElement {
    if (load.status !== 'ready') return <NotReady {...load} />;
    if (!record) {
      return (
        <EmptyState
          illustration="progress"
          title={t('emptyTitle')}
          text={t('emptyText')}
        />
      );
    }
    return (
      <>
        <SubjectSummary record={record} />
        <Deferred>
          <AccuracyOverTime
            record={record}
            onOpen={attemptId => navigation.navigate('Result', { attemptId })}
          />
          <Topics
            record={record}
            index={progress.index}
            suggestSet={suggestSet}
          />
        </Deferred>
      </>
    );
  }

  return (
    <Page
      topBar={<TopBar title={name} onBack={navigation.goBack} />}
      footer={
        load.status === 'ready' && (
          <SuggestedSetButton
            look="footer"
            name={name}
            plan={suggestSet({ subjectId })}
          />
        )
      }
    >
      <FilterChips parts={['period', 'kind']} />
      {content()}
    </Page>
  );
}
