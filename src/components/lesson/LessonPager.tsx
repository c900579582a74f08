import { type ReactElement, useEffect, useState } from 'react';

import { useWakeLock } from '@/hooks/audio/useWakeLock';
import { useCourse } from '@/hooks/course/useCourse';
import { useUpdateLessonProgress } from '@/hooks/course/useUpdateLessonProgress';
import { getInitialPageIndex, startLesson } from '@/utils/course/lessonProgress';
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
  const stepCount = lesson.steps.length;
  const [pageIndex, setPageIndex] = useState(getInitialPageIndex(progress, stepCount));
  useWakeLock(true);

  useEffect(() => {
    void updateLessonProgress(lesson.id, (current, now) =>
      startLesson({ ...current, pageIndex }, now),
    );
  }, [lesson.id, pageIndex, updateLessonProgress]);

  const pagination: Pagination = { lessonTitle: lesson.title, pageIndex, stepCount, setPageIndex };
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
