import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { clampValue } from '@/utils/math/statistics';
import { formatSpokenLocation } from '@/utils/progress/findingText';
import { hasPitchBias, type LocationStatistics } from '@/utils/progress/intonation';
import { formatSignedInteger } from '@/utils/text/formatSignedInteger';

import { AppText } from '../ui/AppText';
import type { ColorName } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

type Status = LocationStatistics['status'];

interface LocationMarkerProps {
  location: LocationStatistics;
  /** Distance in points to the next semitone, which the marker must not cover. */
  maxWidth: number;
  isSelected: boolean;
  onPress: () => void;
}

export const MARKER_TARGET_SIZE = 44;
const MAX_DOT_SIZE = 32;
/** Leaves room for two neighbours that lean toward each other by 20 cents in all. */
const DOT_SEMITONE_FRACTION = 0.8;
const MIN_DOT_SIZE = 24;

const STATUS_FILLS: Record<Status, ColorName> = {
  inTune: 'inTuneOnEbony',
  sharp: 'offPitchOnEbony',
  flat: 'offPitchOnEbony',
  undetermined: 'ebonyLight',
};

const LEGEND_ENTRIES: { status: Status; label: string }[] = [
  { status: 'inTune', label: 'In tune' },
  { status: 'flat', label: 'Sharp or flat' },
  { status: 'undetermined', label: 'Too few notes' },
];

/** The median cents of a location, centred on its anchor. A tendency is square as well as amber. */
export function LocationMarker({
  location,
  maxWidth,
  isSelected,
  onPress,
}: LocationMarkerProps): ReactElement {
  const isUndetermined = location.status === 'undetermined';
  const dotSize = clampValue(DOT_SEMITONE_FRACTION * maxWidth, MIN_DOT_SIZE, MAX_DOT_SIZE);
  return (
    <Touchable
      accessibilityLabel={formatSpokenLocation(location)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target(Math.min(MARKER_TARGET_SIZE, maxWidth))}
    >
      <View style={styles.dot(location.status, dotSize)}>
        <AppText
          color={isUndetermined ? 'onEbony' : 'ebonyDark'}
          variant="captionStrong"
          allowFontScaling={false}
          style={styles.cents}
        >
          {isUndetermined ? '?' : formatSignedInteger(location.medianCents)}
        </AppText>
        {isSelected && <View style={styles.selection(location.status)} />}
      </View>
    </Touchable>
  );
}

export function MapLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ENTRIES.map(({ status, label }) => (
        <View key={status} style={styles.legendEntry}>
          <View style={styles.dot(status, 10)} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: (width: number) => ({
    width,
    height: MARKER_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  }),
  dot: (status: Status, size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: hasPitchBias({ status }) ? size / 4 : size / 2,
    borderWidth: status === 'undetermined' ? 1 : 0,
    borderColor: theme.colors.steel,
    backgroundColor: theme.colors[STATUS_FILLS[status]],
  }),
  selection: (status: Status) => ({
    position: 'absolute',
    inset: -4,
    borderWidth: 2,
    borderRadius: hasPitchBias({ status }) ? theme.radii.tile : theme.radii.pill,
    borderColor: theme.colors.onEbony,
  }),
  cents: { fontSize: 11, letterSpacing: -0.3 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.lg,
    rowGap: theme.spacing.xs,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
}));
