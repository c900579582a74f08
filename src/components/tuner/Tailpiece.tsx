import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/components/ui/theme';
import { STRING_NAMES } from '@/utils/music/tuning';
import type { StringName } from '@/utils/music/types';

import { DrawingLayer, type DrawingProps, STRING_WIDTHS } from './DrawingLayer';
import { HINT_STYLES } from './hintStyles';
import { OutlinedArrow } from './OutlinedArrow';

const SCREW_X: Readonly<Record<StringName, number>> = { C: -33, G: -11, D: 11, A: 33 };
const SCREW_Y = 112;
const SCREW_RADIUS = 8.5;
/** The strings are this much closer together at the bridge than at the screws. */
const BRIDGE_SPACING_RATIO = 0.72;

const LOWER_BOUT_PATH =
  'M-66 0 C-66 22 -72 36 -88 38 C-82 66 -98 90 -98 136 C-98 196 -52 216 0 216 C52 216 98 196 98 136 C98 90 82 66 88 38 C72 36 66 22 66 0';
const TAILPIECE_PATH =
  'M-46 92 Q0 76 46 92 C52 124 20 150 11 200 Q0 209 -11 200 C-20 150 -52 124 -46 92 Z';

interface TailpieceProps extends DrawingProps {
  /** The colour behind the drawing. */
  fadeColor?: ColorName;
}

/** The bridge and tailpiece from the front, with the fine tuner of `activeString` marked. */
export function Tailpiece({
  isVisible,
  activeString,
  hint,
  fadeColor = 'background',
}: TailpieceProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const activeColor = colors[HINT_STYLES[hint].colorOnEbony];

  return (
    <DrawingLayer
      isVisible={isVisible}
      accessibilityLabel="The tailpiece. From the front, the fine tuners are C, G, D and A, left to right."
    >
      {(varnishFill) => (
        <G transform="translate(0 10) scale(0.92)">
          <LowerBout varnishFill={varnishFill} />
          <Path d="M-33 36 Q0 28 33 36 L39 46 H-39 Z" fill={colors.maple} />
          <Rect x={-40} y={44} width={80} height={3.5} rx={1.5} fill={colors.mapleDark} />
          <Path
            d={TAILPIECE_PATH}
            transform="translate(3 4)"
            fill={colors.ebonyDark}
            opacity={0.35}
          />
          <Path d={TAILPIECE_PATH} fill={colors.ebony} stroke={colors.ebonyDark} />
          <Path d="M0 148 V198" stroke={colors.ebonyLight} strokeWidth={2} strokeLinecap="round" />
          {STRING_NAMES.map((string) => (
            <FineTuner
              key={string}
              string={string}
              activeColor={string === activeString ? activeColor : null}
            />
          ))}
          {activeString && (hint === 'fineTunerUp' || hint === 'fineTunerDown') && (
            <TurnArrow x={SCREW_X[activeString]} isClockwise={hint === 'fineTunerUp'} />
          )}
          <TopFade color={colors[fadeColor]} />
        </G>
      )}
    </DrawingLayer>
  );
}

function LowerBout({ varnishFill }: { varnishFill: string }): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <>
      <Rect x={-1.8} y={220} width={3.6} height={12} fill={colors.steel} />
      <Rect x={-8} y={212} width={16} height={11} rx={3} fill={colors.ebonyLight} />
      <Path d={LOWER_BOUT_PATH} fill={varnishFill} />
      <Path
        d={LOWER_BOUT_PATH}
        transform="translate(0 4) scale(0.955 0.962)"
        fill="none"
        stroke={colors.ebonyDark}
        strokeOpacity={0.6}
      />
      {[-1, 1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`} fill={colors.ebonyDark}>
          <Path d="M44 0 C50 10 54 24 55 40 C56 56 59 66 67 64 C58 72 50 62 48 42 C47 26 47 12 42 0 Z" />
          <Circle cx={67} cy={59} r={5.5} />
        </G>
      ))}
      <Path d="M-4 202 V216 M4 202 V216" stroke={colors.ebonyDark} strokeWidth={2.4} />
    </>
  );
}

function FineTuner({
  string,
  activeColor,
}: {
  string: StringName;
  activeColor: string | null;
}): ReactElement {
  const { colors, fonts } = useUnistyles().theme;
  const x = SCREW_X[string];
  const screwColor = activeColor ?? colors.steel;
  return (
    <>
      <Path
        d={`M${x * BRIDGE_SPACING_RATIO} 0 V34 L${x} 94`}
        fill="none"
        stroke={activeColor ?? colors.bone}
        strokeWidth={STRING_WIDTHS[string]}
      />
      <Rect x={x - 2.6} y={91} width={5.2} height={9} rx={2.6} fill={screwColor} />
      <Circle
        cx={x}
        cy={SCREW_Y}
        r={SCREW_RADIUS}
        fill={screwColor}
        stroke={screwColor}
        strokeWidth={1.8}
        strokeDasharray="1.5 1.17"
      />
      <Text
        x={x}
        y={SCREW_Y + 4}
        textAnchor="middle"
        fontFamily={fonts.semibold}
        fontSize={11}
        fill={colors.ebonyDark}
      >
        {string}
      </Text>
    </>
  );
}

/** An arc over the screw. */
function TurnArrow({ x, isClockwise }: { x: number; isClockwise: boolean }): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <OutlinedArrow
      path="M-16 -14 A21 21 0 0 1 16 -14 M15.5 -22 L16 -14 L8 -14.5"
      transform={`translate(${x} ${SCREW_Y}) scale(${isClockwise ? 1 : -1} 1)`}
      color={colors.onEbony}
      outlineColor={colors.ebony}
    />
  );
}

/** Fades the cut edge of the body into the screen. */
function TopFade({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.1" stopColor={color} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect x={-100} y={-2} width={200} height={30} fill={`url(#${gradientId})`} />
    </>
  );
}
