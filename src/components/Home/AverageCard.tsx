import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attempt } from '../../../core/records/attempt';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { HeroCard } from '../Card';
import { Divider } from '../Divider';
import { AverageNote } from '../GoalGap';
import { averageText } from '../GoalGap/averageText';
import { WrapRow } from '../WrapRow';
import { LastScore } from './LastScore';
import { SetGoalRow } from './SetGoalRow';

interface AverageCardProps {
  average: number | null;
  last: Attempt;
}

/** Leads Home for a candidate with scores but no goal. */
export function AverageCard({ average, last }: AverageCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <WrapRow justify="space-between" style={styles.figures}>
        <View accessible>
          <AppText variant="caption" tone="quiet">
            {t('home.yourAverage')}
          </AppText>
          <AppText variant="headline" tone="accentText">
            {averageText(average)}
          </AppText>
        </View>
        <LastScore attempt={last} />
      </WrapRow>
      <AverageNote />
      <Divider />
      <SetGoalRow />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', marginBottom: -space.sm },
});
