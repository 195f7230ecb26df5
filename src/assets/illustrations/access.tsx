import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { brand } from '../../theme';
import { Ink, Pulse, Sparkle, Trace } from './parts';

export function CutOffCloud(): ReactElement {
  return (
    <>
      <Pulse x={2} y={140} />
      <Path d="M110 178a39 39 0 0 1-5-77 55 55 0 0 1 107-12 45 45 0 0 1 6 89z" />
      <Ink d="M126 114a48 48 0 0 1 66 0M139 129a29 29 0 0 1 40 0" width={4} />
      <Circle cx={159} cy={147} r={7} fill={brand.gold} />
      <Circle cx={236} cy={180} r={34} fill={brand.gold} />
      <Ink d="M224 168l24 24M248 168l-24 24" width={4} />
      <Trace d="M112 200h22M148 200h10M172 200h4" />
    </>
  );
}

export function TornSheet(): ReactElement {
  return (
    <>
      <Pulse x={3} y={160} />
      <G transform="rotate(-8 152 80)">
        <Path d="M86 120V50a16 16 0 0 1 16-16h106a16 16 0 0 1 16 16v70l-23-12-23 12-23-12-23 12-23-12z" />
        <Ink d="M107 62h92M107 80h58" width={4} />
      </G>
      <G transform="rotate(2 152 170)">
        <Path d="M86 140l23-12 23 12 23-12 23 12 23-12 23 12v60a16 16 0 0 1-16 16H102a16 16 0 0 1-16-16z" />
        <Ink d="M107 168h70M107 190h50" />
      </G>
      <Path
        d="M229 141a10 10 0 0 1 18 0l35 62a10 10 0 0 1-9 15h-70a10 10 0 0 1-9-15z"
        fill={brand.gold}
      />
      <Ink d="M238 164v23" width={5} />
      <Circle cx={238} cy={201} r={2} fill={brand.black} />
    </>
  );
}

export function Padlock(): ReactElement {
  return (
    <>
      <Pulse x={8} y={156} />
      <G transform="rotate(-6 158 130)">
        <Path d="M112 108V78a46 46 0 0 1 92 0v30h-20V78a26 26 0 0 0-52 0v30z" />
        <Rect
          x={90}
          y={104}
          width={136}
          height={108}
          rx={18}
          fill={brand.gold}
        />
        <Circle cx={158} cy={148} r={11} fill={brand.black} />
        <Path d="M154 154h8l4 27h-16z" fill={brand.black} />
      </G>
      <G transform="rotate(24 250 170)">
        <Path d="M243 156v62l7 7 7-7v-4h12v-10h-12v-8h12v-10h-12v-30z" />
        <Circle cx={250} cy={142} r={22} />
        <Circle cx={250} cy={139} r={7} fill={brand.gold} />
      </G>
      <Sparkle x={240} y={64} />
    </>
  );
}

export function Envelope(): ReactElement {
  return (
    <>
      <Pulse x={2} y={156} />
      <G transform="rotate(-6 164 130)">
        <Path d="M78 112l86-62 86 62v60H78z" fill={brand.gold} />
        <Rect x={98} y={38} width={132} height={140} rx={12} />
        <Ink d="M118 64h56" width={4} />
        {[0, 1, 2, 3, 4, 5].map(digit => (
          <Circle
            key={digit}
            cx={119 + digit * 18}
            cy={98}
            r={6}
            strokeWidth={2}
            fill={brand.gold}
          />
        ))}
        <Path
          d="M78 112l86 54 86-54v86a14 14 0 0 1-14 14H92a14 14 0 0 1-14-14z"
          fill={brand.gold}
        />
        <Ink d="M83 208l61-54M245 208l-61-54" />
      </G>
      <Sparkle x={258} y={56} />
    </>
  );
}
