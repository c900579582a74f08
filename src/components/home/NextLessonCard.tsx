import { useRouter } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useCourse } from '@/hooks/course/useCourse';
import { getUnit, listUnitLessons } from '@/services/catalog/lessonCatalog';
import { getLessonStatus } from '@/utils/course/lessonStatus';
import { findNextLesson, hasStartedCourse } from '@/utils/course/nextLesson';

import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';

export function NextLessonCard(): ReactElement {
  const router = useRouter();
  const course = useCourse();
  const lesson = findNextLesson(course);

  if (!lesson) {
    return (
      <HeroCard
        overline="Course completed"
        title="From open strings to tenor clef"
        detail={`You have finished all ${course.lessons.length} lessons.`}
      >
        <Button
          label="Choose a piece"
          variant="onHero"
          trailingIcon={ArrowRight}
          onPress={() => router.navigate('/songbook')}
        />
      </HeroCard>
    );
  }

  const openLesson = (): void => router.navigate(`/lesson/${lesson.id}`);

  if (!hasStartedCourse(course)) {
    return (
      <HeroCard
        overline="Your first lesson"
        title="Start with open strings"
        detail={`${lesson.title} · ${lesson.durationMin} min`}
      >
        <Button
          label="Start lesson"
          variant="onHero"
          trailingIcon={ArrowRight}
          onPress={openLesson}
        />
      </HeroCard>
    );
  }

  const unitLessonCount = listUnitLessons(lesson.unitId).length;
  return (
    <HeroCard
      overline={`Next lesson · ${getUnit(lesson.unitId).title}`}
      title={lesson.title}
      detail={`Lesson ${lesson.numberInUnit} of ${unitLessonCount} · ${lesson.durationMin} min`}
    >
      {getLessonStatus(lesson, course) === 'proLocked' ? (
        <Button label="Unlock with Pro" variant="onHero" icon={Lock} onPress={openLesson} />
      ) : (
        <Button label="Continue" variant="onHero" trailingIcon={ArrowRight} onPress={openLesson} />
      )}
    </HeroCard>
  );
}
