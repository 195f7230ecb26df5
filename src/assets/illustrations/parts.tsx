import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { brand, usePalette } from '../../theme';

interface Point {
  x: number;
  y: number;
}

/** An open line on a white or gold shape. */
export function Ink({
  d,
  width = 3,
}: {
  d: string;
  width?: number;
}): ReactElement {
  return <Path d={d} fill="none" strokeWidth={width} />;
}

/** A line on the page itself, which turns white in the dark. */
export function Trace({ d }: { d: string }): ReactElement {
  return <Path d={d} fill="none" stroke={usePalette().text} />;
}

/** The heartbeat that runs into each drawing from the left. */
export function Pulse({ x, y }: Point): ReactElement {
  return <Trace d={`M${x} ${y}h26l9-24 14 46 9-22h44`} />;
}

export function Sparkle({ x, y }: Point): ReactElement {
  return <Trace d={`M${x - 7} ${y}h14M${x} ${y - 7}v14`} />;
}

/** One question of an answer sheet, with its chosen option in gold. */
export function Bubbles({
  x,
  y,
  chosen,
}: Point & { chosen?: number }): ReactElement {
  return (
    <G strokeWidth={2}>
      {[0, 1, 2, 3, 4].map(option => (
        <Circle
          key={option}
          cx={x + option * 24}
          cy={y}
          r={8}
          fill={option === chosen ? brand.gold : brand.white}
        />
      ))}
    </G>
  );
}
