import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { brand } from '../../theme';
import { Bubbles, Ink, Pulse, Sparkle, Trace } from './parts';

export function Clipboard(): ReactElement {
  return (
    <>
      <Pulse x={3} y={135} />
      <G transform="rotate(-6 158 123)">
        <Rect x={83} y={25} width={150} height={197} rx={16} />
        <Rect x={131} y={17} width={57} height={19} rx={7} fill={brand.black} />
        {[1, 3, 0, 2].map((chosen, row) => (
          <Bubbles key={row} x={111} y={71 + row * 36} chosen={chosen} />
        ))}
      </G>
      <Trace d="M241 137h20" />
      <Circle cx={251} cy={181} r={36} fill={brand.gold} />
      <Ink d="M251 161v20l13 9" width={4} />
    </>
  );
}

export function FirstSimulation(): ReactElement {
  return (
    <>
      <Pulse x={3} y={140} />
      <G transform="rotate(-6 155 125)">
        <Rect x={82} y={34} width={146} height={182} rx={16} />
        <Ink d="M101 62h62M101 77h38" width={4} />
        <Bubbles x={107} y={112} chosen={2} />
        <Bubbles x={107} y={147} />
        <Bubbles x={107} y={182} />
      </G>
      <G transform="rotate(28 240 150)">
        <Path d="M227 92V80a9 9 0 0 1 9-9h8a9 9 0 0 1 9 9v12z" />
        <Rect x={227} y={92} width={26} height={102} fill={brand.gold} />
        <Ink d="M240 106v74" width={2} />
        <Path d="M227 194h26l-13 30z" />
        <Path d="M236 214h8l-4 10z" fill={brand.black} />
      </G>
      <Sparkle x={250} y={44} />
    </>
  );
}

export function RisingChart(): ReactElement {
  return (
    <>
      <Pulse x={2} y={140} />
      <G transform="rotate(-4 165 128)">
        <Rect x={74} y={54} width={184} height={148} rx={16} />
        <Rect x={98} y={152} width={24} height={28} rx={5} />
        <Rect x={135} y={134} width={24} height={46} rx={5} />
        <Rect x={172} y={142} width={24} height={38} rx={5} />
        <Rect x={209} y={108} width={24} height={72} rx={5} fill={brand.gold} />
        <Ink d="M108 124l38-28 37 14 46-40" />
        <Circle cx={108} cy={124} r={6} fill={brand.gold} />
        <Circle cx={146} cy={96} r={6} fill={brand.gold} />
        <Circle cx={183} cy={110} r={6} fill={brand.gold} />
      </G>
      <Circle cx={246} cy={54} r={31} fill={brand.gold} />
      <Ink d="M235 65l22-22M240 43h17v17" width={4} />
      <Sparkle x={96} y={32} />
    </>
  );
}

export function StarredCard(): ReactElement {
  return (
    <>
      <Pulse x={3} y={135} />
      <Rect
        x={104}
        y={36}
        width={132}
        height={164}
        rx={16}
        transform="rotate(8 170 118)"
      />
      <G transform="rotate(-7 152 126)">
        <Rect x={84} y={42} width={136} height={170} rx={16} />
        <Ink d="M104 72h94M104 88h62" width={4} />
        <Circle cx={112} cy={122} r={8} strokeWidth={2} />
        <Circle cx={112} cy={150} r={8} strokeWidth={2} fill={brand.gold} />
        <Circle cx={112} cy={178} r={8} strokeWidth={2} />
        <Ink d="M132 122h56M132 150h36M132 178h44" />
      </G>
      <Path
        d="M238 124l11 34 34 9-29 21 2 35-29-21-33 13 11-34-22-27h36z"
        fill={brand.gold}
      />
      <Sparkle x={272} y={112} />
    </>
  );
}

export function Magnifier(): ReactElement {
  return (
    <>
      <Pulse x={3} y={135} />
      <G transform="rotate(-6 150 122)">
        <Rect x={82} y={34} width={138} height={176} rx={16} />
        <Ink d="M103 64h92M103 82h60" width={4} />
        <Ink d="M103 116h34M103 138h26M103 160h28M103 182h44" />
      </G>
      <G transform="rotate(-42 204 140)">
        <Rect x={198} y={188} width={12} height={18} />
        <Rect
          x={193}
          y={202}
          width={22}
          height={48}
          rx={10}
          fill={brand.gold}
        />
      </G>
      <Circle cx={204} cy={140} r={51} fill={brand.gold} />
      <Circle cx={204} cy={140} r={39} />
      <Ink d="M178 140h13l7-17 12 34 7-17h13" width={4} />
      <Sparkle x={248} y={62} />
    </>
  );
}

export function Target(): ReactElement {
  return (
    <>
      <Pulse x={3} y={135} />
      <Circle cx={160} cy={132} r={82} />
      <Circle cx={160} cy={132} r={60} fill={brand.gold} />
      <Circle cx={160} cy={132} r={38} />
      <Circle cx={160} cy={132} r={16} fill={brand.gold} />
      <G transform="rotate(-42 160 132)">
        <Path d="M246 132l15-16h32l-13 16 13 16h-32z" fill={brand.gold} />
        <Ink d="M160 132h120" width={4} />
      </G>
      <Circle cx={160} cy={132} r={3} fill={brand.black} />
      <Sparkle x={264} y={176} />
      <Sparkle x={88} y={48} />
    </>
  );
}

export function Rosette(): ReactElement {
  return (
    <>
      <Pulse x={12} y={116} />
      <Path d="M124 156l-22 62 28-6 17 22 21-62z" />
      <Path d="M200 156l22 62-28-6-17 22-21-62z" />
      <Circle cx={162} cy={108} r={72} />
      <Circle cx={162} cy={108} r={54} fill={brand.gold} />
      <Ink d="M137 109l18 18 33-37" width={7} />
      <Sparkle x={256} y={64} />
      <Sparkle x={258} y={164} />
      <Sparkle x={78} y={52} />
    </>
  );
}
