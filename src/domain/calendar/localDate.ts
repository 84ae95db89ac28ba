import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/*
 * A `date` is YYYY-MM-DD and a `month` is YYYY-MM. Neither has a time zone, so a stored day never
 * shifts. `parseISO` reads both as local time, whereas `new Date` would read them as UTC.
 */

const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Returns the day of `time` in the device's time zone. */
export function getLocalDate(time: Date | number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function offsetMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

export type Week = { firstDate: string; lastDate: string };

/** Returns the Monday and the Sunday of the week that holds `date`. */
export function getWeekOfDate(date: string): Week {
  const monday = startOfWeek(parseISO(date), WEEK_OPTIONS);
  return { firstDate: getLocalDate(monday), lastDate: getLocalDate(addDays(monday, 6)) };
}

/** Returns the weeks of `month` as rows of seven dates, with null for days of other months. */
export function buildMonthGrid(month: string): (string | null)[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, WEEK_OPTIONS).map((monday) =>
    WEEKDAY_NAMES.map((_name, dayIndex) => {
      const date = getLocalDate(addDays(monday, dayIndex));
      return date.startsWith(month) ? date : null;
    }),
  );
}
