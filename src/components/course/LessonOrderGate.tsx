import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useCourse } from '@/hooks/course/useCourse';
import { findPrerequisiteLesson } from '@/utils/course/lessonStatus';
import type { LessonEntry } from '@/utils/course/types';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StateMessage } from '../ui/StateMessage';

interface LessonOrderGateProps {
  /** Null, for a score that belongs to no lesson, always passes. */
  lesson: LessonEntry | null;
  children: ReactNode;
}

/** Enforces the order lock at the route, so that a deep link cannot pass it. */
export function LessonOrderGate({ lesson, children }: LessonOrderGateProps): ReactNode {
  const router = useRouter();
  const course = useCourse();
  const prerequisite = lesson && findPrerequisiteLesson(lesson, course);
  if (!lesson || !prerequisite) {
    return children;
  }
  return (
    <Screen header={<ScreenHeader exitKind="close" title={lesson.title} />}>
      <StateMessage
        icon={Lock}
        title="An earlier lesson comes first"
        message={`Each lesson builds on the last, and your next one is “${prerequisite.title}”. If you have played before, a higher level lets you skip ahead.`}
      >
        <Button
          label="Go to that lesson"
          onPress={() => router.replace(`/lesson/${prerequisite.id}`)}
        />
        <Button
          label="Change my level"
          variant="text"
          onPress={() => router.navigate('/settings')}
        />
      </StateMessage>
    </Screen>
  );
}
