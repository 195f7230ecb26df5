import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

/** Draws its content a frame after the rest, and updates it without holding up a tap. It nests. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [isDue, setDue] = useState(false);
  const content = useDeferredValue(children);
  // Not a deferred first value: any animation would keep restarting that render.
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue ? content : null;
}
