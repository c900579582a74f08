import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { DailyTotal } from '@/utils/progress/dailyTotals';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export interface ChartScale {
  dayWidth: number;
  getX(dayIndex: number): number;
  getY(value: number): number;
}

interface ChartCardProps {
  title: string;
  summary: string;
  /** Says in words what the chart shows. */
  accessibilityLabel: string;
  days: readonly DailyTotal[];
  minValue: number;
  maxValue: number;
  unit?: string;
  /** Returns the SVG elements of the data. */
  renderData: (scale: ChartScale) => ReactNode;
}

const CHART_HEIGHT = 112;
const CHART_PADDING = 8;
const AXIS_WIDTH = 36;
const AXIS_FONT_SIZE = 11;

/** A card with a chart of one value per day: its heading, grid lines and axes. */
export function ChartCard(props: ChartCardProps): ReactElement {
  const { title, summary, accessibilityLabel, days, minValue, maxValue, unit = '' } = props;
  const { theme } = useUnistyles();
  const [width, setWidth] = useState(AXIS_WIDTH);
  const dayWidth = Math.max(0, width - AXIS_WIDTH - CHART_PADDING / 2) / days.length;
  const scale: ChartScale = {
    dayWidth,
    getX: (dayIndex) => AXIS_WIDTH + (dayIndex + 0.5) * dayWidth,
    getY: (value) =>
      CHART_PADDING +
      ((maxValue - value) / (maxValue - minValue)) * (CHART_HEIGHT - 2 * CHART_PADDING),
  };
  const gridValues = [minValue, (minValue + maxValue) / 2, maxValue];

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {summary}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        accessibilityLabel={accessibilityLabel}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          {gridValues.map(scale.getY).map((y) => (
            <Line key={y} x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={theme.colors.border} />
          ))}
          {gridValues.map((value) => (
            <SvgText
              key={value}
              y={scale.getY(value) + AXIS_FONT_SIZE / 3}
              fontFamily={theme.fonts.regular}
              fontSize={AXIS_FONT_SIZE}
              fill={theme.colors.textSecondary}
            >
              {`${value}${unit}`}
            </SvgText>
          ))}
          {props.renderData(scale)}
        </Svg>
        <View style={styles.dates}>
          <AppText variant="caption" color="textSecondary">
            {format(parseISO(days[0].date), 'd MMM')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Today
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
    paddingBottom: theme.spacing.sm,
  },
  dates: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
}));
