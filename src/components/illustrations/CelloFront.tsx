import { type ReactElement, useId } from 'react';
import { Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { STRING_NAMES } from '@/utils/music/tuning';
import type { StringName } from '@/utils/music/types';

import { Mirrored, Shape } from './primitives';

const NUT_Y = -69;
const STRING_SPACING_CM = { nut: 0.8, bridge: 1.7, tailpiece: 1.35 };
const STRING_WIDTHS_CM = { C: 0.34, G: 0.29, D: 0.24, A: 0.2 };

const HALF_BODY_PATH =
  'M0-40C7-40 17.3-38.5 17.3-27C17.3-22.5 14.6-20.5 14.9-18Q15.1-17 16-16.6L15.6-15.5C12.8-16 11.5-13 11.5-9C11.5-4 13.5 1.6 18.2.8L18.7 2C17.6 2.6 17.4 3.8 17.9 5.2C19 8.5 22 12 22 19.5C22 32 10 35.5 0 35.5';
const F_HOLE_PATH =
  'M5.2-6.2a.85.85 0 1 1 .75-1.3C6.7-8.9 8.2-7.6 8.6-4.5C9-1.5 9 2 9.5 4.5C9.9 6.6 11 7.4 11.9 6.8a1.15 1.15 0 1 1 1.3-.6C12.3 8.6 9.2 8.6 8.2 5C7.4 2 7.7-1.5 7.6-4.5C7.5-7 6.7-7.9 6.1-7.1Q6-6.2 5.2-6.2Z';
const PEG_PATH = 'M1.5-.35H4.2C5-1.7 7.6-1.8 7.6 0C7.6 1.8 5 1.7 4.2.35H1.5Z';

/** From the top: D and A on the viewer's right, G and C on the left. */
const PEG_TRANSFORMS = [
  'translate(0 -80.5)',
  'translate(0 -78) scale(-1 1)',
  'translate(0 -75)',
  'translate(0 -72.5) scale(-1 1)',
];

/** Returns the x of `string` at `y`, between the nut and the bridge. */
export function getStringX(string: StringName, y: number): number {
  const { nut, bridge } = STRING_SPACING_CM;
  return getOffsetFromCenter(string) * (bridge + ((nut - bridge) * y) / NUT_Y);
}

function getOffsetFromCenter(string: StringName): number {
  return STRING_NAMES.indexOf(string) - (STRING_NAMES.length - 1) / 2;
}

interface CelloFrontProps {
  endpinLengthCm?: number;
  highlightedString?: StringName;
}

/** A cello seen from the front, in centimetres, with the origin at the middle of the bridge. */
export function CelloFront({
  endpinLengthCm = 14,
  highlightedString,
}: CelloFrontProps): ReactElement {
  return (
    <G>
      <Shape d={`M0 36v${endpinLengthCm}`} stroke="steel" strokeWidth={0.9} />
      <Shape
        d="M1 37.5H2.5L3 36.5H4V39H3L2.5 38H1Z"
        fill="silver"
        stroke="steel"
        strokeWidth={0.2}
      />
      <Shape d="M-1.7 35H1.7L1.2 39H-1.2Z" fill="ebonyLight" />
      <Body />
      <Head />
      <Shape
        d="M-1.7-69H1.7L3.4-11.3Q0-10.5-3.4-11.3Z"
        fill="ebony"
        stroke="ebonyLight"
        strokeWidth={0.3}
      />
      <Shape d="M-4.6-.3Q0-1.1 4.6-.3V.8H-4.6Z" fill="maple" stroke="mapleDark" strokeWidth={0.2} />
      <Shape
        d="M-3.6 11.6Q0 9.6 3.6 11.6C3.2 18 1.3 25 1.2 32.5Q0 34.5-1.2 32.5C-1.3 25-3.2 18-3.6 11.6ZM-.5 33H.5V35.5H-.5Z"
        fill="ebony"
      />
      {STRING_NAMES.map((string) => (
        <CelloString key={string} string={string} isHighlighted={string === highlightedString} />
      ))}
    </G>
  );
}

function Body(): ReactElement {
  const { colors } = useUnistyles().theme;
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId} cx={0} cy={0} r={44} gradientUnits="userSpaceOnUse">
          <Stop offset={0.2} stopColor={colors.varnishLight} />
          <Stop offset={1} stopColor={colors.varnish} />
        </RadialGradient>
      </Defs>
      <Shape d="M0-39V35" stroke="varnishLight" />
      <Mirrored>
        <Path d={HALF_BODY_PATH} fill={`url(#${gradientId})`} />
        <Shape d={HALF_BODY_PATH} stroke="varnishDark" strokeWidth={0.5} />
        <G transform="scale(0.945 0.972)">
          <Shape d={HALF_BODY_PATH} stroke="varnishDark" strokeWidth={0.18} opacity={0.7} />
        </G>
        <Shape d={F_HOLE_PATH} fill="ebonyDark" />
      </Mirrored>
    </G>
  );
}

function Head(): ReactElement {
  return (
    <G>
      {PEG_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Shape d={PEG_PATH} fill="ebonyLight" />
        </G>
      ))}
      <Shape d="M-2.4-69L-1.7-83H1.7L2.4-69Z" fill="varnish" />
      <Shape d="M-1.5-69.5L-1-82H1L1.5-69.5Z" fill="ebonyDark" />
      <Shape d="M-2.8-86H2.8" stroke="varnishDark" strokeWidth={1.7} />
      <Shape d="M-2.5-88H2.5V-83.8H-2.5Z" fill="varnish" stroke="varnish" strokeWidth={0.5} />
      <Shape
        d="M-1-89.3Q0-90 1-89.3L1.8-83Q0-81.6-1.8-83Z"
        fill="varnishLight"
        stroke="varnishDark"
        strokeWidth={0.2}
      />
    </G>
  );
}

interface CelloStringProps {
  string: StringName;
  isHighlighted: boolean;
}

function CelloString({ string, isHighlighted }: CelloStringProps): ReactElement {
  const tailpieceX = getOffsetFromCenter(string) * STRING_SPACING_CM.tailpiece;
  return (
    <G>
      <Shape
        d={`M${getStringX(string, NUT_Y)} ${NUT_Y}L${getStringX(string, 0)} 0L${tailpieceX} 12`}
        stroke={isHighlighted ? 'onEbony' : 'bone'}
        strokeWidth={STRING_WIDTHS_CM[string] + (isHighlighted ? 0.3 : 0)}
      />
      <Shape d={`M${tailpieceX} 13.5v.1`} stroke="silver" strokeWidth={0.9} />
    </G>
  );
}
