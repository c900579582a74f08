import { listLessons, loadLesson } from '@/services/catalog/lessonCatalog';
import { listSongbookEntries, loadBundledScore } from '@/services/catalog/scoreCatalog';
import type { Lesson } from '@/utils/course/types';
import type { Score } from '@/utils/music/types';

export function analyzeBundle(): { lessons: Lesson[]; scores: Score[] } {
  const lessons = listLessons().map(loadLesson);
  const scoreIds = [
    ...lessons.map((lesson) => lesson.exerciseScoreId),
    ...listSongbookEntries().map((entry) => entry.id),
  ];
  return { lessons, scores: scoreIds.flatMap((scoreId) => loadBundledScore(scoreId) ?? []) };
}
