import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SAME_NOTE_CENTS } from '@/utils/assessment/targetPitch';
import { PITCH_TOLERANCE_CENTS } from '@/utils/assessment/verdict';
import { clampValue } from '@/utils/math/statistics';
import type { LocationStatistics } from '@/utils/progress/intonation';

import { AppText } from '../ui/AppText';
import type { ColorName } from '../ui/theme';

interface SpreadBarProps {
  location: LocationStatistics;
  color?: ColorName;
}

const BAR_HEIGHT = 24;
const MEDIAN_DOT_SIZE = 12;

/** A location's median and middle half on a scale from flat to sharp, over the in-tune band. */
export function SpreadBar({ location, color = 'text' }: SpreadBarProps): ReactElement {
  const { lowerQuartileCents, medianCents, upperQuartileCents } = location;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.axis} />
      <View style={[styles.band, getSpan(-PITCH_TOLERANCE_CENTS, PITCH_TOLERANCE_CENTS)]} />
      <View style={[styles.quartiles(color), getSpan(lowerQuartileCents, upperQuartileCents)]} />
      <View style={[styles.median(color), { left: getScalePosition(medianCents) }]} />
    </View>
  );
}

/** The labels below one or more `SpreadBar`s. */
export function SpreadScale(): ReactElement {
  return (
    <View aria-hidden style={styles.scale}>
      <AppText variant="caption" color="textSecondary" style={styles.scaleEnd('left')}>
        Flat
      </AppText>
      <AppText variant="caption" color="textSecondary">
        In tune
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.scaleEnd('right')}>
        Sharp
      </AppText>
    </View>
  );
}

function getScalePosition(cents: number): `${number}%` {
  return `${50 + 50 * clampValue(cents / SAME_NOTE_CENTS, -1, 1)}%`;
}

function getSpan(fromCents: number, toCents: number): Record<'left' | 'right', `${number}%`> {
  return { left: getScalePosition(fromCents), right: getScalePosition(-toCents) };
}

const styles = StyleSheet.create((theme) => ({
  bar: { height: BAR_HEIGHT, justifyContent: 'center' },
  axis: { height: 1, backgroundColor: theme.colors.textSecondary, opacity: 0.4 },
  band: {
    position: 'absolute',
    height: BAR_HEIGHT,
    backgroundColor: theme.colors.inTune,
    opacity: 0.2,
  },
  quartiles: (color: ColorName) => ({
    position: 'absolute',
    height: 4,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[color],
  }),
  median: (color: ColorName) => ({
    position: 'absolute',
    width: MEDIAN_DOT_SIZE,
    height: MEDIAN_DOT_SIZE,
    marginLeft: -MEDIAN_DOT_SIZE / 2,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[color],
  }),
  scale: { flexDirection: 'row', paddingTop: 2 },
  scaleEnd: (textAlign: 'left' | 'right') => ({ flex: 1, textAlign }),
}));
