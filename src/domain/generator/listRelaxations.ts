import { EQUIPMENT_NAMES, MUSCLE_GROUP_NAMES } from '../labels';
import type { Equipment } from '../tags';
import { resolveEquipmentTag } from '../workouts/deriveTags';
import { REGION_BY_GROUP, TURN_ORDER } from './muscleGroups';
import { listQualifyingExercises, MIN_POOL_SIZE, type PoolSource } from './pool';
import type { GeneratorRequest } from './request';

/** A request with one limit fewer, and the label of that change. */
export type Relaxation = {
  label: string;
  request: GeneratorRequest;
  /** Excluded exercises that the change allows again. */
  allowedExerciseIds?: string[];
};

const EQUIPMENT_BY_AVAILABILITY: Equipment[] = [
  'dumbbells',
  'bands',
  'kettlebell',
  'bench',
  'machines',
  'cables',
  'barbell',
];
const MAX_EQUIPMENT_RELAXATIONS = 2;

function listEquipmentRelaxations(request: GeneratorRequest): Relaxation[] {
  return EQUIPMENT_BY_AVAILABILITY.map((value) => ({
    label: `Add ${EQUIPMENT_NAMES[value].toLowerCase()}`,
    request: { ...request, equipment: resolveEquipmentTag([...request.equipment, value], []) },
  }));
}

/** Groups of the regions already chosen come first, and the whole body last. */
function listMuscleRelaxations(request: GeneratorRequest): Relaxation[] {
  const regions = request.muscleGroups.map((group) => REGION_BY_GROUP[group]);
  const sameRegionGroups = TURN_ORDER.filter(
    (group) => group !== 'fullBody' && regions.includes(REGION_BY_GROUP[group]),
  );
  return [
    ...sameRegionGroups.map((group) => ({
      label: `Add ${MUSCLE_GROUP_NAMES[group].toLowerCase()}`,
      request: { ...request, muscleGroups: [...request.muscleGroups, group] },
    })),
    { label: 'Train full body', request: { ...request, muscleGroups: ['fullBody'] } },
  ];
}

function listExclusionRelaxations(
  request: GeneratorRequest,
  { catalogue }: PoolSource,
): Relaxation[] {
  const allowedExerciseIds = listQualifyingExercises(request, { catalogue }).map(({ id }) => id);
  return allowedExerciseIds.length >= MIN_POOL_SIZE
    ? [{ label: 'Allow hidden exercises', request, allowedExerciseIds }]
    : [];
}

/** For a `request` that gives no workout, returns single changes that are certain to give one. */
export function listRelaxations(request: GeneratorRequest, source: PoolSource): Relaxation[] {
  const givesWorkout = (relaxation: Relaxation) =>
    listQualifyingExercises(relaxation.request, source).length >= MIN_POOL_SIZE;
  return [
    ...listExclusionRelaxations(request, source),
    ...listMuscleRelaxations(request).filter(givesWorkout).slice(0, 1),
    ...listEquipmentRelaxations(request).filter(givesWorkout).slice(0, MAX_EQUIPMENT_RELAXATIONS),
  ];
}
