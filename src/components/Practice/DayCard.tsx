import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { wholeSource } from '../../../core/practice/filter';
import type { DayOfMistakes } from '../../../core/practice/lists';
import { dayOf, startOfDay, type Day } from '../../../core/search/days';
import { useStartPractice } from '../../hooks/useStartPractice';
import { scaled, space } from '../../theme';
import { dateText } from '../../utils/dateText';
import { listPractice, listPracticeSize } from '../../utils/listPractice';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { WrapRow } from '../WrapRow';

/** With less room than this for the day, its button goes under it. */
const NARROWEST_DAY: number = scaled(120);

interface DayCardProps {
  mistakes: DayOfMistakes;
  today: Day;
  isOpen: boolean;
  onToggle: (day: Day) => void;
}

/** One day's mistakes: a tap lists them, and its button practises them. */
export function DayCard({
  mistakes,
  today,
  isOpen,
  onToggle,
}: DayCardProps): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'practice.mistakes',
  });
  const { startPractice, starting } = useStartPractice();
  const { fontScale } = useWindowDimensions();
  const { day, questionIds } = mistakes;
  const count = listPracticeSize(questionIds);
  const nearDays: Record<Day, string> = {
    [today]: t('today'),
    [dayOf(startOfDay(today, -1))]: t('yesterday'),
  };
  const title = nearDays[day] ?? dateText(startOfDay(day));
  const startLabel = t('start', { questions: count });
  return (
    <Card style={styles.card}>
      <WrapRow>
        <Tappable
          aria-expanded={isOpen}
          onPress={() => onToggle(day)}
          style={[styles.toggle, { flexBasis: NARROWEST_DAY * fontScale }]}
        >
          <Icon icon={isOpen ? ChevronUp : ChevronDown} />
          <View style={styles.texts}>
            <AppText variant="subheading">{title}</AppText>
            <AppText variant="caption" tone="quiet">
              {(['wrong', 'blank'] as const)
                .filter(outcome => mistakes[outcome] > 0)
                .map(outcome => t(outcome, { count: mistakes[outcome] }))
                .join(', ')}
            </AppText>
          </View>
        </Tappable>
        <Button
          compact
          variant="accent"
          icon={Play}
          label={startLabel}
          aria-label={`${startLabel}, ${title}`}
          busy={starting}
          onPress={() =>
            startPractice(listPractice(questionIds, wholeSource('wrong_blank')))
          }
        />
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gap },
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  texts: { flex: 1 },
});
