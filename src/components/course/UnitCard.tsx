import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { listUnitLessons } from '@/services/catalog/lessonCatalog';
import {
  countCompletedLessons,
  type CourseState,
  getLessonStatus,
} from '@/utils/course/lessonStatus';
import { formatStatusLine } from '@/utils/course/lessonText';
import type { Unit } from '@/utils/course/types';
import { canOpenTier } from '@/utils/entitlement/accessPolicy';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProBadge } from '../ui/ProBadge';
import { Touchable } from '../ui/Touchable';
import { LessonRow } from './LessonRow';

interface UnitCardProps {
  unit: Unit;
  course: CourseState;
  nextLessonId: string | undefined;
}

/** A collapsible unit. Until the player toggles it, it is expanded if it has the next lesson. */
export function UnitCard({ unit, course, nextLessonId }: UnitCardProps): ReactElement {
  const router = useRouter();
  const [expandedOverride, setExpandedOverride] = useState<boolean | null>(null);
  const lessons = listUnitLessons(unit.id);
  const isExpanded = expandedOverride ?? lessons.some(({ id }) => id === nextLessonId);
  const completedCount = countCompletedLessons(lessons, course.progressByLessonId);
  const isProLocked = !canOpenTier(unit.tier, course.isPro);
  const statusLabel = isProLocked ? 'Pro' : `${completedCount} of ${lessons.length} completed`;

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`Unit ${unit.order}, ${unit.title}, ${statusLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setExpandedOverride(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.title}>
          <AppText variant="overline" color="textSecondary">
            Unit {unit.order}
          </AppText>
          <AppText variant="subheading">{unit.title}</AppText>
        </View>
        {isProLocked ? (
          <ProBadge />
        ) : (
          <UnitCompletion completedCount={completedCount} lessonCount={lessons.length} />
        )}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.lessons}>
          <AppText variant="caption" color="textSecondary" style={styles.description}>
            {unit.description}
          </AppText>
          {lessons.map((lesson) => {
            const status = getLessonStatus(lesson, course);
            const progress = course.progressByLessonId[lesson.id];
            return (
              <LessonRow
                key={lesson.id}
                title={lesson.title}
                statusLine={formatStatusLine(lesson, unit, status, progress)}
                status={status}
                isNext={lesson.id === nextLessonId}
                onPress={() => router.navigate(`/lesson/${lesson.id}`)}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
}

interface UnitCompletionProps {
  completedCount: number;
  lessonCount: number;
}

function UnitCompletion({ completedCount, lessonCount }: UnitCompletionProps): ReactElement {
  return completedCount === lessonCount ? (
    <Icon icon={CircleCheck} color="inTune" />
  ) : (
    <AppText variant="caption" color="textSecondary" isTabular>
      {completedCount} of {lessonCount}
    </AppText>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    padding: theme.spacing.lg,
  },
  title: { flex: 1, gap: theme.spacing.xs / 2 },
  lessons: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.md },
  description: { marginTop: -theme.spacing.md, marginBottom: theme.spacing.sm },
}));
