import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recordedFilter } from '../../../core/practice/filter';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { CountCard } from '../../components/Practice/CountCard';
import { FeedbackCard } from '../../components/Practice/FeedbackCard';
import { OpenPractices } from '../../components/Practice/OpenPractices';
import { ScopeCard } from '../../components/Practice/ScopeCard';
import { SourceTiles } from '../../components/Practice/SourceTiles';
import { StartBar } from '../../components/Practice/StartBar';
import { NotReady } from '../../components/Progress/NotReady';
import { TopBar } from '../../components/TopBar';
import { allLoaded } from '../../hooks/queries/loadState';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { usePracticeChoices } from '../../hooks/usePracticeChoices';
import { usePracticeOffer } from '../../hooks/usePracticeOffer';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useIsOnline } from '../../hooks/useRuntime';
import { useStartPractice } from '../../hooks/useStartPractice';
import type { SignedInNavigation } from '../../navigation/routes';

export function PracticeBuilderScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const isOnline = useIsOnline();
  const syllabus = useSubjects();
  const { filter, changeFilter, feedback, setFeedback, count } =
    usePracticeChoices(syllabus.subjects);
  const offer = usePracticeOffer(filter);
  const available = offer.bySource[filter.source];
  const { startPractice, starting } = useStartPractice();
  const state = allLoaded(syllabus, offer);
  const isReady = state.status === 'ready';

  return (
    <Page
      {...usePullToRefresh(state.refresh)}
      topBar={
        <TopBar
          variant="large"
          title={t('practice.title')}
          actions={
            <IconButton
              icon={Search}
              label={t('common.search')}
              onPress={() => navigation.navigate('Search')}
            />
          }
        />
      }
      footer={
        isReady && (
          <StartBar
            available={available}
            requested={count.value}
            shortage={offer.shortage}
            busy={starting}
            onStart={size =>
              startPractice({
                questionIds: offer.draw(size),
                filter: recordedFilter(filter),
                feedback,
              })
            }
          />
        )
      }
    >
      <OpenPractices />
      {isReady ? (
        <>
          {!isOnline && (
            <AppText variant="small">{t('practice.offline')}</AppText>
          )}
          <ScopeCard
            subjects={syllabus.subjects}
            byTopic={offer.byTopic}
            filter={filter}
            available={available}
            onChange={scope => changeFilter({ scope })}
          />
          <SourceTiles
            counts={offer.bySource}
            value={filter.source}
            onChange={source => changeFilter({ source })}
          />
          <CountCard count={count} />
          <FeedbackCard value={feedback} onChange={setFeedback} />
        </>
      ) : (
        <NotReady {...state} />
      )}
    </Page>
  );
}
