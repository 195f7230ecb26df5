import type { LucideIcon } from 'lucide-react-native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  breakdownOf,
  secondsPerQuestion,
} from '../../../core/analysis/breakdown';
import { techniqueOf } from '../../../core/analysis/technique';
import type { Attempt } from '../../../core/records/attempt';
import type { QuestionIndex } from '../../../core/records/content';
import { scoreText } from '../../../core/scoring';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { space, type Tint } from '../../theme';
import { clockText } from '../../utils/durationText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { SectionTitle } from '../SectionTitle';

interface Remark {
  icon: LucideIcon;
  tone: Tint;
  text: string;
}

const COUNTED = [
  { fact: 'penalties', icon: CircleMinus, tone: 'wrong' },
  { fact: 'rightToWrong', icon: Repeat, tone: 'wrong' },
  { fact: 'wrongToRight', icon: Repeat, tone: 'correct' },
  { fact: 'neverOpened', icon: EyeOff, tone: 'caution' },
] as const;

interface ExamTechniqueProps {
  attempt: Attempt;
  index: QuestionIndex;
}

export function ExamTechnique({
  attempt,
  index,
}: ExamTechniqueProps): ReactElement | null {
  const { t } = useTranslation('translation', {
    keyPrefix: 'result.technique',
  });
  const { subjectName } = useSubjects();
  const technique = techniqueOf(attempt, index);
  const points = scoreText(technique.penaltyPoints);
  const usual = clockText(secondsPerQuestion(breakdownOf(attempt, index)) ?? 0);
  const remarks: Remark[] = [
    ...COUNTED.filter(({ fact }) => technique[fact] > 0).map(
      ({ fact, ...look }) => ({
        ...look,
        text: t(fact, { count: technique[fact], points }),
      }),
    ),
    ...technique.slowSubjects.map((part): Remark => ({
      icon: Timer,
      tone: 'soft',
      text: t('slow', {
        name: subjectName(part.subjectId),
        pace: clockText(secondsPerQuestion(part) ?? 0),
        usual,
      }),
    })),
  ];
  if (remarks.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('title')} />
      <Card>
        {remarks.map(({ icon, tone, text }) => (
          <View key={text} style={styles.remark}>
            <IconDisc icon={icon} tone={tone} size={36} />
            <AppText variant="small" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  text: { flex: 1 },
});
