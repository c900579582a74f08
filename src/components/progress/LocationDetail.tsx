import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { formatFingerLabel } from '@/utils/fingering/labels';
import {
  describeLocation,
  describeSpread,
  formatLocationName,
  formatSpokenLocationName,
} from '@/utils/progress/findingText';
import { hasEnoughNotes, type LocationStatistics } from '@/utils/progress/intonation';
import { formatCount } from '@/utils/text/formatCount';

import { AppText } from '../ui/AppText';
import { NoteStepper } from '../ui/NoteStepper';
import { SpreadBar, SpreadScale } from './SpreadBar';

interface LocationDetailProps {
  locations: readonly LocationStatistics[];
  selectedLocation: LocationStatistics | undefined;
  onSelect: (location: LocationStatistics) => void;
}

export function LocationDetail({
  locations,
  selectedLocation,
  onSelect,
}: LocationDetailProps): ReactElement {
  return (
    <>
      <NoteStepper
        selectedIndex={locations.findIndex((location) => location === selectedLocation)}
        noteCount={locations.length}
        onSelect={(index) => onSelect(locations[index])}
      >
        {selectedLocation ? (
          <AppText variant="bodyStrong" isCentered>
            {formatLocationName(selectedLocation)}
          </AppText>
        ) : (
          <AppText variant="caption" color="textSecondary" isCentered>
            Tap a note, or use the arrows
          </AppText>
        )}
      </NoteStepper>
      {selectedLocation && <LocationFindings location={selectedLocation} />}
    </>
  );
}

function LocationFindings({ location }: { location: LocationStatistics }): ReactElement {
  const { noteCount, sessionCount } = location;
  const counts = `${formatCount(noteCount, 'note')} in ${formatCount(sessionCount, 'session')}`;
  const description = describeLocation(location);
  useAnnouncement(`${formatSpokenLocationName(location)}. ${description}`);

  return (
    <View style={styles.panel}>
      <AppText variant="caption" color="textSecondary">
        {[formatFingerLabel(location), counts].filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="label">{description}</AppText>
      {hasEnoughNotes(noteCount, sessionCount) && (
        <>
          <View>
            <SpreadBar location={location} />
            <SpreadScale />
          </View>
          <AppText variant="caption" color="textSecondary">
            {describeSpread(location)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    gap: theme.spacing.sm,
    padding: theme.spacing.md,
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
