import { REST_SECONDS } from '../workouts/duration';

/** Returns the whole seconds of rest left at `now`. A clock that was set back ends the rest. */
export function getRestSecondsLeft(restStartedAt: number | null, now: number): number {
  if (restStartedAt === null || now < restStartedAt) {
    return 0;
  }
  return Math.max(0, REST_SECONDS - Math.floor((now - restStartedAt) / 1000));
}

/** Returns "1:30". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
