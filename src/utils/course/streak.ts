import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { type DateRange, formatLocalDate, includesDate, shiftLocalDate } from '../time/localDate';

export interface WeekDay {
  /** YYYY-MM-DD. */
  date: string;
  isToday: boolean;
  hasPractice: boolean;
}

/**
 * Counts the days of the current run. A run that ended yesterday is still current, because today
 * is not over. So is one that reaches tomorrow, as after a move to a time zone that is behind.
 */
export function countStreakDays(ranges: readonly DateRange[], today: string): number {
  const yesterday = shiftLocalDate(today, -1);
  const tomorrow = shiftLocalDate(today, 1);
  const dayCounts = ranges
    .filter(({ firstDate, lastDate }) => firstDate <= tomorrow && lastDate >= yesterday)
    .map(countRangeDays);
  return Math.max(0, ...dayCounts);
}

/** Lists the week that contains `today`, from Monday to Sunday. */
export function listWeekDays(ranges: readonly DateRange[], today: string): WeekDay[] {
  const monday = formatLocalDate(startOfISOWeek(parseISO(today)));
  return Array.from({ length: daysInWeek }, (_, dayIndex) => {
    const date = shiftLocalDate(monday, dayIndex);
    return { date, isToday: date === today, hasPractice: includesDate(ranges, date) };
  });
}

function countRangeDays({ firstDate, lastDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1;
}
