import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { currentAverage } from '../../../core/analysis/history';
import { scoreSeries, type SeriesPoint } from '../../../core/analysis/series';
import { FULL_PAPER_QUESTIONS } from '../../../core/examFormat';
import { nextGoal, targetText } from '../../../core/goals';
import { attemptScoreText, scoreText } from '../../../core/scoring';
import { useGoals } from '../../hooks/queries/useGoals';
import type { Progress } from '../../hooks/useProgress';
import type { SignedInNavigation } from '../../navigation/routes';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { AverageNote, GoalGap } from '../GoalGap';
import { averageText } from '../GoalGap/averageText';
import { TimeChart } from '../TimeChart';
import { WrapRow } from '../WrapRow';
import { RULE_FIGURES } from './ruleFigures';

/** The score chart with the goal's line, then the current average against the target. */
export function ScoreOverTime({
  progress,
}: {
  progress: Progress;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const { history, wholeHistory } = progress;
  const points = useMemo(() => scoreSeries(history), [history]);
  const average = currentAverage(wholeHistory);
  const goal = nextGoal(useGoals().goals, average);

  const valueText = ({ attempt, value }: SeriesPoint): string =>
    attempt.questionIds.length === FULL_PAPER_QUESTIONS
      ? attemptScoreText(attempt)
      : t('progress.score.scaled', {
          own: attemptScoreText(attempt),
          score: scoreText(value),
          total: FULL_PAPER_QUESTIONS,
        });

  return (
    <>
      <TimeChart
        title={t('progress.score.title')}
        points={points}
        joins="simulation"
        ceiling={FULL_PAPER_QUESTIONS}
        reference={
          goal && {
            value: goal.targetScore,
            label: t('progress.score.goal', {
              target: targetText(goal.targetScore),
            }),
            tone: 'accentText',
          }
        }
        valueText={valueText}
        onOpen={attemptId => navigation.navigate('Result', { attemptId })}
      >
        <AppText variant="caption" tone="quiet">
          {t('progress.score.scale', RULE_FIGURES)}
        </AppText>
      </TimeChart>
      {goal ? (
        <Card onPress={() => navigation.navigate('Goals')}>
          <GoalGap chevron goal={goal} average={average} />
          <AverageNote />
        </Card>
      ) : (
        <Card>
          <WrapRow justify="space-between">
            <Figure
              labelFirst
              label={t('goals.average')}
              value={averageText(average)}
            />
            <Button
              compact
              variant="outline"
              label={t('goals.set')}
              onPress={() => navigation.navigate('GoalEditor', {})}
            />
          </WrapRow>
          <AverageNote />
        </Card>
      )}
    </>
  );
}
