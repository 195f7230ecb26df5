import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SubjectTally } from '../../../core/analysis/breakdown';
import {
  ANSWERS_TO_JUDGE,
  answersMissing,
  type SubjectStanding,
} from '../../../core/analysis/standing';
import { accuracyPercent } from '../../../core/scoring';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { space } from '../../theme';
import { percentText, spokenAccuracyText } from '../../utils/tallyText';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { MeterRow } from '../MeterRow';
import { STANDING_LOOKS } from './looks';

const ROWS_WHEN_FOLDED = 4;

interface StandingGroupProps {
  standing: SubjectStanding;
  subjects: readonly SubjectTally[];
  note?: string;
  onOpen: (subjectId: string) => void;
}

export function StandingGroup({
  standing,
  subjects,
  note,
  onOpen,
}: StandingGroupProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'progress' });
  const { subjectName } = useSubjects();
  const [isOpen, setOpen] = useState(false);
  const { badge, bar } = STANDING_LOOKS[standing];
  const beyondFold = subjects.length - ROWS_WHEN_FOLDED;
  // A button in place of one row would save no room.
  const canFold = beyondFold > 1;
  const shown =
    canFold && !isOpen ? subjects.slice(0, ROWS_WHEN_FOLDED) : subjects;

  return (
    <Card style={styles.card}>
      <View accessible role="heading">
        <Badge {...badge} label={t(`standing.${standing}`)} />
      </View>
      {!!note && (
        <AppText variant="small" tone="quiet">
          {note}
        </AppText>
      )}
      {shown.map(({ subjectId, tally }) => {
        const name = subjectName(subjectId);
        const count = answersMissing(tally);
        const reading =
          count > 0
            ? {
                figure: t('group.missing', { count }),
                value: 1 - count / ANSWERS_TO_JUDGE,
                'aria-label': `${name}. ${t('group.needs', { count })}`,
              }
            : {
                figure: percentText(tally),
                value: accuracyPercent(tally) / 100,
                'aria-label': spokenAccuracyText(name, tally),
              };
        return (
          <MeterRow
            key={subjectId}
            title={name}
            tone={bar}
            onPress={() => onOpen(subjectId)}
            {...reading}
          />
        );
      })}
      {canFold && (
        <Button
          variant="text"
          label={isOpen ? t('fewer') : t('more', { subjects: beyondFold })}
          trailingIcon={isOpen ? ChevronUp : ChevronDown}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.fold}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  fold: { marginBottom: -space.sm },
});
