import { formatMuscleGroups } from '../labels';
import { formatCount } from '../text';
import type { WorkoutContent } from '../workouts/workout';
import { type GeneratorRequest, getExerciseCount } from './request';

/** Returns a line on where a built `workout` gives less than `request` asked for, or null. */
export function describeShortfall(
  request: GeneratorRequest,
  workout: WorkoutContent,
): string | null {
  const exerciseCount = formatCount(workout.items.length, 'exercise');
  const omittedGroups = request.muscleGroups.filter(
    (group) => !workout.muscleGroups.includes(group),
  );
  const omittedNames = formatMuscleGroups(omittedGroups).toLowerCase();
  const omission = omittedGroups.length > 0 ? ` Left out: ${omittedNames}.` : '';

  if (workout.items.length < getExerciseCount(request)) {
    return `Your choices give only ${exerciseCount}, so this workout is shorter.${omission}`;
  }
  return omission
    ? `${request.durationMin} minutes has room for ${exerciseCount}.${omission}`
    : null;
}
