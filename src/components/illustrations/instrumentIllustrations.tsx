import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Bow } from './Bow';
import { CelloFront } from './CelloFront';
import { Callout, Canvas, Label, Marker, Mirrored, Shape } from './primitives';

const LEFT_COLUMN = { labelX: 90, lineX: 96, anchor: 'end' } as const;
const RIGHT_COLUMN = { labelX: 230, lineX: 224, anchor: 'start' } as const;
const CELLO_PARTS = [
  { name: 'Scroll', x: 154, y: 23, column: LEFT_COLUMN },
  { name: 'Pegs', x: 176, y: 47, column: RIGHT_COLUMN },
  { name: 'Nut', x: 155, y: 61, column: LEFT_COLUMN },
  { name: 'Neck', x: 153, y: 100, column: LEFT_COLUMN },
  { name: 'Fingerboard', x: 165, y: 150, column: RIGHT_COLUMN },
  { name: 'Bridge', x: 150, y: 213, column: LEFT_COLUMN },
  { name: 'Fine tuners', x: 169, y: 242, column: RIGHT_COLUMN },
  { name: 'Tailpiece', x: 158, y: 265, column: LEFT_COLUMN },
  { name: 'Endpin', x: 162, y: 308, column: RIGHT_COLUMN },
];

export function CelloPartsIllustration(): ReactElement {
  return (
    <Canvas
      height={330}
      accessibilityLabel="A cello. From the top: scroll, pegs, nut, neck, fingerboard, bridge, fine tuners, tailpiece and endpin."
    >
      <G transform="translate(160 212) scale(2.2)">
        <CelloFront endpinLengthCm={12} />
      </G>
      {CELLO_PARTS.map(({ name, x, y, column }) => (
        <Callout
          key={name}
          text={name}
          position={[column.labelX, y + 4]}
          anchor={column.anchor}
          lineStart={[column.lineX, y]}
          target={[x, y]}
        />
      ))}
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

const TOP_ROW = { labelY: 36, lineY: 42 };
const BOTTOM_ROW = { labelY: 130, lineY: 116 };
const BOW_PARTS = [
  { name: 'Screw', labelX: 30, x: 20, y: 66, row: TOP_ROW },
  { name: 'Stick', labelX: 136, x: 136, y: 72, row: TOP_ROW },
  { name: 'Tip', labelX: 294, x: 294, y: 72, row: TOP_ROW },
  { name: 'Frog', labelX: 40, x: 40, y: 90, row: BOTTOM_ROW },
  { name: 'A pencil’s width', labelX: 182, x: 182, y: 83, row: BOTTOM_ROW },
  { name: 'Hair', labelX: 268, x: 268, y: 89, row: BOTTOM_ROW },
];

export function BowPartsIllustration(): ReactElement {
  return (
    <Canvas
      height={160}
      accessibilityLabel="A bow. The screw and frog are at the end that you hold, and the tip is at the other. The stick curves toward the hair."
    >
      <G transform="translate(68 88) scale(7)">
        <Bow hairLength={31.5} />
      </G>
      {BOW_PARTS.map(({ name, labelX, x, y, row }) => (
        <Callout
          key={name}
          text={name}
          position={[labelX, row.labelY]}
          anchor="middle"
          lineStart={[x, row.lineY]}
          target={[x, y]}
        />
      ))}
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
