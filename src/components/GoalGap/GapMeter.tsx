import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { gapTo, targetText } from '../../../core/goals';
import type { Goal } from '../../../core/records/goal';
import { Figure } from '../Figure';
import { Meter } from '../Meter';
import { WrapRow } from '../WrapRow';
import { averageText } from './averageText';

interface GapMeterProps {
  goal: Goal;
  average: number | null;
  /** Another figure, between the average and the target. */
  children?: ReactNode;
}

export function GapMeter({
  goal,
  average,
  children,
}: GapMeterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Meter
        value={(average ?? 0) / goal.targetScore}
        tone={gapTo(goal, average).met ? 'correct' : 'accent'}
      />
      <WrapRow justify="space-between">
        <Figure
          labelFirst
          label={t('goals.average')}
          value={averageText(average)}
        />
        {children}
        <Figure
          labelFirst
          label={t('goals.target')}
          value={targetText(goal.targetScore)}
        />
      </WrapRow>
    </>
  );
}
