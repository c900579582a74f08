import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCourse } from '@/hooks/course/useCourse';
import type { LessonEntry } from '@/utils/course/types';

import { NextLessonButton } from '../course/NextLessonButton';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface SummaryActionsProps {
  /** Null for a score that belongs to no lesson. */
  lesson: LessonEntry | null;
  onPlayAgain: () => void;
  /** Given when there are notes to repeat. */
  onLoopFaults?: () => void;
}

/** Window width, in points, from which the full label fits beside "Play again". */
const MIN_FULL_LABEL_WIDTH = 360;

/** The primary action is the next lesson once this one is completed, or else the notes to repeat. */
export function SummaryActions({
  lesson,
  onPlayAgain,
  onLoopFaults,
}: SummaryActionsProps): ReactElement {
  const { progressByLessonId } = useCourse();
  const hasRoom = useWindowDimensions().width >= MIN_FULL_LABEL_WIDTH;
  const loopLabel = hasRoom ? 'Practise these notes' : 'Practise notes';
  const nextButton =
    lesson && progressByLessonId[lesson.id]?.status === 'completed' ? (
      <NextLessonButton lesson={lesson} variant="primary" />
    ) : (
      onLoopFaults && <Button label={loopLabel} onPress={onLoopFaults} />
    );

  return (
    <ButtonRow>
      <Button
        label="Play again"
        variant={nextButton ? 'secondary' : 'primary'}
        onPress={onPlayAgain}
      />
      {nextButton}
    </ButtonRow>
  );
}
