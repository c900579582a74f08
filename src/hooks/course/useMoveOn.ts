import { useRouter } from 'expo-router';

import { findFollowingLesson } from '@/services/catalog/lessonCatalog';
import { deferLesson } from '@/utils/course/lessonProgress';
import type { LessonEntry } from '@/utils/course/types';

import { useUpdateLessonProgress } from './useUpdateLessonProgress';

/** Returns a handler that leaves `lesson` for the following one, deferring it if unfinished. */
export function useMoveOn(lesson: LessonEntry): () => void {
  const router = useRouter();
  const updateLessonProgress = useUpdateLessonProgress();
  return () => {
    void updateLessonProgress(lesson.id, deferLesson);
    const followingLesson = findFollowingLesson(lesson);
    if (followingLesson) {
      router.replace(`/lesson/${followingLesson.id}`);
    } else {
      router.dismissTo('/');
    }
  };
}
