import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { computeSum } from '@/utils/math/statistics';
import type { DailyTotal } from '@/utils/progress/dailyTotals';
import { formatPracticeTime } from '@/utils/progress/progressText';
import { formatCount } from '@/utils/text/formatCount';

import { ChartCard } from './ChartCard';

const AXIS_STEP_MINUTES = 10;
const BAR_WIDTH_FRACTION = 0.64;
/** Keeps a day with a few seconds of practice visible. */
const MIN_BAR_HEIGHT = 3;

export function PracticeTimeCard({ days }: { days: readonly DailyTotal[] }): ReactElement {
  const { theme } = useUnistyles();
  const dailyMinutes = days.map((day) => day.durationSec / 60);
  const totalTime = formatPracticeTime(60 * computeSum(dailyMinutes));
  const summary = `${totalTime} over ${formatCount(dailyMinutes.filter(Boolean).length, 'day')}`;

  return (
    <ChartCard
      title="Minutes per day"
      summary={summary}
      accessibilityLabel={`Minutes per day: ${summary}`}
      days={days}
      minValue={0}
      maxValue={AXIS_STEP_MINUTES * Math.ceil(Math.max(1, ...dailyMinutes) / AXIS_STEP_MINUTES)}
      renderData={({ dayWidth, getX, getY }) =>
        dailyMinutes.map((minutes, dayIndex) => {
          const width = dayWidth * BAR_WIDTH_FRACTION;
          const height = minutes > 0 ? Math.max(MIN_BAR_HEIGHT, getY(0) - getY(minutes)) : 0;
          return (
            <Rect
              key={days[dayIndex].date}
              x={getX(dayIndex) - width / 2}
              y={getY(0) - height}
              width={width}
              height={height}
              rx={2}
              fill={theme.colors.accent}
            />
          );
        })
      }
    />
  );
}
