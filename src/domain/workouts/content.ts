import type { WorkoutContent } from './workout';

/** Copies the owner-written fields out of a larger record, in a fixed key order. */
export function pickWorkoutContent(source: WorkoutContent): WorkoutContent {
  return {
    name: source.name,
    description: source.description,
    items: source.items.map(({ exerciseId, sets, reps }) => ({ exerciseId, sets, reps })),
    difficulty: source.difficulty,
    goal: source.goal,
    muscleGroups: source.muscleGroups,
    durationMin: source.durationMin,
    equipment: source.equipment,
    visibility: source.visibility,
  };
}

function serializeContent(content: WorkoutContent): string {
  return JSON.stringify({
    ...pickWorkoutContent(content),
    muscleGroups: [...content.muscleGroups].sort(),
    equipment: [...content.equipment].sort(),
  });
}

export function isSameContent(left: WorkoutContent, right: WorkoutContent): boolean {
  return serializeContent(left) === serializeContent(right);
}

/** Returns whether an edit changes what a trainer featured. Visibility alone does not. */
export function changesFeaturedContent(before: WorkoutContent, after: WorkoutContent): boolean {
  return !isSameContent(before, { ...after, visibility: before.visibility });
}
