import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EngravedSystem } from '@/utils/notation/types';

import { describeBar } from './describeNotation';
import { NoteHighlights } from './NoteHighlights';
import { SystemDrawing } from './SystemDrawing';
import { TouchTargets } from './TouchTargets';
import type { ScoreOverlayProps } from './types';

interface SystemViewProps extends ScoreOverlayProps {
  system: EngravedSystem;
}

/** One line of music in three layers: highlights, the engraving and touch targets. */
export function SystemView({
  system,
  cursorNoteIndex,
  verdicts,
  highlightedNoteIndices,
  loopRange,
  onNotePress,
  onBarPress,
}: SystemViewProps): ReactElement {
  const isInteractive = onNotePress !== undefined || onBarPress !== undefined;
  return (
    <View>
      <NoteHighlights
        system={system}
        cursorNoteIndex={cursorNoteIndex}
        highlightedNoteIndices={highlightedNoteIndices}
      />
      <View
        accessible={!isInteractive}
        role="img"
        aria-hidden={isInteractive}
        accessibilityLabel={system.bars.map((bar) => describeBar(bar, verdicts)).join('. ')}
      >
        <SystemDrawing system={system} verdicts={verdicts} loopRange={loopRange} />
      </View>
      {isInteractive &&
        system.bars.map((bar) => (
          <TouchTargets
            key={bar.barNumber}
            system={system}
            bar={bar}
            verdicts={verdicts}
            onNotePress={onNotePress}
            onBarPress={onBarPress}
          />
        ))}
    </View>
  );
}
