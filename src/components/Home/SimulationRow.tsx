import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { attemptScoreText } from '../../../core/scoring';
import {
  useAvailableOffline,
  type ListedSimulation,
} from '../../hooks/useSimulationList';
import { space } from '../../theme';
import { dateText } from '../../utils/dateText';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { WrapRow } from '../WrapRow';

interface SimulationRowProps {
  listed: ListedSimulation;
  onOpen: (listed: ListedSimulation) => void;
}

function iconOf({
  simulation,
  latest,
  runningId,
}: ListedSimulation): LucideIcon {
  if (runningId) return Timer;
  if (simulation.locked) return Lock;
  return latest ? Check : Play;
}

function Badges({
  simulation: { locked, free },
  latest,
  runningId,
}: ListedSimulation): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'simulations' });
  if (runningId) return <Badge tone="accent" label={t('running')} />;
  return (
    <>
      {locked && <Badge icon={Lock} label={t('locked')} />}
      {free && !latest && <Badge label={t('free')} />}
      {latest && (
        <Badge
          tone={latest.score > 0 ? 'correct' : 'neutral'}
          label={t('completed', { score: attemptScoreText(latest) })}
        />
      )}
    </>
  );
}

function Row({ listed, onOpen }: SimulationRowProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'simulations' });
  const { simulation } = listed;
  const availableOffline = useAvailableOffline(simulation.id);
  return (
    <Card onPress={() => onOpen(listed)} style={styles.card}>
      <ListRow
        icon={iconOf(listed)}
        title={simulation.title}
        subtitle={t('facts', {
          date: dateText(simulation.publishedAt),
          count: simulation.questionCount,
          minutes: simulation.durationMin,
        })}
      >
        <WrapRow style={styles.marks}>
          <Badges {...listed} />
          {availableOffline && !simulation.locked && (
            <View style={styles.offline}>
              <Icon icon={CircleArrowDown} size={14} tone="correct" />
              <AppText
                variant="captionStrong"
                tone="correct"
                style={styles.text}
              >
                {t('offline')}
              </AppText>
            </View>
          )}
        </WrapRow>
      </ListRow>
    </Card>
  );
}

export const SimulationRow = memo(Row);

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.gap },
  marks: { marginTop: space.xs },
  offline: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
