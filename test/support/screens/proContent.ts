import { listLessons } from '@/services/catalog/lessonCatalog';
import { listSongbookEntries } from '@/services/catalog/scoreCatalog';

const proLesson = listLessons().find((lesson) => lesson.tier === 'pro')!;
const proSong = listSongbookEntries().find((entry) => entry.tier === 'pro')!;

export const PRO_LESSON_PATH = `/lesson/${proLesson.id}`;
export const PRO_EXERCISE_PATH = `/practice/${proLesson.exerciseScoreId}`;
export const PRO_SONG_PATH = `/practice/${proSong.id}`;
