import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAppStore } from '@/context/ServicesProvider';
import { countStreakDays, listWeekDays, type WeekDay } from '@/utils/course/streak';

import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import type { ColorName } from '../ui/theme';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** `today` is a local date, as YYYY-MM-DD. */
export function StreakCard({ today }: { today: string }): ReactElement {
  const router = useRouter();
  const ranges = useAppStore('sessions', (state) => state.activity.practiceDateRanges);
  const streakDayCount = countStreakDays(ranges, today);
  const weekDays = listWeekDays(ranges, today);
  const title = streakDayCount === 0 ? 'Start a streak' : `${streakDayCount}-day streak`;
  const hasPracticeToday = weekDays.some((day) => day.isToday && day.hasPractice);
  const todayLabel = hasPracticeToday ? 'Practised today' : 'Not practised yet today';

  return (
    <TouchableCard
      accessibilityLabel={`${title}. ${todayLabel}. Your progress`}
      onPress={() => router.navigate('/progress')}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.labelGroup}>
          <Icon icon={Flame} size={20} color={streakDayCount === 0 ? 'textSecondary' : 'accent'} />
          <AppText variant="bodyStrong">{title}</AppText>
        </View>
        <View style={styles.labelGroup}>
          <AppText variant="caption" color="textSecondary">
            Your progress
          </AppText>
          <Icon icon={ChevronRight} size={16} color="textSecondary" />
        </View>
      </View>
      <View style={styles.week}>
        {weekDays.map((day, dayIndex) => {
          const { fill, border, content } = getDayColors(day);
          return (
            <View key={day.date} style={styles.day(fill, border)}>
              <AppText variant="captionStrong" color={content} maxFontSizeMultiplier={1.3}>
                {WEEKDAY_INITIALS[dayIndex]}
              </AppText>
            </View>
          );
        })}
      </View>
    </TouchableCard>
  );
}

function getDayColors(day: WeekDay): Record<'fill' | 'border' | 'content', ColorName> {
  if (day.hasPractice) {
    return { fill: 'accent', border: 'accent', content: 'onAccent' };
  }
  return day.isToday
    ? { fill: 'surface', border: 'accent', content: 'accent' }
    : { fill: 'surfaceMuted', border: 'surfaceMuted', content: 'textSecondary' };
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
  },
  labelGroup: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  week: { flexDirection: 'row', justifyContent: 'space-between', gap: theme.spacing.xs },
  day: (fill: ColorName, border: ColorName) => ({
    flex: 1,
    maxWidth: 34,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: theme.colors[border],
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[fill],
  }),
}));
