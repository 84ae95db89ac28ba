import { MUSCLE_GROUP_NAMES } from '../labels';
import type { Equipment, Goal, MuscleGroup, WorkoutTags } from '../tags';
import { REST_SECONDS } from '../workouts/duration';
import { WORKOUT_LIMITS } from '../workouts/workout';
import { BODY_REGIONS, REGION_BY_GROUP } from './muscleGroups';

const GOAL_NOUNS: Record<Goal, string> = {
  strength: 'Strength',
  muscle: 'Builder',
  fatLoss: 'Burn',
};

const GOAL_ADVICE: Record<Goal, string> = {
  strength: 'Short, hard sets. Warm up first, keep every rep strict',
  muscle: 'Steady sets for size. Stop a rep or two short of failure',
  fatLoss: 'Long, brisk sets. Pick an effort you can hold to the last rep',
};

const EQUIPMENT_ADJECTIVES: Partial<Record<Equipment, string>> = {
  dumbbells: 'Dumbbell',
  barbell: 'Barbell',
  machines: 'Machine',
  cables: 'Cable',
  kettlebell: 'Kettlebell',
  bands: 'Band',
};

/** The groups whose name changes before a noun, as in "Shoulder Builder". */
const GROUP_ADJECTIVES: Partial<Record<MuscleGroup, string>> = {
  shoulders: 'Shoulder',
  quads: 'Quad',
  hamstrings: 'Hamstring',
  glutes: 'Glute',
  calves: 'Calf',
  fullBody: 'Full Body',
};

/** Keyed by the trained regions other than core, in the order of BODY_REGIONS. */
const FOCUS_BY_REGIONS: Record<string, string> = {
  legs: 'Leg',
  push: 'Push',
  pull: 'Pull',
  'push,pull': 'Upper Body',
  'legs,push': 'Leg & Push',
  'legs,pull': 'Leg & Pull',
};

function formatFocus(groups: readonly MuscleGroup[]): string {
  if (groups.length === 2 && groups.includes('biceps') && groups.includes('triceps')) {
    return 'Arm';
  }
  if (groups.length <= 2) {
    return groups.map((group) => GROUP_ADJECTIVES[group] ?? MUSCLE_GROUP_NAMES[group]).join(' & ');
  }
  const regions = BODY_REGIONS.filter(
    (region) => region !== 'core' && groups.some((group) => REGION_BY_GROUP[group] === region),
  );
  const focus = groups.includes('fullBody') ? undefined : FOCUS_BY_REGIONS[regions.join()];
  return focus ?? 'Full Body';
}

/** Returns no adjective for mixed equipment. */
function getEquipmentAdjective(equipment: readonly Equipment[]): string {
  const [adjective = 'Bodyweight', ...others] = equipment.flatMap(
    (value) => EQUIPMENT_ADJECTIVES[value] ?? [],
  );
  return others.length === 0 ? adjective : '';
}

/** Returns a name such as "Dumbbell Chest Builder", and a description of how to train it. */
export function describeWorkout({ goal, muscleGroups, equipment }: WorkoutTags) {
  const shortName = `${formatFocus(muscleGroups)} ${GOAL_NOUNS[goal]}`;
  const fullName = `${getEquipmentAdjective(equipment)} ${shortName}`.trim();
  return {
    name: fullName.length <= WORKOUT_LIMITS.maxNameLength ? fullName : shortName,
    description: `${GOAL_ADVICE[goal]} and rest ${REST_SECONDS} seconds.`,
  };
}
