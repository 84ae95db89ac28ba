import { DURATION_VALUES, type DurationMin } from '../tags';
import type { WorkoutItem } from './workout';

export const SECONDS_PER_REP = 3;
/** What a stepper adds to a hold; a multiple of SECONDS_PER_REP. */
export const HOLD_STEP_SECONDS = 15;
export const REST_SECONDS = 90;

/** Returns the unrounded duration of `items` in minutes. */
export function estimateMinutes(items: readonly Pick<WorkoutItem, 'sets' | 'reps'>[]): number {
  const totalSeconds = items.reduce(
    (seconds, { sets, reps }) => seconds + sets * (reps * SECONDS_PER_REP + REST_SECONDS),
    0,
  );
  return totalSeconds / 60;
}

/** Returns the duration tag nearest to `minutes`; a tie rounds up. */
export function roundToDurationTag(minutes: number): DurationMin {
  return DURATION_VALUES.reduce((nearest, tag) =>
    Math.abs(tag - minutes) <= Math.abs(nearest - minutes) ? tag : nearest,
  );
}
