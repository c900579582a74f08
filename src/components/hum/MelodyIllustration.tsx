import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

const WIDTH = 300;
const HEIGHT = 170;
const ROW_YS = [25, 55, 85, 115, 145];
const NOTE_HEIGHT = 14;
const NOTES = [
  { x: 18, y: 145, width: 30 },
  { x: 62, y: 115, width: 26 },
  { x: 102, y: 85, width: 26 },
  { x: 146, y: 25, width: 44 },
  { x: 204, y: 55, width: 26 },
  { x: 244, y: 85, width: 38 },
];
/** A voice that slides through `NOTES`. */
const VOICE_PATH =
  'M2 158C10 158 8 145 20 145H46C58 145 52 115 64 115H86C98 115 92 85 104 85H126C142 85 132 25 148 25H188C200 25 194 55 206 55H228C240 55 234 85 246 85H280C292 85 290 98 298 98';

/** A sung line turning into notes. `isFaint` draws only the outlines of the notes. */
export function MelodyIllustration({ isFaint }: { isFaint: boolean }): ReactElement {
  const { colors } = useUnistyles().theme;
  const noteProps = isFaint
    ? { fill: colors.surface, stroke: colors.accent, strokeWidth: 1.5, strokeDasharray: '3 3' }
    : { fill: colors.accent };

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      {ROW_YS.map((y) => (
        <Line key={y} x2={WIDTH} y1={y} y2={y} stroke={colors.border} />
      ))}
      {!isFaint && (
        <Path
          d={VOICE_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          opacity={0.35}
        />
      )}
      {NOTES.map(({ x, y, width }) => (
        <Rect
          key={x}
          x={x}
          y={y - NOTE_HEIGHT / 2}
          width={width}
          height={NOTE_HEIGHT}
          rx={NOTE_HEIGHT / 2}
          {...noteProps}
        />
      ))}
    </Svg>
  );
}
