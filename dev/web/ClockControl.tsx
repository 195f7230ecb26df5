import { useEffect, useState, type ReactElement } from 'react';
import type { MovableClock } from './movableClock';

const MINUTE_MS = 60_000;
const STEPS: { label: string; minutes: number }[] = [
  { label: '+1 min', minutes: 1 },
  { label: '+3 min', minutes: 3 },
  { label: '+30 min', minutes: 30 },
  { label: '+1 day', minutes: 24 * 60 },
];

const dial = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

/** A popover is drawn in the top layer, which is how it gets out of the phone. */
function lift(panel: HTMLElement | null): void {
  panel?.showPopover();
}

export function ClockControl({ clock }: { clock: MovableClock }): ReactElement {
  const [now, setNow] = useState<number>(clock.now);
  useEffect(
    () =>
      clock.schedule(() => setNow(clock.now()), MINUTE_MS - (now % MINUTE_MS)),
    [clock, now],
  );

  return (
    <aside
      ref={lift}
      popover="manual"
      className="clock-control"
      lang="en"
      aria-label="Phone clock"
    >
      <p>
        Phone clock <time>{dial.format(now)}</time>
      </p>
      {STEPS.map(({ label, minutes }) => (
        <button
          key={label}
          onClick={() => clock.moveAhead(minutes * MINUTE_MS)}
        >
          {label}
        </button>
      ))}
    </aside>
  );
}
