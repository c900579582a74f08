import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { UnitCard } from '@/components/course/UnitCard';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCourse } from '@/hooks/course/useCourse';
import { getUnit, listUnits } from '@/services/catalog/lessonCatalog';
import { countCompletedLessons } from '@/utils/course/lessonStatus';
import { findNextLesson } from '@/utils/course/nextLesson';
import type { Unit } from '@/utils/course/types';

export default function CourseScreen(): ReactElement {
  const course = useCourse();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const nextLesson = findNextLesson(course);
  const lessonCount = course.lessons.length;
  const completedCount = countCompletedLessons(course.lessons, course.progressByLessonId);

  /** The list opens at the unit before the current one, which shows that there is more above. */
  function handleUnitLayout(unit: Unit, { nativeEvent }: LayoutChangeEvent): void {
    const isInitialUnit =
      nextLesson !== null && unit.order === getUnit(nextLesson.unitId).order - 1;
    if (isInitialUnit && !hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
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
            onLayout={(event) => handleUnitLayout(unit, event)}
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
