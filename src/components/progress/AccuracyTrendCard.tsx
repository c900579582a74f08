import type { ReactElement } from 'react';
import { Circle, Polyline } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { convertScoreToPercent } from '@/utils/course/lessonProgress';
import { averageTrendEnds, type DailyTotal } from '@/utils/progress/dailyTotals';

import { ChartCard } from './ChartCard';

interface AccuracyTrendCardProps {
  title: string;
  days: readonly DailyTotal[];
  field: 'pitchAccuracy' | 'timingAccuracy';
}

/** The axis starts at a multiple of this, so that its middle line is a round number too. */
const AXIS_STEP_PERCENT = 20;
/** A narrower axis would make day-to-day scatter look like a trend. */
const MAX_AXIS_START_PERCENT = 60;

/** One point per practice day. Renders nothing until a day has enough assessed notes. */
export function AccuracyTrendCard({
  title,
  days,
  field,
}: AccuracyTrendCardProps): ReactElement | null {
  const { theme } = useUnistyles();
  const points = days.flatMap(({ [field]: accuracy }, dayIndex) =>
    accuracy === null ? [] : { dayIndex, percent: convertScoreToPercent(accuracy) },
  );
  if (points.length === 0) {
    return null;
  }

  const lastPoint = points[points.length - 1];
  const percents = points.map((point) => point.percent);
  const endLabels = averageTrendEnds(percents).map((percent) => `${Math.round(percent)}%`);
  const minPercent = Math.min(MAX_AXIS_START_PERCENT, ...percents);

  return (
    <ChartCard
      title={title}
      summary={endLabels.join(' → ')}
      accessibilityLabel={`${title} by day: ${endLabels.join(' at first, and most recently ')}`}
      days={days}
      minValue={minPercent - (minPercent % AXIS_STEP_PERCENT)}
      maxValue={100}
      unit="%"
      renderData={({ getX, getY }) => (
        <>
          <Polyline
            points={points
              .map(({ dayIndex, percent }) => `${getX(dayIndex)},${getY(percent)}`)
              .join(' ')}
            fill="none"
            stroke={theme.colors.accent}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={getX(lastPoint.dayIndex)}
            cy={getY(lastPoint.percent)}
            r={5}
            fill={theme.colors.accent}
          />
        </>
      )}
    />
  );
}
