import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  getMinMarkerSpacing,
  getViewportFraction,
  layOutFingerboard,
} from '@/utils/fingering/fingerboardLayout';
import {
  formatPlacementLabel,
  formatPositionName,
  formatTechniqueLabel,
} from '@/utils/fingering/labels';
import type { FingeredNote } from '@/utils/fingering/placements';
import { clampValue } from '@/utils/math/statistics';

import { BoardAnchor } from './BoardAnchor';
import { FingerboardSurface, getStringTop } from './FingerboardSurface';
import { FingerDot } from './FingerDot';
import { TechniqueTag } from './TechniqueTag';

export interface FingerboardProps {
  /** The note to play. The rest of the hand is drawn around it unless `markedNotes` has any. */
  note?: FingeredNote | null;
  markedNotes?: readonly FingeredNote[];
  isCompact?: boolean;
}

const REGULAR_METRICS = { rowHeight: 30, maxDotSize: 27 };
const COMPACT_METRICS = { rowHeight: 19, maxDotSize: 19 };
/** The smallest dot that still holds a legible digit. */
const MIN_DOT_SIZE = 17;

export function Fingerboard({
  note = null,
  markedNotes = [],
  isCompact = false,
}: FingerboardProps): ReactElement {
  const [boardWidth, setBoardWidth] = useState(Infinity);
  const layout = layOutFingerboard(note, markedNotes);
  const { rowHeight, maxDotSize } = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const markerSpacing = Math.floor(getMinMarkerSpacing(layout) * boardWidth);
  const dotSize = clampValue(markerSpacing - 1, MIN_DOT_SIZE, maxDotSize);

  return (
    <View accessible role="img" accessibilityLabel={describeNotes(note ? [note] : markedNotes)}>
      <FingerboardSurface
        viewport={layout.viewport}
        rowHeight={rowHeight}
        activeString={note?.string}
        onWidthChange={setBoardWidth}
      >
        {note && <TechniqueTag note={note} />}
        {layout.markers.map((marker) => (
          <BoardAnchor
            key={marker.key}
            // An open string's marker stays at the left edge while the nut is out of view.
            fraction={Math.max(0, getViewportFraction(marker.offset, layout.viewport))}
            top={getStringTop(marker.string, rowHeight)}
          >
            <FingerDot marker={marker} size={dotSize} />
          </BoardAnchor>
        ))}
      </FingerboardSurface>
    </View>
  );
}

function describeNotes(notes: readonly FingeredNote[]): string {
  const descriptions = notes.map((note) =>
    [
      formatPlacementLabel(note),
      note.position && formatPositionName(note.position),
      formatTechniqueLabel(note),
    ]
      .filter(Boolean)
      .join(', '),
  );
  return ['Fingerboard', ...new Set(descriptions)].join('. ');
}
