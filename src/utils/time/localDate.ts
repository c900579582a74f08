import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Consecutive local calendar days, inclusive, as YYYY-MM-DD. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

/** Returns the calendar day in the device's time zone, as YYYY-MM-DD. */
export function formatLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the calendar month in the device's time zone, as YYYY-MM. */
export function formatLocalMonth(date: Date): string {
  return lightFormat(date, 'yyyy-MM');
}

export function shiftLocalDate(localDate: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(localDate), dayCount));
}

export function includesDate(ranges: readonly DateRange[], localDate: string): boolean {
  return ranges.some(({ firstDate, lastDate }) => firstDate <= localDate && localDate <= lastDate);
}
