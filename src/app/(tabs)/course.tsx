import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { UnitCard } from '@/components/course/UnitCard';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCourse } from '@/hooks/useCourse';
import { listUnits } from '@/services/catalog/lessonCatalog';
import { countCompletedLessons } from '@/utils/course/lessonStatus';
import { findNextLesson } from '@/utils/course/nextLesson';

/** Keeps the previous unit in view above the current one. */
const CURRENT_UNIT_TOP_MARGIN = 90;

export default function CourseScreen(): ReactElement {
  const course = useCourse();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const nextLesson = findNextLesson(course);
  const lessonCount = course.lessons.length;
  const completedCount = countCompletedLessons(course.lessons, course.progressByLessonId);

  function scrollToCurrentUnit(unitId: string, { nativeEvent }: LayoutChangeEvent): void {
    if (unitId === nextLesson?.unitId && !hasScrolledRef.current) {
      hasScrolledRef.current = true;
      const y = Math.max(0, nativeEvent.layout.y - CURRENT_UNIT_TOP_MARGIN);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
  }

  const header = (
    <View>
      <TabHeader title="Course" />
      <View style={styles.progressRow}>
        <View style={styles.progressBar}>
          <ProgressBar
            fraction={completedCount / lessonCount}
            accessibilityLabel="Course progress"
          />
        </View>
        <AppText variant="caption" color="textSecondary" isTabular>
          {completedCount} of {lessonCount} lessons
        </AppText>
      </View>
    </View>
  );

  return (
    <Screen header={header} hasTabBar isScrollable={false}>
      <ScrollView ref={scrollViewRef} showsVerticalScrollIndicator={false}>
        {listUnits().map((unit) => (
          <View
            key={unit.id}
            onLayout={(event) => scrollToCurrentUnit(unit.id, event)}
            style={styles.unit}
          >
            <UnitCard unit={unit} course={course} nextLessonId={nextLesson?.id} />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  progressBar: { flex: 1 },
  unit: { paddingBottom: theme.spacing.md },
}));
