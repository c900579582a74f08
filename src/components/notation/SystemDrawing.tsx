import { memo, type ReactElement, useState } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { getSystemHeightPoints } from '@/utils/notation/frames';
import type { EngravedNote, EngravedSystem } from '@/utils/notation/types';

import { AssessedNote } from './AssessedNote';
import { BarLabels } from './BarLabels';
import { DrawingPaths } from './DrawingPaths';
import { getPaintOpacity } from './paintOpacity';
import type { ScoreOverlayProps } from './types';

interface SystemDrawingProps extends Pick<ScoreOverlayProps, 'verdicts' | 'loopRange'> {
  system: EngravedSystem;
}

const STAFF_OPACITY = 0.7;
const DIMMED_BAR_OPACITY = 0.3;

export const SystemDrawing = memo(function SystemDrawing({
  system,
  verdicts,
  loopRange,
}: SystemDrawingProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const [initialVerdicts] = useState(verdicts);

  function renderNote(note: EngravedNote, index: number): ReactElement {
    const verdict = verdicts?.get(note.noteIndex);
    return verdict ? (
      <AssessedNote
        key={index}
        note={note}
        verdict={verdict}
        shapeY={system.verdictY}
        isAnimated={!initialVerdicts?.has(note.noteIndex)}
      />
    ) : (
      <DrawingPaths key={index} drawing={note.drawing} color={colors.text} />
    );
  }

  return (
    <Svg
      width={Math.round(system.width * system.scale)}
      height={getSystemHeightPoints(system)}
      viewBox={`0 ${system.top} ${system.width} ${system.height}`}
    >
      <Path d={system.staffPath} stroke={colors.textSecondary} strokeOpacity={STAFF_OPACITY} />
      {system.signs.map(({ x, drawing }, index) => (
        <G key={index} transform={`translate(${x} 0)`}>
          <DrawingPaths drawing={drawing} color={colors.text} />
        </G>
      ))}
      {system.bars.map((bar) => (
        <G
          key={bar.barNumber}
          testID={`bar-${bar.barNumber}`}
          {...getPaintOpacity(getBarOpacity(bar.barNumber, loopRange))}
        >
          {bar.notes.map(renderNote)}
          <DrawingPaths drawing={bar.drawing} color={colors.text} />
          <BarLabels labels={bar.labels} />
        </G>
      ))}
    </Svg>
  );
}, haveSameAppearance);

function getBarOpacity(barNumber: number, loopRange: ScoreOverlayProps['loopRange']): number {
  const isDimmed = loopRange && (barNumber < loopRange.fromBar || barNumber > loopRange.toBar);
  return isDimmed ? DIMMED_BAR_OPACITY : 1;
}

/** A verdict renders only the system that holds its note. */
function haveSameAppearance(previous: SystemDrawingProps, next: SystemDrawingProps): boolean {
  return (
    previous.system === next.system &&
    next.system.bars.every(
      ({ barNumber, notes }) =>
        getBarOpacity(barNumber, previous.loopRange) === getBarOpacity(barNumber, next.loopRange) &&
        notes.every(
          ({ noteIndex }) => previous.verdicts?.get(noteIndex) === next.verdicts?.get(noteIndex),
        ),
    )
  );
}
