import type { ReactElement } from 'react';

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

/** The primary action is the next lesson once this one is completed, or else the notes to repeat. */
export function SummaryActions({
  lesson,
  onPlayAgain,
  onLoopFaults,
}: SummaryActionsProps): ReactElement {
  const { progressByLessonId } = useCourse();
  const nextButton =
    lesson && progressByLessonId[lesson.id]?.status === 'completed' ? (
      <NextLessonButton lesson={lesson} variant="primary" />
    ) : (
      onLoopFaults && <Button label="Practise these notes" onPress={onLoopFaults} />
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
