import type { SharedValue } from 'react-native-reanimated';

import type { Verdict } from '@/utils/assessment/types';

/** What is shown on top of the engraved music. No change to these causes a new layout. */
export interface ScoreOverlayProps {
  /** Index of the current note, or -1 for no cursor. Moving it renders nothing. */
  cursorNoteIndex?: SharedValue<number>;
  /** Verdicts by note index. Pass a new map on each change. */
  verdicts?: ReadonlyMap<number, Verdict>;
  highlightedNoteIndices?: readonly number[];
  /** Printed bar numbers, inclusive. The other bars are dimmed. */
  loopRange?: { fromBar: number; toBar: number } | null;
  onNotePress?: (noteIndex: number) => void;
  /** Ignored when `onNotePress` is given. */
  onBarPress?: (barNumber: number) => void;
}
