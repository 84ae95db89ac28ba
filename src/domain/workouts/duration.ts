import { formatMinutes } from '../labels';
import { DURATION_VALUES, type DurationMin } from '../tags';
import type { WorkoutItem } from './workout';

export const SECONDS_PER_REP = 3;
/** What a stepper adds to a hold; a multiple of SECONDS_PER_REP. */
export const HOLD_STEP_SECONDS = 15;
export const REST_SECONDS = 90;

type TimedItem = Pick<WorkoutItem, 'sets' | 'reps'>;

/** Returns the unrounded duration of `items` in minutes. */
export function estimateMinutes(items: readonly TimedItem[]): number {
  const totalSeconds = items.reduce(
    (seconds, { sets, reps }) => seconds + sets * (reps * SECONDS_PER_REP + REST_SECONDS),
    0,
  );
  return totalSeconds / 60;
}

/** Returns for example "about 42 min". */
export function formatDurationEstimate(items: readonly TimedItem[]): string {
  return `about ${formatMinutes(Math.round(estimateMinutes(items)))}`;
}

/** Returns the duration tag nearest to `minutes`; a tie rounds up. */
export function roundToDurationTag(minutes: number): DurationMin {
  return DURATION_VALUES.reduce((nearest, tag) =>
    Math.abs(tag - minutes) <= Math.abs(nearest - minutes) ? tag : nearest,
  );
}
