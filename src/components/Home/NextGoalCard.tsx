import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gapTo } from '../../../core/goals';
import type { Attempt } from '../../../core/records/attempt';
import type { Goal } from '../../../core/records/goal';
import type { SignedInNavigation } from '../../navigation/routes';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { HeroCard } from '../Card';
import { AverageNote } from '../GoalGap';
import { GapMeter } from '../GoalGap/GapMeter';
import { GapSentence } from '../GoalGap/GapSentence';
import { Icon } from '../Icon';
import { LastScore } from './LastScore';

interface NextGoalCardProps {
  goal: Goal;
  average: number | null;
  last: Attempt | undefined;
}

export function NextGoalCard({
  goal,
  average,
  last,
}: NextGoalCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const name = [goal.specialization, goal.city || goal.location]
    .filter(Boolean)
    .join(', ');
  return (
    <HeroCard onPress={() => navigation.navigate('Goals')}>
      <View style={styles.titles}>
        <View style={styles.goal}>
          <AppText variant="caption" tone="quiet" style={styles.name}>
            {t('home.goal', { name })}
          </AppText>
          <Icon icon={ChevronRight} size={18} />
        </View>
        <GapSentence goal={goal} average={average} variant="title" />
      </View>
      {gapTo(goal, average).met && (
        <Badge icon={Trophy} tone="accent" label={t('home.allMet')} />
      )}
      <GapMeter goal={goal} average={average}>
        <LastScore attempt={last} />
      </GapMeter>
      {last && <AverageNote />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  titles: { gap: space.xs },
  goal: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
