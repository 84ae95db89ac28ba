import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { formatDayHeading, formatDaysAgo, formatMonthHeading } from './dateLabels';
import { buildMonthGrid, getLocalDate, getWeekOfDate, offsetMonth } from './localDate';

afterEach(() => vi.unstubAllEnvs());

// Santiago's daylight saving time starts at midnight, so 2025-09-07 has no 00:00 there.
describe.each([
  { timeZone: 'Asia/Kolkata', decemberOffset: '+05:30' },
  { timeZone: 'America/Los_Angeles', decemberOffset: '-08:00' },
  { timeZone: 'Europe/Berlin', decemberOffset: '+01:00' },
  { timeZone: 'America/Santiago', decemberOffset: '-03:00' },
  { timeZone: 'Pacific/Kiritimati', decemberOffset: '+14:00' },
])('in $timeZone', ({ timeZone, decemberOffset }) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));

  it.each(['00:55', '23:50'])('%s on 18 December is on the 18th', (time) => {
    expect(getLocalDate(Date.parse(`2025-12-18T${time}:00${decemberOffset}`))).toBe('2025-12-18');
  });

  it('2026-06-12 is shown as the 12th', () => {
    expect(formatDayHeading('2026-06-12', '2026-07-01')).toMatch(/^Friday,? 12 June$/);
  });

  it('2026-06 is shown as June', () => {
    expect(formatMonthHeading('2026-06')).toBe('June 2026');
  });

  it.each([
    { month: '2025-03', dayCount: 31 },
    { month: '2025-09', dayCount: 30 },
    { month: '2025-10', dayCount: 31 },
    { month: '2024-02', dayCount: 29 },
  ])('$month has $dayCount distinct days in order', ({ month, dayCount }) => {
    const days = buildMonthGrid(month)
      .flat()
      .flatMap((date) => (date === null ? [] : Number(date.slice(-2))));
    expect(days).toEqual(Array.from({ length: dayCount }, (_value, index) => index + 1));
  });

  it('each row of the grid is the week of its days', () => {
    for (const row of buildMonthGrid('2025-09').slice(0, 4)) {
      const weeks = row.map((date) => date && getWeekOfDate(date));
      expect(weeks).toEqual(Array(7).fill({ firstDate: row[0], lastDate: row[6] }));
    }
  });

  it('a week runs from Monday to Sunday', () => {
    expect(getWeekOfDate('2026-01-04')).toEqual({
      firstDate: '2025-12-29',
      lastDate: '2026-01-04',
    });
  });

  it('the month before January is December', () => {
    expect(offsetMonth('2026-01', -1)).toBe('2025-12');
  });

  it('days ago are counted by the calendar', () => {
    const dates = ['2025-10-28', '2025-10-27', '2025-10-26', '2025-10-14', '2025-10-13'];
    expect(dates.map((date) => formatDaysAgo(date, '2025-10-27'))).toEqual([
      'today',
      'today',
      'yesterday',
      '13d ago',
      '2w ago',
    ]);
  });
});
