import type { ReactElement } from 'react';

import { useMoveOn } from '@/hooks/course/useMoveOn';
import { findFollowingLesson } from '@/services/catalog/lessonCatalog';
import type { LessonEntry } from '@/utils/course/types';

import { Button } from '../ui/Button';

interface NextLessonButtonProps {
  /** A completed lesson. */
  lesson: LessonEntry;
  variant: 'primary' | 'secondary';
}

export function NextLessonButton({ lesson, variant }: NextLessonButtonProps): ReactElement {
  const moveOn = useMoveOn(lesson);
  const label = findFollowingLesson(lesson) ? 'Next lesson' : 'Go to Home';
  return <Button label={label} variant={variant} onPress={moveOn} />;
}
