import { addDays, differenceInCalendarDays, formatISO, parseISO, startOfISOWeek } from 'date-fns';

const DAYS_PER_WEEK = 7;

/** A run of consecutive local calendar days with a practice session, inclusive, as YYYY-MM-DD. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export interface WeekDay {
  /** YYYY-MM-DD. */
  date: string;
  isToday: boolean;
  hasPractice: boolean;
}

/**
 * Counts the days of the current run. A run that ended yesterday is still current, because today
 * is not over. So is one that reaches tomorrow, which happens after travelling west.
 */
export function countStreakDays(ranges: readonly DateRange[], today: string): number {
  const yesterday = shiftDate(today, -1);
  const tomorrow = shiftDate(today, 1);
  const dayCounts = ranges
    .filter(({ firstDate, lastDate }) => firstDate <= tomorrow && lastDate >= yesterday)
    .map(countRangeDays);
  return Math.max(0, ...dayCounts);
}

/** Lists the week that contains `today`, from Monday to Sunday. */
export function listWeekDays(ranges: readonly DateRange[], today: string): WeekDay[] {
  const monday = formatDate(startOfISOWeek(parseISO(today)));
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = shiftDate(monday, dayIndex);
    const hasPractice = ranges.some((range) => range.firstDate <= date && date <= range.lastDate);
    return { date, isToday: date === today, hasPractice };
  });
}

function countRangeDays({ firstDate, lastDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1;
}

function shiftDate(date: string, dayCount: number): string {
  return formatDate(addDays(parseISO(date), dayCount));
}

function formatDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
