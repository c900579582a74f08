import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatTechniqueLabel } from '@/utils/fingering/labels';
import type { FingeredNote } from '@/utils/fingering/placements';

import { AppText } from '../ui/AppText';

/** Names an extension or a harmonic, in the corner of the fingerboard furthest from the hand. */
export function TechniqueTag({ note }: { note: FingeredNote }): ReactElement | null {
  const label = formatTechniqueLabel(note);
  if (!label) {
    return null;
  }
  const isHandAtTop = note.string === 'A' || note.string === 'D';
  return (
    <View style={[styles.tag, isHandAtTop ? styles.bottom : styles.top]}>
      <AppText variant="caption" color="onEbony" allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tag: {
    position: 'absolute',
    right: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 2,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.ebonyLight,
  },
  top: { top: theme.spacing.xs },
  bottom: { bottom: theme.spacing.xs },
}));
