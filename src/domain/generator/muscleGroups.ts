import type { Exercise } from '../exercises/exercise';
import type { MuscleGroup } from '../tags';

/** The order in which a full-body workout visits the regions. */
export const BODY_REGIONS = ['legs', 'push', 'pull', 'core'] as const;

type BodyRegion = (typeof BODY_REGIONS)[number];

export const REGION_BY_GROUP: Record<MuscleGroup, BodyRegion> = {
  quads: 'legs',
  hamstrings: 'legs',
  glutes: 'legs',
  calves: 'legs',
  // Thrusters, cleans and burpees are driven by the legs.
  fullBody: 'legs',
  chest: 'push',
  shoulders: 'push',
  triceps: 'push',
  back: 'pull',
  biceps: 'pull',
  core: 'core',
};

/** Large groups first, so that they get the turns of an incomplete round. */
export const TURN_ORDER: readonly MuscleGroup[] = [
  'fullBody',
  'quads',
  'chest',
  'back',
  'hamstrings',
  'shoulders',
  'glutes',
  'triceps',
  'biceps',
  'core',
  'calves',
];

export function getBodyRegion(exercise: Exercise): BodyRegion {
  return REGION_BY_GROUP[exercise.muscleGroups[0]];
}
