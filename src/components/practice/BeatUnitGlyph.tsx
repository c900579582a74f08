import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '../ui/theme';

const VIEW_HEIGHT = 24;

interface BeatUnitGlyphProps {
  /** In quarter notes: 0.5, 1, 1.5 or 2. */
  beatUnit: number;
  height: number;
  color: ColorName;
}

/** The note value that a tempo counts. */
export function BeatUnitGlyph({ beatUnit, height, color }: BeatUnitGlyphProps): ReactElement {
  const colorValue = useUnistyles().theme.colors[color];
  const hasFlag = beatUnit === 0.5;
  const hasDot = beatUnit === 1.5;
  const viewWidth = hasFlag || hasDot ? 16 : 11;

  return (
    <Svg
      width={(height * viewWidth) / VIEW_HEIGHT}
      height={height}
      viewBox={`0 0 ${viewWidth} ${VIEW_HEIGHT}`}
    >
      <Ellipse
        cx={5.2}
        cy={20}
        rx={4.1}
        ry={2.7}
        transform="rotate(-22 5.2 20)"
        fill={beatUnit === 2 ? 'none' : colorValue}
        stroke={colorValue}
        strokeWidth={1.4}
      />
      <Path d="M9.15 19V0" stroke={colorValue} strokeWidth={1.4} />
      {hasFlag && (
        <Path d="M9.5 0c.6 4.5 8 6 4.4 14.5C15 9.5 11.5 7.5 9.5 6.5z" fill={colorValue} />
      )}
      {hasDot && <Circle cx={14} cy={20} r={1.7} fill={colorValue} />}
    </Svg>
  );
}
