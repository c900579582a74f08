import type { ReactElement } from 'react';
import Svg, { Line, Path, Text } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { formatSignedInteger } from '@/utils/text/formatSignedInteger';
import { FINE_TUNER_CENTS, IN_TUNE_CENTS } from '@/utils/tuner/guidance';

import { GAUGE_HEIGHT, GAUGE_WIDTH, getGaugePoint, MAX_GAUGE_CENTS } from './gaugeGeometry';

const BAND_RADIUS = 184;
const BAND_WIDTH = 32;
const LABEL_RADIUS = 209;
/** Keeps the outer labels clear of the slanted needle. */
const LABEL_LIFT_PER_CENT = 0.18;
const TICK_STEP_CENTS = 2.5;

const TICK_CENTS = Array.from(
  { length: (2 * MAX_GAUGE_CENTS) / TICK_STEP_CENTS + 1 },
  (_, index) => index * TICK_STEP_CENTS - MAX_GAUGE_CENTS,
);
const LABELLED_CENTS = TICK_CENTS.filter((cents) => cents % FINE_TUNER_CENTS === 0);

/** The fixed scale: a band for the fine tuner's range, and a green one for "in tune". */
export function Dial({ labelSize }: { labelSize: number }): ReactElement {
  const { colors, fonts } = useUnistyles().theme;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${GAUGE_WIDTH} ${GAUGE_HEIGHT}`}>
      <Path
        d={createBandPath(FINE_TUNER_CENTS)}
        fill="none"
        stroke={colors.surfaceMuted}
        strokeWidth={BAND_WIDTH}
      />
      <Path
        d={createBandPath(IN_TUNE_CENTS)}
        fill="none"
        stroke={colors.inTune}
        strokeOpacity={0.34}
        strokeWidth={BAND_WIDTH}
      />
      {TICK_CENTS.map((cents) => {
        const isLabelled = LABELLED_CENTS.includes(cents);
        const halfLength = isLabelled ? 13 : 6;
        const inner = getGaugePoint(cents, BAND_RADIUS - halfLength);
        const outer = getGaugePoint(cents, BAND_RADIUS + halfLength);
        return (
          <Line
            key={cents}
            x1={inner.x}
            y1={inner.y}
            x2={outer.x}
            y2={outer.y}
            stroke={colors.textSecondary}
            strokeOpacity={isLabelled ? 1 : 0.6}
            strokeWidth={isLabelled ? 2 : 1.2}
            strokeLinecap="round"
          />
        );
      })}
      {LABELLED_CENTS.map((cents) => {
        const { x, y } = getGaugePoint(cents, LABEL_RADIUS);
        return (
          <Text
            key={cents}
            x={x}
            y={y - LABEL_LIFT_PER_CENT * Math.abs(cents)}
            textAnchor="middle"
            fontFamily={fonts.regular}
            fontSize={labelSize}
            fill={colors.textSecondary}
          >
            {formatSignedInteger(cents)}
          </Text>
        );
      })}
    </Svg>
  );
}

function createBandPath(maxCents: number): string {
  const start = getGaugePoint(-maxCents, BAND_RADIUS);
  const end = getGaugePoint(maxCents, BAND_RADIUS);
  return `M${start.x} ${start.y} A${BAND_RADIUS} ${BAND_RADIUS} 0 0 1 ${end.x} ${end.y}`;
}
