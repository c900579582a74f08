import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProGate } from '@/components/access/ProGate';
import { LessonOrderGate } from '@/components/course/LessonOrderGate';
import { LessonPager } from '@/components/lesson/LessonPager';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findLesson, loadLesson } from '@/services/catalog/lessonCatalog';

export default function LessonScreen(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const lesson = findLesson(lessonId);
  if (!lesson) {
    return (
      <NotFoundScreen
        title="Lesson not found"
        message="This link doesn’t match any lesson in the course."
      />
    );
  }
  return (
    <ProGate tier={lesson.tier}>
      <LessonOrderGate lesson={lesson}>
        <LessonPager key={lesson.id} lesson={loadLesson(lesson)} />
      </LessonOrderGate>
    </ProGate>
  );
}
