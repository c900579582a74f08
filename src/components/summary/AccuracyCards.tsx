import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { computeAccuracy, hasEnoughAssessedNotes } from '@/utils/assessment/accuracy';
import type { PracticeSession } from '@/utils/assessment/types';

import { AccuracyCard } from './AccuracyCard';

/** When too little was heard, a percentage would mislead, so only the counts are shown. */
export function AccuracyCards({ session }: { session: PracticeSession }): ReactElement {
  const accuracy = computeAccuracy(session.noteResults);
  const { inTuneCount, assessedCount, onTimeCount, timedCount } = accuracy;
  const isRepresentative = hasEnoughAssessedNotes(accuracy);
  const onTimeLabel = session.timingMode === 'steadiness' ? 'steady' : 'on time';
  return (
    <View style={styles.row}>
      <AccuracyCard
        label="Pitch"
        accuracy={isRepresentative ? accuracy.pitchAccuracy : null}
        caption={assessedCount > 0 ? `${inTuneCount} of ${assessedCount} in tune` : 'No clear note'}
      />
      <AccuracyCard
        label="Timing"
        accuracy={isRepresentative ? accuracy.timingAccuracy : null}
        caption={timedCount > 0 ? `${onTimeCount} of ${timedCount} ${onTimeLabel}` : 'Not timed'}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.spacing.md },
}));
