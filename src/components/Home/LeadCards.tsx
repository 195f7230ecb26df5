import { useMemo, type ReactElement } from 'react';
import {
  currentAverage,
  simulationsIn,
  type History,
} from '../../../core/analysis/history';
import { nextGoal } from '../../../core/goals';
import type { Goal } from '../../../core/records/goal';
import { Card } from '../Card';
import { AverageCard } from './AverageCard';
import { FirstSimulationCard } from './FirstSimulationCard';
import { NextGoalCard } from './NextGoalCard';
import { SetGoalRow } from './SetGoalRow';

interface LeadCardsProps {
  history: History;
  goals: Goal[];
  examRunning: boolean;
}

/** Where the candidate stands, or how to find out. */
export function LeadCards({
  history,
  goals,
  examRunning,
}: LeadCardsProps): ReactElement {
  const average = useMemo(() => currentAverage(history), [history]);
  const last = simulationsIn(history).at(-1);
  const goal = nextGoal(goals, average);
  if (last && !goal) return <AverageCard average={average} last={last} />;
  return (
    <>
      {goal && <NextGoalCard goal={goal} average={average} last={last} />}
      {!last && !examRunning && <FirstSimulationCard leads={!goal} />}
      {!goal && (
        <Card>
          <SetGoalRow />
        </Card>
      )}
    </>
  );
}
