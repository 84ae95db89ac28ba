import { countFilterValues, matchesWorkoutFilters, type TagFilters } from '../filters';
import type { Workout } from '../workouts/workout';
import type { ReceivedShare, SavedWorkout } from './records';

export type LibraryEntry =
  | { kind: 'shared'; workoutId: string; workout: Workout; fromUsername: string }
  | { kind: 'own' | 'saved'; workoutId: string; workout: Workout }
  | { kind: 'unavailable'; workoutId: string; workout: null; name: string };

export type LibrarySection = { kind: 'shared' | 'own' | 'saved'; entries: LibraryEntry[] };

type LibraryRecords = {
  shares: readonly ReceivedShare[];
  ownWorkouts: readonly Workout[];
  saves: readonly SavedWorkout[];
};

function toSavedEntry({ workoutId, workout, name }: SavedWorkout): LibraryEntry {
  return workout
    ? { kind: 'saved', workoutId, workout }
    : { kind: 'unavailable', workoutId, workout, name };
}

/** Returns the non-empty sections. An unavailable workout has no tags, so any filter hides it. */
export function listLibrarySections(
  records: LibraryRecords,
  filters: TagFilters,
): LibrarySection[] {
  const sections: LibrarySection[] = [
    { kind: 'shared', entries: records.shares.map((share) => ({ kind: 'shared', ...share })) },
    {
      kind: 'own',
      entries: records.ownWorkouts.map((workout) => ({
        kind: 'own',
        workoutId: workout.id,
        workout,
      })),
    },
    { kind: 'saved', entries: records.saves.map(toSavedEntry) },
  ];

  function matchesFilters({ workout }: LibraryEntry): boolean {
    return workout ? matchesWorkoutFilters(workout, filters) : countFilterValues(filters) === 0;
  }

  return sections
    .map(({ kind, entries }) => ({ kind, entries: entries.filter(matchesFilters) }))
    .filter(({ entries }) => entries.length > 0);
}
