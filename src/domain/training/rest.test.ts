import { expect, it } from 'vitest';

import { formatCountdown, getRestSecondsLeft } from './rest';

const REST_START = Date.parse('2026-06-12T10:00:00Z');

it.each([
  { elapsedMs: 0, expected: 90 },
  { elapsedMs: 60_000, expected: 30 },
  { elapsedMs: 89_999, expected: 1 },
  { elapsedMs: 90_000, expected: 0 },
  { elapsedMs: 3_600_000, expected: 0 },
])('leaves $expected s of rest after $elapsedMs ms', ({ elapsedMs, expected }) => {
  expect(getRestSecondsLeft(REST_START, REST_START + elapsedMs)).toBe(expected);
});

it('ends the rest when the clock is set back', () => {
  expect(getRestSecondsLeft(REST_START, REST_START - 3_600_000)).toBe(0);
});

it('formats the countdown as minutes and seconds', () => {
  expect([90, 60, 5].map(formatCountdown)).toEqual(['1:30', '1:00', '0:05']);
});
