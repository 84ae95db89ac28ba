import { toNameKey, truncateCodePoints } from '../text';
import { WORKOUT_LIMITS } from './workout';

/** Returns `name`, or `name` with the lowest numeric suffix that `takenNames` does not hold. */
export function findFreeName(name: string, takenNames: readonly string[]): string {
  const takenKeys = new Set(takenNames.map(toNameKey));
  for (let ordinal = 1; ; ordinal += 1) {
    const suffix = ordinal === 1 ? '' : ` ${ordinal}`;
    const stem = truncateCodePoints(name, WORKOUT_LIMITS.maxNameLength - suffix.length).trimEnd();
    if (!takenKeys.has(toNameKey(stem + suffix))) {
      return stem + suffix;
    }
  }
}
