import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Score } from '@/utils/music/types';
import { engraveScore } from '@/utils/notation/createEngraver';

import { MeasuredView } from './MeasuredView';
import { SystemView } from './SystemView';
import type { ScoreOverlayProps } from './types';

export interface StaffExcerptProps extends ScoreOverlayProps {
  /** A new object causes a new layout. */
  score: Score;
  showFingers?: boolean;
  showBows?: boolean;
  showNoteNames?: boolean;
  /** Enlarges the staff, for an example of a few notes. */
  isLarge?: boolean;
  /** Replaces the list of note names, which would answer a reading question. */
  accessibilityLabel?: string;
}

/** The height of a typical system, so that little moves when the first layout arrives. */
const MIN_HEIGHT = 88;
const LARGE_MAGNIFICATION = 1.35;

/** A few bars that wrap to the width of their parent and do not scroll. */
export function StaffExcerpt({ accessibilityLabel, ...props }: StaffExcerptProps): ReactElement {
  const hasOwnLabel = accessibilityLabel !== undefined;
  return (
    <MeasuredView
      accessible={hasOwnLabel}
      role={hasOwnLabel ? 'img' : undefined}
      accessibilityLabel={accessibilityLabel}
      style={styles.container}
    >
      {({ width }) => (
        <View aria-hidden={hasOwnLabel}>
          <ExcerptSystems {...props} width={width} />
        </View>
      )}
    </MeasuredView>
  );
}

function ExcerptSystems({
  score,
  width,
  showFingers = true,
  showBows = true,
  showNoteNames = false,
  isLarge = false,
  ...overlayProps
}: StaffExcerptProps & { width: number }): ReactElement[] {
  const hasVerdictRow = overlayProps.verdicts !== undefined;
  const magnification = isLarge ? LARGE_MAGNIFICATION : 1;
  const systems = useMemo(() => {
    const options = {
      showFingers,
      showBows,
      showNoteNames,
      hasVerdictRow,
      magnification,
    };
    return engraveScore(score, width, { ...options, showBarNumbers: false });
  }, [score, width, showFingers, showBows, showNoteNames, hasVerdictRow, magnification]);

  return systems.map((system, index) => (
    <SystemView key={index} system={system} {...overlayProps} />
  ));
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center', minHeight: MIN_HEIGHT },
});
