import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { formatFingerLabel } from '@/utils/fingering/labels';
import { describeLocation, describeSpread, formatLocationName } from '@/utils/progress/findingText';
import { hasEnoughNotes, type LocationStatistics } from '@/utils/progress/intonation';
import { formatCount } from '@/utils/text/formatCount';

import { SpreadBar, SpreadScale } from './SpreadBar';

export function LocationDetail({ location }: { location: LocationStatistics }): ReactElement {
  const { noteCount, sessionCount } = location;
  const counts = `${formatCount(noteCount, 'note')} in ${formatCount(sessionCount, 'session')}`;
  const description = describeLocation(location);
  useAnnouncement(description);

  return (
    <View style={styles.panel}>
      <View>
        <AppText variant="bodyStrong">{formatLocationName(location)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {[formatFingerLabel(location), counts].filter(Boolean).join(' · ')}
        </AppText>
      </View>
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
