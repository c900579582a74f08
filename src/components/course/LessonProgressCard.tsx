import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useCourse } from '@/hooks/course/useCourse';
import { useMoveOn } from '@/hooks/course/useMoveOn';
import { findFollowingLesson } from '@/services/catalog/lessonCatalog';
import { canDeferLesson, PASS_SCORE_PERCENT } from '@/utils/course/lessonProgress';
import { formatScoreSummary } from '@/utils/course/lessonText';
import type { LessonEntry } from '@/utils/course/types';

import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { RowContent } from '../ui/ListRow';

interface LessonProgressCardProps {
  lesson: LessonEntry;
  /** The score of the attempt on screen, if it has one. */
  attemptScore?: number | null;
}

/** Shows how a lesson stands against the pass mark, with the way on once there is one. */
export function LessonProgressCard({
  lesson,
  attemptScore = null,
}: LessonProgressCardProps): ReactElement {
  const progress = useCourse().progressByLessonId[lesson.id];
  const moveOn = useMoveOn(lesson);
  const isCompleted = progress?.status === 'completed';
  const completedLabel = findFollowingLesson(lesson) ? 'Next lesson' : 'Go to Home';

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
      {(isCompleted || canDeferLesson(progress)) && (
        <Button
          label={isCompleted ? completedLabel : 'Move on for now'}
          variant="secondary"
          trailingIcon={ArrowRight}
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
