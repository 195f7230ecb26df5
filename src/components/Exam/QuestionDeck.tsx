import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useSitting, type SittingTerms } from '../../hooks/useSitting';
import { Layer } from '../Layer';

/** The open question, and one on either side of it. */
const SLOTS = [0, 1, 2];

interface QuestionDeckProps {
  attempt: SittingTerms;
  questionAt: (position: number) => ReactElement;
}

/** Shows the open question. Its neighbours are drawn between taps, ready for Previous and Next. */
export function QuestionDeck({
  attempt,
  questionAt,
}: QuestionDeckProps): ReactNode {
  const { id, questionIds } = attempt;
  const open = useSitting(id, sitting => sitting.position) ?? 0;
  const settled = useDeferredValue<number | null>(open, null);
  const around = settled === null ? [] : [settled - 1, settled, settled + 1];
  const wanted = [open, ...around].filter(position => position in questionIds);
  return SLOTS.map(slot => {
    const position = wanted.find(each => each % SLOTS.length === slot);
    return (
      position !== undefined && (
        <Layer key={slot} shown={position === open}>
          {questionAt(position)}
        </Layer>
      )
    );
  });
}
