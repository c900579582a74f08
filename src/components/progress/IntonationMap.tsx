import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getViewportFraction } from '@/utils/fingering/fingerboardLayout';
import type { LocationStatistics } from '@/utils/progress/intonation';
import type { MapRegion } from '@/utils/progress/mapRegions';
import { getLocationOffset } from '@/utils/progress/pitchSamples';

import { FingerboardSurface, getStringTop } from '../fingerboard/FingerboardSurface';
import { LocationMarker, MARKER_TARGET_SIZE } from './LocationMarker';

interface IntonationMapProps {
  region: MapRegion;
  selectedLocation?: LocationStatistics;
  onLocationPress: (location: LocationStatistics) => void;
}

/** Draws each location of `region` where the finger typically lands, true to scale. */
export function IntonationMap({
  region,
  selectedLocation,
  onLocationPress,
}: IntonationMapProps): ReactElement {
  const [boardWidth, setBoardWidth] = useState(Infinity);
  const getFraction = (offset: number): number => getViewportFraction(offset, region.viewport);

  return (
    <FingerboardSurface
      viewport={region.viewport}
      rowHeight={MARKER_TARGET_SIZE}
      onWidthChange={setBoardWidth}
    >
      {region.locations.map((location) => {
        const offset = getLocationOffset(location);
        const errorSemitones = location.status === 'undetermined' ? 0 : location.medianCents / 100;
        const position = {
          top: getStringTop(location.string, MARKER_TARGET_SIZE),
          left: `${100 * getFraction(offset + errorSemitones)}%` as const,
        };
        return (
          <View key={`${location.string}-${offset}`} style={[styles.marker, position]}>
            <LocationMarker
              location={location}
              maxWidth={Math.floor(boardWidth * (getFraction(offset) - getFraction(offset - 1)))}
              isSelected={location === selectedLocation}
              onPress={() => onLocationPress(location)}
            />
          </View>
        );
      })}
    </FingerboardSurface>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
