import countBy from 'lodash/countBy';

import type { Exercise } from '../exercises/exercise';
import type { Goal, MuscleGroup } from '../tags';
import { PENALTIES } from './penalties';

type Pattern = Exercise['pattern'];

const BASIC_PATTERNS: Partial<Record<MuscleGroup, Pattern[]>> = {
  chest: ['horizontalPush'],
  back: ['horizontalPull', 'verticalPull'],
  shoulders: ['verticalPush'],
  quads: ['squat'],
  hamstrings: ['hinge'],
  glutes: ['hipThrust'],
};

/** Arms and calves have one pattern each and must repeat it; one shrug or pullover is enough. */
const REPEAT_WEIGHT_BY_PATTERN: Partial<Record<Pattern, number>> = {
  calfRaise: 0.2,
  elbowFlexion: 0.3,
  elbowExtension: 0.4,
  chestFly: 1.3,
  backExtension: 3,
  carry: 3,
  dip: 3,
  frontRaise: 3,
  kneeExtension: 2,
  pullover: 3,
  shrug: 3,
};

const PRESS_PATTERNS: Pattern[] = ['horizontalPush', 'inclinePush', 'verticalPush'];

/** Flat and incline presses overlap, so each adds half to a repeat of the other. */
const SIMILAR_PATTERNS: Partial<Record<Pattern, Pattern>> = {
  horizontalPush: 'inclinePush',
  inclinePush: 'horizontalPush',
};

/** Within a region, a full-body turn goes to the large groups first. */
const FULL_BODY_PENALTY_BY_GROUP: Partial<Record<MuscleGroup, number>> = {
  hamstrings: 15,
  shoulders: 25,
  glutes: 45,
  fullBody: 10,
  triceps: 30,
  biceps: 30,
  calves: 100,
};

/** Deadlifts, good mornings and barbell Olympic lifts all load the lower back heavily. */
function isHeavyHinge({ family, pattern, equipment }: Exercise): boolean {
  return (
    (pattern === 'hinge' || pattern === 'olympicLift') &&
    (family === 'deadlift' || equipment.includes('barbell') || equipment.includes('machines'))
  );
}

function usesBarbell(exercise: Exercise): boolean {
  return exercise.equipment.includes('barbell');
}

function isBasicExercise({ muscleGroups, mechanics, pattern }: Exercise): boolean {
  return mechanics === 'compound' && (BASIC_PATTERNS[muscleGroups[0]]?.includes(pattern) ?? false);
}

/** Returns a function that rates how badly an exercise complements `others` in a group's turn. */
export function createBalanceRater(
  others: readonly Exercise[],
  turnGroup: MuscleGroup,
  goal: Goal,
): (exercise: Exercise) => number {
  const familyCounts = new Map(Object.entries(countBy(others, (other) => other.family)));
  const patternCounts = countBy(others, (other) => other.pattern);
  const mechanicsCounts = countBy(others, (other) => other.mechanics);
  const groupCounts = countBy(others, (other) => other.muscleGroups[0]);
  const barbellPatterns = others.filter(usesBarbell).map((other) => other.pattern);
  const hasHeavyHinge = others.some(isHeavyHinge);

  function getGroupPenalty(mainGroup: MuscleGroup): number {
    if (turnGroup === 'fullBody') {
      const repeatPenalty = (groupCounts[mainGroup] ?? 0) * PENALTIES.repeatedGroup;
      return (FULL_BODY_PENALTY_BY_GROUP[mainGroup] ?? 0) + repeatPenalty;
    }
    return mainGroup === turnGroup ? 0 : PENALTIES.secondaryGroup;
  }

  function getPatternPenalty(exercise: Exercise): number {
    const { pattern } = exercise;
    const count = patternCounts[pattern] ?? 0;
    const similarPattern = SIMILAR_PATTERNS[pattern];
    const similarCount = similarPattern ? (patternCounts[similarPattern] ?? 0) : 0;
    if (count === 0) {
      return isBasicExercise(exercise) ? PENALTIES.missingBasicPattern : 0;
    }
    const weightedCount = (count + similarCount / 2) * (REPEAT_WEIGHT_BY_PATTERN[pattern] ?? 1);
    const repeatsBarbellLift = barbellPatterns.includes(pattern) && usesBarbell(exercise);
    return (
      weightedCount * PENALTIES.repeatedPattern +
      (count >= 2 && PRESS_PATTERNS.includes(pattern) ? PENALTIES.thirdPress : 0) +
      (repeatsBarbellLift ? PENALTIES.repeatedBarbellPattern : 0)
    );
  }

  return (exercise) => {
    const familyCount = familyCounts.get(exercise.family) ?? 0;
    const mechanicsCount = goal === 'muscle' ? (mechanicsCounts[exercise.mechanics] ?? 0) : 0;
    return (
      getGroupPenalty(exercise.muscleGroups[0]) +
      familyCount ** 3 * PENALTIES.repeatedFamily +
      getPatternPenalty(exercise) +
      mechanicsCount * PENALTIES.repeatedMechanics +
      (hasHeavyHinge && isHeavyHinge(exercise) ? PENALTIES.secondHeavyHinge : 0)
    );
  };
}
