import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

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
