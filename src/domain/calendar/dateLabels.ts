import { formatMinutes } from '../labels';
import { countDaysBetween, type Week } from './localDate';

function createDateFormatter(parts: Intl.DateTimeFormatOptions): (date: string) => string {
  // Costly to construct, so it is constructed once, on first use.
  let dateFormat: Intl.DateTimeFormat | undefined;
  return (date) => {
    // Parsed and formatted in UTC, so that the device's time zone cannot move the day.
    dateFormat ??= new Intl.DateTimeFormat('en-GB', { ...parts, timeZone: 'UTC' });
    return dateFormat.format(new Date(`${date}T00:00:00Z`));
  };
}

const formatMonthAndYear = createDateFormatter({ month: 'long', year: 'numeric' });
const formatLongDay = createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
const formatShortDay = createDateFormatter({ day: 'numeric', month: 'short' });

/** Returns "June 2026". */
export function formatMonthHeading(month: string): string {
  return formatMonthAndYear(`${month}-01`);
}

/** Returns "Friday 12 June", or "Today". */
export function formatDayHeading(date: string, today: string): string {
  if (date === today) {
    return 'Today';
  }
  return formatLongDay(date);
}

/** Returns "29 Jun – 5 Jul". */
export function formatWeekRange({ firstDate, lastDate }: Week): string {
  return `${formatShortDay(firstDate)} – ${formatShortDay(lastDate)}`;
}

/** Returns "today", "yesterday", "3d ago" or "2w ago". */
export function formatDaysAgo(date: string, today: string): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) {
    return 'today';
  }
  if (dayCount === 1) {
    return 'yesterday';
  }
  return dayCount < 14 ? `${dayCount}d ago` : `${Math.floor(dayCount / 7)}w ago`;
}

/** Returns "42 min" or "1 h 5 min", and never less than a minute. */
export function formatElapsedTime(elapsedMs: number): string {
  const minutes = Math.max(1, Math.round(elapsedMs / 60_000));
  const hours = Math.floor(minutes / 60);
  return hours === 0 ? formatMinutes(minutes) : `${hours} h ${formatMinutes(minutes % 60)}`;
}
