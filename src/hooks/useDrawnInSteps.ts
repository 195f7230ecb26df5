import { startTransition, useEffect, useState } from 'react';

/** The first few rows, then a few more at each redraw, so that drawing them all holds up no tap. */
export function useDrawnInSteps<Row>(
  rows: readonly Row[],
  perStep: number,
): readonly Row[] {
  const [count, setCount] = useState(perStep);
  const isWhole = count >= rows.length;
  useEffect(() => {
    if (!isWhole) startTransition(() => setCount(count + perStep));
  }, [isWhole, count, perStep]);
  return isWhole ? rows : rows.slice(0, count);
}
