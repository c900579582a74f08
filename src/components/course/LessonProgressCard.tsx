import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useCourse } from '@/hooks/course/useCourse';
import { useMoveOn } from '@/hooks/course/useMoveOn';
import { canDeferLesson, PASS_SCORE_PERCENT } from '@/utils/course/lessonProgress';
import { formatScoreSummary } from '@/utils/course/lessonText';
import type { LessonEntry } from '@/utils/course/types';

import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { RowContent } from '../ui/ListRow';
import { NextLessonButton } from './NextLessonButton';

interface LessonProgressCardProps {
  lesson: LessonEntry;
  /** The score of the attempt on screen, if it has one. */
  attemptScore?: number | null;
  /** False where the screen's footer leads on from a completed lesson. */
  hasNextButton?: boolean;
}

/** Shows how a lesson stands against the pass mark, with the way on once there is one. */
export function LessonProgressCard({
  lesson,
  attemptScore = null,
  hasNextButton = true,
}: LessonProgressCardProps): ReactElement {
  const progress = useCourse().progressByLessonId[lesson.id];
  const moveOn = useMoveOn(lesson);
  const isCompleted = progress?.status === 'completed';

  return (
    <ListCard>
      <RowContent
        title={isCompleted ? 'Lesson completed' : `${PASS_SCORE_PERCENT}% completes this lesson`}
        subtitle={formatScoreSummary(lesson, progress, attemptScore)}
        leading={
          isCompleted ? (
            <IconBadge icon={Check} size={40} color="onVerdict" fill="inTune" />
          ) : (
            <IconBadge icon={Target} size={40} />
          )
        }
      />
      {isCompleted && hasNextButton && (
        <View style={styles.button}>
          <NextLessonButton lesson={lesson} variant="secondary" />
        </View>
      )}
      {canDeferLesson(progress) && (
        <Button
          label="Move on for now"
          variant="secondary"
          onPress={moveOn}
          style={styles.button}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { marginBottom: theme.spacing.md },
}));
