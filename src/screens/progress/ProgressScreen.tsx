import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isNarrowed,
  KINDS,
  PERIODS,
  WHOLE_HISTORY,
} from '../../../core/analysis/historyFilter';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { FilterChips } from '../../components/Progress/FilterChips';
import { MethodSheet } from '../../components/Progress/MethodSheet';
import { NotReady } from '../../components/NotReady';
import { ProgressReport } from '../../components/Progress/ProgressReport';
import { Segmented } from '../../components/Segmented';
import { TopBar } from '../../components/TopBar';
import { useHistoryFilter, useProgress } from '../../hooks/useProgress';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { SignedInNavigation } from '../../navigation/routes';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'progress' });
  const navigation = useNavigation<SignedInNavigation>();
  const { progress, ...load } = useProgress();
  const pull = usePullToRefresh(load.refresh);
  const [filter, setFilter] = useHistoryFilter();
  const [sheet, setSheet] = useState<'kind' | 'method' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const attemptCount = progress.wholeHistory.length;

  function content(): ReactElement {
    if (load.status !== 'ready') return <NotReady {...load} />;
    if (attemptCount === 0) {
      return (
        <EmptyState
          illustration="progress"
          title={t('empty.title')}
          text={t('empty.text')}
          action={{
            label: t('empty.action'),
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Simulations' }),
          }}
        />
      );
    }
    return (
      <>
        {(attemptCount > 1 || isNarrowed(filter)) && (
          <Segmented
            bare
            label={t('filter.period')}
            options={PERIODS.map(value => ({
              value,
              label: t(`filter.${value}`),
            }))}
            value={filter.period}
            onChange={period => setFilter({ ...filter, period })}
          />
        )}
        <FilterChips parts={['kind']} />
        {progress.history.length > 0 ? (
          <ProgressReport progress={progress} />
        ) : (
          <EmptyState
            illustration="search"
            title={t('filter.emptyTitle')}
            text={t('filter.emptyText')}
            action={{
              label: t('filter.clear'),
              onPress: () => setFilter(WHOLE_HISTORY),
            }}
          />
        )}
      </>
    );
  }

  const actions = (
    <>
      {attemptCount > 0 && (
        <IconButton
          icon={SlidersHorizontal}
          label={t('filter.kind')}
          onPress={() => setSheet('kind')}
        />
      )}
      <IconButton
        icon={Info}
        label={t('method.title')}
        onPress={() => setSheet('method')}
      />
    </>
  );

  return (
    <Page
      {...pull}
      topBar={<TopBar variant="large" title={t('title')} actions={actions} />}
    >
      {content()}
      <ChoiceSheet
        visible={sheet === 'kind'}
        title={t('filter.kind')}
        options={KINDS.map(value => ({ value, label: t(`filter.${value}`) }))}
        value={filter.kind}
        onChange={kind => setFilter({ ...filter, kind })}
        onClose={closeSheet}
      />
      <MethodSheet visible={sheet === 'method'} onClose={closeSheet} />
    </Page>
  );
}
