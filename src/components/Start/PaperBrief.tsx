import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Simulation } from '../../../core/records/content';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { WrapRow } from '../WrapRow';

/** A simulation's format, and the instructions that the school wrote for it. */
export function PaperBrief({
  simulation,
}: {
  simulation: Simulation;
}): ReactElement {
  const { t } = useTranslation();
  const { questionCount, durationMin, instructions } = simulation;
  return (
    <>
      <WrapRow justify="center">
        <Badge
          tone="card"
          label={t('start.questions', { count: questionCount })}
        />
        <Badge
          tone="card"
          label={t('common.duration.minutes', { count: durationMin })}
        />
        <View accessible role="group" aria-label={t('start.scoringSpoken')}>
          <Badge tone="card" label={t('start.scoring')} />
        </View>
      </WrapRow>
      {instructions !== '' && (
        <Card style={styles.instructions}>
          <AppText header variant="subheading">
            {t('start.instructions')}
          </AppText>
          <AppText variant="readingSmall">{instructions}</AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ instructions: { gap: space.sm } });
