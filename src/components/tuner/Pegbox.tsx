import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { STRING_NAMES } from '@/utils/music/tuning';
import type { StringName } from '@/utils/music/types';

import { DrawingLayer, type DrawingProps, STRING_WIDTHS } from './DrawingLayer';
import { HINT_STYLES } from './hintStyles';
import { OutlinedArrow } from './OutlinedArrow';

interface PegLayout {
  /** −1 for the left side, seen from the front. */
  side: -1 | 1;
  y: number;
  /** Where the string leaves the peg, and where it crosses the nut. */
  windingX: number;
  nutX: number;
  location: string;
}

const PEGS: Readonly<Record<StringName, PegLayout>> = {
  C: { side: -1, y: 172, windingX: -12, nutX: -15, location: 'lower left' },
  G: { side: -1, y: 118, windingX: -4.5, nutX: -5, location: 'upper left' },
  D: { side: 1, y: 97, windingX: 4, nutX: 5, location: 'upper right' },
  A: { side: 1, y: 151, windingX: 11.5, nutX: 15, location: 'lower right' },
};

const PEG_HEAD_PATH =
  'M52 -3.5 C60 -3.5 61 -17 73 -17 C82 -17 85 -9 85 0 C85 9 82 17 73 17 C61 17 60 3.5 52 3.5 Z';

/** The scroll and pegbox from the front, with the peg and string of `activeString` marked. */
export function Pegbox({ isVisible, activeString, hint }: DrawingProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const { color, colorOnEbony } = HINT_STYLES[hint];
  const accessibilityLabel = activeString
    ? `The pegbox. From the front, the ${activeString} peg is at the ${PEGS[activeString].location}.`
    : 'The pegbox.';

  return (
    <DrawingLayer isVisible={isVisible} accessibilityLabel={accessibilityLabel}>
      {(varnishFill) => (
        <>
          {STRING_NAMES.map((string) => (
            <Peg
              key={string}
              layout={PEGS[string]}
              color={colors[string === activeString ? color : 'ebonyLight']}
            />
          ))}
          <Path
            d="M-21 56 H21 L30 190 Q30.5 202 23 204 H-23 Q-30.5 202 -30 190 Z"
            fill={varnishFill}
          />
          <Path
            d="M-13 86 Q0 76 13 86 L21 196 H-21 Z"
            fill={colors.ebonyDark}
            stroke={colors.varnishLight}
            strokeWidth={0.8}
          />
          {STRING_NAMES.map((string) => {
            const { y } = PEGS[string];
            const halfWidth = 13 + (8 * (y - 86)) / 110;
            return (
              <Rect
                key={string}
                x={-halfWidth}
                y={y - 3.2}
                width={2 * halfWidth}
                height={6.4}
                fill={colors.ebonyLight}
              />
            );
          })}
          <Path d="M-23.5 198 H23.5 L24.5 232 H-24.5 Z" fill={colors.ebony} />
          <Rect x={-24.5} y={193} width={49} height={8} rx={2.5} fill={colors.ebonyLight} />
          {STRING_NAMES.map((string) => (
            <Path
              key={string}
              d={createStringPath(PEGS[string])}
              fill="none"
              stroke={colors[string === activeString ? colorOnEbony : 'steel']}
              strokeWidth={STRING_WIDTHS[string]}
              strokeLinecap="round"
            />
          ))}
          <Scroll varnishFill={varnishFill} />
          {activeString && (hint === 'pegUp' || hint === 'pegDown') && (
            <TurnArrow layout={PEGS[activeString]} isTightening={hint === 'pegUp'} />
          )}
        </>
      )}
    </DrawingLayer>
  );
}

/** One turn round the peg, then down over the nut. */
function createStringPath({ side, y, windingX, nutX }: PegLayout): string {
  return `M${windingX + 3.2 * side} ${y - 3} v6 M${windingX} ${y - 3} L${nutX} 196 L${nutX * 1.04} 230.5`;
}

function Peg({ layout, color }: { layout: PegLayout; color: string }): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <G transform={`translate(0 ${layout.y}) scale(${layout.side} 1)`} fill={color}>
      <Path d="M18 -3.3 L53 -4 V4 L18 3.3 Z" />
      <Rect x={46} y={-6.5} width={4} height={13} rx={2} />
      <Path d={PEG_HEAD_PATH} />
      <Circle cx={86} cy={0} r={2.2} />
      <Path
        d="M66 -9 Q72 -15.5 79 -11"
        fill="none"
        stroke={colors.onEbony}
        strokeOpacity={0.25}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  );
}

/** Rolling the top of any peg away from the viewer tightens it, so its near side moves up. */
function TurnArrow({
  layout,
  isTightening,
}: {
  layout: PegLayout;
  isTightening: boolean;
}): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <OutlinedArrow
      path="M88 19 Q102 0 88 -19 M87.5 -11 L88 -19 L95.8 -17"
      transform={`translate(0 ${layout.y}) scale(${layout.side} ${isTightening ? 1 : -1})`}
      color={colors.text}
      outlineColor={colors.background}
    />
  );
}

/** The turns of the volute step outwards on each side of the fluted front. */
function Scroll({ varnishFill }: { varnishFill: string }): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <G fill={varnishFill} stroke={colors.varnishDark} strokeWidth={0.9} strokeLinejoin="round">
      <Path d="M-41 30 L0 34 L41 30 Q45 30 45 38 Q45 46 41 46 L0 42 L-41 46 Q-45 46 -45 38 Q-45 30 -41 30 Z" />
      <Path d="M-27 16 L0 20 L27 16 Q34 16 34 37 Q34 58 27 58 L0 54 L-27 58 Q-34 58 -34 37 Q-34 16 -27 16 Z" />
      <Path d="M-10 4 Q0 0 10 4 C14 16 22 48 22 62 C22 73 10 76 0 76 C-10 76 -22 73 -22 62 C-22 48 -14 16 -10 4 Z" />
      <Path d="M0 2 V76" fill="none" strokeWidth={1.2} />
      <Path
        d="M-5 10 C-7 26 -11 48 -11 66 M5 10 C7 26 11 48 11 66"
        fill="none"
        strokeOpacity={0.22}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </G>
  );
}
