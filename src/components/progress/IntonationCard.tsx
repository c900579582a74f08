import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { computeSum } from '@/utils/math/statistics';
import type { LocationStatistics } from '@/utils/progress/intonation';
import { listMapRegions } from '@/utils/progress/mapRegions';
import { isSameLocation, type Location } from '@/utils/progress/pitchSamples';
import { formatCount } from '@/utils/text/formatCount';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IntonationMap } from './IntonationMap';
import { LocationDetail } from './LocationDetail';
import { MapLegend } from './LocationMarker';

export function IntonationCard({ locations }: { locations: LocationStatistics[] }): ReactElement {
  const [regionLabel, setRegionLabel] = useState<string | null>(null);
  const [selection, setSelection] = useState<Location | null>(null);
  const regions = listMapRegions(locations);
  const region = regions.find(({ label }) => label === regionLabel) ?? regions[0];
  const selectedLocation = region.locations.find(
    (location) => selection && isSameLocation(location, selection),
  );
  const noteCount = computeSum(locations.map((location) => location.noteCount));

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading" role="heading">
          Where your fingers land
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {noteCount > 0
            ? `Typical cents off, from ${formatCount(noteCount, 'clear note')}, assuming the written fingering`
            : 'The map fills in once Endpin has clearly heard some fingered notes.'}
        </AppText>
      </View>
      {regions.length > 1 && (
        <View style={styles.regions}>
          {regions.map(({ label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === region.label}
              onPress={() => setRegionLabel(label)}
            />
          ))}
        </View>
      )}
      <IntonationMap
        region={region}
        selectedLocation={selectedLocation}
        onLocationPress={(location) =>
          setSelection(location === selectedLocation ? null : location)
        }
      />
      {noteCount > 0 && (
        <>
          <MapLegend />
          <LocationDetail
            locations={region.locations}
            selectedLocation={selectedLocation}
            onSelect={setSelection}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
  regions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
}));
