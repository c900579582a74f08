import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Bow } from './Bow';
import { CelloFront } from './CelloFront';
import { Callout, Canvas, Label, Marker, Mirrored, Shape } from './primitives';

export function CelloPartsIllustration(): ReactElement {
  return (
    <Canvas
      height={330}
      accessibilityLabel="A cello. From the top: scroll, pegs, nut, fingerboard, bridge, fine tuners, tailpiece and endpin."
    >
      <G transform="translate(160 212) scale(2.2)">
        <CelloFront endpinLengthCm={12} />
      </G>
      <Callout
        text="Scroll"
        position={[90, 27]}
        anchor="end"
        lineStart={[96, 23]}
        target={[154, 23]}
      />
      <Callout text="Pegs" position={[230, 51]} lineStart={[224, 47]} target={[176, 47]} />
      <Callout
        text="Nut"
        position={[90, 65]}
        anchor="end"
        lineStart={[96, 61]}
        target={[155, 61]}
      />
      <Callout
        text="Fingerboard"
        position={[230, 104]}
        lineStart={[224, 100]}
        target={[165, 100]}
      />
      <Callout
        text="Bridge"
        position={[90, 217]}
        anchor="end"
        lineStart={[96, 213]}
        target={[150, 213]}
      />
      <Callout
        text="Fine tuners"
        position={[230, 246]}
        lineStart={[224, 242]}
        target={[169, 242]}
      />
      <Callout
        text="Tailpiece"
        position={[90, 269]}
        anchor="end"
        lineStart={[96, 265]}
        target={[158, 265]}
      />
      <Callout text="Endpin" position={[230, 312]} lineStart={[224, 308]} target={[162, 308]} />
    </Canvas>
  );
}

export function EndpinIllustration(): ReactElement {
  return (
    <Canvas
      height={230}
      accessibilityLabel="The bottom of a cello, with the endpin drawn out by about a forearm’s length and the screw that holds it."
    >
      <G transform="translate(-34 115) rotate(-90) scale(4.6)">
        <CelloFront endpinLengthCm={34} />
      </G>
      <Shape d="M287 112.9L297 115L287 117.1Z" fill="steel" />
      <Shape
        d="M296 101Q296 98 299 98H305V132H299Q296 132 296 129Z"
        fill="ebonyLight"
        stroke="steel"
      />
      <Shape d="M147 137v10M147 142H294M294 137v10" stroke="accent" strokeWidth={1.5} />
      <Label text="About a forearm" position={[220, 163]} anchor="middle" color="accent" />
      <Callout text="Screw" position={[160, 60]} lineStart={[166, 66]} target={[141, 96]} />
      <Callout
        text="Rubber stop"
        position={[308, 60]}
        anchor="end"
        lineStart={[288, 66]}
        target={[300, 100]}
      />
    </Canvas>
  );
}

export function BowPartsIllustration(): ReactElement {
  return (
    <Canvas
      height={160}
      accessibilityLabel="A bow. The screw and frog are at the end that you hold, and the tip is at the other. The stick curves toward the hair."
    >
      <G transform="translate(68 88) scale(7)">
        <Bow hairLength={31.5} />
      </G>
      <Callout text="Screw" position={[12, 36]} lineStart={[20, 42]} target={[20, 66]} />
      <Callout
        text="Stick"
        position={[136, 36]}
        anchor="middle"
        lineStart={[136, 42]}
        target={[136, 72]}
      />
      <Callout
        text="Tip"
        position={[294, 36]}
        anchor="middle"
        lineStart={[294, 42]}
        target={[294, 72]}
      />
      <Callout
        text="Frog"
        position={[40, 130]}
        anchor="middle"
        lineStart={[40, 116]}
        target={[40, 90]}
      />
      <Callout
        text="A pencil’s width"
        position={[182, 130]}
        anchor="middle"
        color="accent"
        lineStart={[182, 116]}
        target={[182, 83]}
      />
      <Callout
        text="Hair"
        position={[268, 130]}
        anchor="middle"
        lineStart={[268, 116]}
        target={[268, 89]}
      />
    </Canvas>
  );
}

const HALF_BRIDGE_PATH =
  'M0 0C18 0 36 5 50 15C44 24 42 32 46 40C38 36 30 40 31 47C32 54 42 54 46 50C40 62 42 80 50 96L58 100V104H30V100L36 96C34 76 20 68 0 68';

/** Each bow line touches the bridge's curve at its string; the hand is at its left end. */
const STRING_LEVELS = [
  { string: 'C', x: 159, y: 99, angleDegrees: -23 },
  { string: 'G', x: 186, y: 90, angleDegrees: -8 },
  { string: 'D', x: 214, y: 90, angleDegrees: 8 },
  { string: 'A', x: 241, y: 99, angleDegrees: 23 },
];
const HAND_X = 62;
const TIP_X = 300;

export function StringLevelsIllustration(): ReactElement {
  return (
    <Canvas
      height={224}
      accessibilityLabel="The curved bridge, with the bow’s angle on each string. The bow hand is lowest on C and highest on A."
    >
      <Shape d="M-20 226Q200 166 420 226Z" fill="varnish" />
      <G transform="translate(200 95)">
        <Shape d="M0 1V67" stroke="maple" strokeWidth={2} />
        <Mirrored>
          <Shape d={HALF_BRIDGE_PATH} fill="maple" stroke="mapleDark" />
        </Mirrored>
        <Shape
          d="M0 34C6 24 18 32 11 41Q5 43 0 49Q-5 43-11 41C-18 32-6 24 0 34Z"
          fill="surface"
          stroke="mapleDark"
        />
      </G>
      {STRING_LEVELS.map(({ string, x, y, angleDegrees }) => {
        const slope = Math.tan((angleDegrees * Math.PI) / 180);
        const handY = y + slope * (HAND_X - x);
        const tipY = y + slope * (TIP_X - x);
        return (
          <G key={string}>
            <Shape
              d={`M${HAND_X} ${handY}L${TIP_X} ${tipY}`}
              stroke="accent"
              strokeWidth={1.6}
              opacity={0.75}
            />
            <Shape d={`M${x} ${y + 3.5}h.1`} stroke="text" strokeWidth={6} />
            <Marker text={string} center={[HAND_X, handY]} />
          </G>
        );
      })}
      <Label text={'Your\nhand'} position={[14, 86]} color="textSecondary" />
    </Canvas>
  );
}
