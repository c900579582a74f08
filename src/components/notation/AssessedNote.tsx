import { memo, type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { Verdict } from '@/utils/assessment/types';
import type { EngravedNote } from '@/utils/notation/types';

import { DrawingPaths } from './DrawingPaths';
import { getPaintOpacity } from './paintOpacity';
import { VERDICT_STYLES } from './verdictStyles';

interface AssessedNoteProps {
  note: EngravedNote;
  verdict: Verdict;
  shapeY: number;
  /** False for a verdict that was known before its system came into view. */
  isAnimated: boolean;
}

const COLOR_CHANGE_MS = 150;
const SHAPE_STROKE_WIDTH = 1.7;

const AnimatedGroup = Animated.createAnimatedComponent(G);

/** Fades the verdict's colour and shape in over the note. */
export const AssessedNote = memo(function AssessedNote({
  note,
  verdict,
  shapeY,
  isAnimated,
}: AssessedNoteProps): ReactElement {
  const { theme } = useUnistyles();
  const { color: colorName, shapePath } = VERDICT_STYLES[verdict];
  const color = theme.colors[colorName];
  const progress = useSharedValue(isAnimated ? 0 : 1);
  // The uncoloured note is hidden at the end, or it would show at the antialiased edges.
  const inkProps = useAnimatedProps(() => getPaintOpacity(progress.get() < 1 ? 1 : 0));
  const verdictProps = useAnimatedProps(() => getPaintOpacity(progress.get()));

  useEffect(() => {
    progress.set(withTiming(1, { duration: COLOR_CHANGE_MS }));
  }, [progress]);

  return (
    <>
      <AnimatedGroup animatedProps={inkProps}>
        <DrawingPaths drawing={note.drawing} color={theme.colors.text} />
      </AnimatedGroup>
      <AnimatedGroup animatedProps={verdictProps} testID={`note-${note.noteIndex}-${verdict}`}>
        <DrawingPaths drawing={note.drawing} color={color} />
        {!note.isTiedFromPrevious && (
          <Path
            d={shapePath}
            transform={`translate(${note.x} ${shapeY})`}
            fill="none"
            stroke={color}
            strokeWidth={SHAPE_STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </AnimatedGroup>
    </>
  );
});
