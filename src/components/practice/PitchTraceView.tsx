import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { SAME_NOTE_CENTS } from '@/utils/assessment/targetPitch';
import { PITCH_TOLERANCE_CENTS } from '@/utils/assessment/verdict';
import { describeReading } from '@/utils/practice/labels';
import { getTraceReading, type PitchTrace, TRACE_DURATION_SEC } from '@/utils/practice/pitchTrace';

import type { ColorName } from '../ui/theme';
import { StripText } from './StripText';

const GRAPH_HEIGHT = 48;
const POINTS_PER_CENT = GRAPH_HEIGHT / (2 * SAME_NOTE_CENTS);

/** The pitch of the current note over time, against the band that counts as in tune. */
export function PitchTraceView({ trace }: { trace: PitchTrace }): ReactElement {
  const { colors } = useUnistyles().theme;
  const [width, setWidth] = useState(0);
  const centsOff = getTraceReading(trace);
  const { title, detail } = describeReading(centsOff);
  const color = getReadingColor(centsOff);

  return (
    <View accessible accessibilityLabel={`Pitch trace: ${detail}`} style={styles.container}>
      <View style={styles.graph} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={GRAPH_HEIGHT}>
          <Rect
            y={convertCentsToY(PITCH_TOLERANCE_CENTS)}
            width={width}
            height={2 * PITCH_TOLERANCE_CENTS * POINTS_PER_CENT}
            fill={colors.inTune}
            opacity={0.2}
          />
          <Path
            d={createTracePath(trace, width)}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={styles.reading}>
        <StripText variant="bodyStrong" color={color} isTabular>
          {title}
        </StripText>
        <StripText variant="caption" color="textSecondary">
          {detail}
        </StripText>
      </View>
    </View>
  );
}

/** Another note is no verdict yet: the previous one is often still sounding. */
function getReadingColor(centsOff: number | null): ColorName {
  if (centsOff === null || Math.abs(centsOff) >= SAME_NOTE_CENTS) {
    return 'unsureText';
  }
  return Math.abs(centsOff) <= PITCH_TOLERANCE_CENTS ? 'inTune' : 'offPitchText';
}

function convertCentsToY(cents: number): number {
  return GRAPH_HEIGHT / 2 - cents * POINTS_PER_CENT;
}

/** Leaves a gap wherever the pitch was unclear or belonged to another note. */
function createTracePath(trace: PitchTrace, width: number): string {
  let path = '';
  let command = 'M';
  for (const { timeSec, centsOff } of trace) {
    if (centsOff === null || Math.abs(centsOff) >= SAME_NOTE_CENTS) {
      command = 'M';
    } else {
      const x = (width * (timeSec - trace[0].timeSec)) / TRACE_DURATION_SEC;
      path += `${command}${x.toFixed(1)} ${convertCentsToY(centsOff).toFixed(1)}`;
      command = 'L';
    }
  }
  return path;
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  graph: {
    flex: 1,
    height: GRAPH_HEIGHT,
    borderRadius: theme.radii.tile,
    backgroundColor: theme.colors.background,
    overflow: 'hidden',
  },
  reading: { minWidth: 68, alignItems: 'center' },
}));
