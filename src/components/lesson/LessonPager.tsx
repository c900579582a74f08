import { type ReactElement, useEffect, useState } from 'react';

import { useWakeLock } from '@/hooks/audio/useWakeLock';
import { useCourse } from '@/hooks/course/useCourse';
import { useUpdateLessonProgress } from '@/hooks/course/useUpdateLessonProgress';
import { hasUnfinishedExercise, startLesson } from '@/utils/course/lessonProgress';
import type { Lesson, LessonStep } from '@/utils/course/types';

import { ExamplePage } from './ExamplePage';
import { ExercisePage } from './ExercisePage';
import type { Pagination } from './LessonPage';
import { QuestionPage } from './QuestionPage';
import { StepPage } from './StepPage';

/** Shows one page at a time: the steps, then the exercise. Leaving a page stops its audio. */
export function LessonPager({ lesson }: { lesson: Lesson }): ReactElement {
  const updateLessonProgress = useUpdateLessonProgress();
  const progress = useCourse().progressByLessonId[lesson.id];
  const initialPageIndex = hasUnfinishedExercise(progress) ? lesson.steps.length : 0;
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  useWakeLock(true);

  useEffect(() => {
    void updateLessonProgress(lesson.id, startLesson);
  }, [lesson.id, updateLessonProgress]);

  const pagination: Pagination = { pageIndex, pageCount: lesson.steps.length + 1, setPageIndex };
  const step: LessonStep | undefined = lesson.steps[pageIndex];

  if (!step) {
    return <ExercisePage lesson={lesson} pagination={pagination} />;
  }
  if (step.question) {
    return (
      <QuestionPage key={pageIndex} step={step} question={step.question} pagination={pagination} />
    );
  }
  if (step.example) {
    return (
      <ExamplePage key={pageIndex} step={step} example={step.example} pagination={pagination} />
    );
  }
  return <StepPage key={pageIndex} step={step} pagination={pagination} />;
}
