import { useAppStore } from '@/context/ServicesProvider';
import { listLessons } from '@/services/catalog/lessonCatalog';
import type { CourseState } from '@/utils/course/lessonStatus';

import { useIsPro } from '../entitlement/useIsPro';

export function useCourse(): CourseState {
  return {
    lessons: listLessons(),
    progressByLessonId: useAppStore('lessonProgress', (state) => state.progressByLessonId),
    level: useAppStore('prefs', (state) => state.prefs.level),
    isPro: useIsPro(),
  };
}
