import type { ReactElement } from 'react';
import type { Goal } from '../../../core/records/goal';
import { ListRow } from '../ListRow';
import { GapMeter } from './GapMeter';
import { GapSentence } from './GapSentence';

export { AverageNote } from './AverageNote';

interface GoalGapProps {
  goal: Goal;
  average: number | null;
  /** For a card that can be pressed. */
  chevron?: boolean;
}

/** The content of a card that sets the average against one goal's target. */
export function GoalGap({
  goal,
  average,
  chevron,
}: GoalGapProps): ReactElement {
  const places = new Set([goal.city, goal.location].filter(Boolean));
  return (
    <>
      <ListRow
        title={goal.specialization}
        subtitle={[...places].join(' · ')}
        chevron={chevron}
      />
      <GapSentence goal={goal} average={average} variant="subheading" />
      <GapMeter goal={goal} average={average} />
    </>
  );
}
