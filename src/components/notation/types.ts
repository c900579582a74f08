import type { SharedValue } from 'react-native-reanimated';

import type { Verdict } from '@/utils/assessment/types';

/** Verdicts by note index. */
export type VerdictLookup = Pick<ReadonlyMap<number, Verdict>, 'get' | 'has'>;

/** What is shown on top of the engraved music. No change to these causes a new layout. */
export interface ScoreOverlayProps {
  /** Index of the current note, or -1 for no cursor. Moving it renders nothing. */
  cursorNoteIndex?: SharedValue<number>;
  /** Pass a new object on each change. */
  verdicts?: VerdictLookup;
  highlightedNoteIndices?: readonly number[];
  /** Printed bar numbers, inclusive. The other bars are dimmed. */
  loopRange?: { fromBar: number; toBar: number } | null;
  onNotePress?: (noteIndex: number) => void;
  /** Ignored when `onNotePress` is given. */
  onBarPress?: (barNumber: number) => void;
}
