import countBy from 'lodash/countBy';
import filter from 'lodash/filter';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';

import type { Exercise } from '../exercises/exercise';
import type { MuscleGroup } from '../tags';
import { createBalanceRater } from './balance';
import { createRandom } from './createRandom';
import { BODY_REGIONS, getBodyRegion, TURN_ORDER } from './muscleGroups';
import { PENALTIES } from './penalties';
import { type GeneratorRequest, getExerciseCount } from './request';
import { getSuitabilityPenalty } from './suitability';

/** An exercise, and the chosen muscle group in whose turn it was picked. */
export type ExercisePick = { exercise: Exercise; turnGroup: MuscleGroup };

type Candidate = { exercise: Exercise; penalty: number; isReused: boolean };

type PickOptions = {
  seed: number;
  keptPicks: readonly ExercisePick[];
  previousExerciseIds: readonly string[];
};

/** Returns a function that lists the unpicked candidates for a group's next turn. */
function createTurnLookup(candidates: readonly Candidate[], groups: readonly MuscleGroup[]) {
  const candidatesByRegion = groupBy(candidates, ({ exercise }) => getBodyRegion(exercise));
  const candidatesByGroup = new Map(
    groups.map((group) => [
      group,
      filter(candidates, ({ exercise }) => exercise.muscleGroups.includes(group)),
    ]),
  );

  return (group: MuscleGroup, picked: readonly Exercise[]): Candidate[] => {
    const isUnpicked = ({ exercise }: Candidate) => !picked.includes(exercise);
    if (group !== 'fullBody') {
      return filter(candidatesByGroup.get(group), isUnpicked);
    }
    const regionCounts = countBy(picked, getBodyRegion);
    const openRegions = BODY_REGIONS.filter((name) => candidatesByRegion[name]?.some(isUnpicked));
    const region = minBy(openRegions, (name) => regionCounts[name] ?? 0);
    return region ? filter(candidatesByRegion[region], isUnpicked) : [];
  };
}

function runRoundRobin(
  request: GeneratorRequest,
  candidates: readonly Candidate[],
  { keptPicks, reuseLimit }: { keptPicks: readonly ExercisePick[]; reuseLimit: number },
) {
  let openGroups = TURN_ORDER.filter((group) => request.muscleGroups.includes(group));
  const listTurnCandidates = createTurnLookup(candidates, openGroups);
  const picks = [...keptPicks];
  let reuseCount = keptPicks.length;

  while (picks.length < getExerciseCount(request)) {
    // The group with the fewest picks is next, so a kept row counts as its group's turn.
    const turnCounts = countBy(picks, (pick) => pick.turnGroup);
    const turnGroup = minBy(openGroups, (group) => turnCounts[group] ?? 0);
    if (!turnGroup) {
      break;
    }
    const picked = picks.map((pick) => pick.exercise);
    const rateBalance = createBalanceRater(picked, turnGroup, request.goal);
    const reusePenalty = reuseCount < reuseLimit ? PENALTIES.reuse : PENALTIES.reuseOverLimit;
    const best = minBy(
      listTurnCandidates(turnGroup, picked),
      ({ exercise, penalty, isReused }) =>
        penalty + rateBalance(exercise) + (isReused ? reusePenalty : 0),
    );
    if (best) {
      picks.push({ exercise: best.exercise, turnGroup });
      reuseCount += best.isReused ? 1 : 0;
    } else {
      openGroups = openGroups.filter((group) => group !== turnGroup);
    }
  }
  return { picks, reuseCount };
}

/**
 * Picks from `pool` round-robin across the chosen groups, without repeats. At most half of the
 * picks come from `previousExerciseIds` where the pool allows.
 */
export function pickExercises(
  request: GeneratorRequest,
  pool: readonly Exercise[],
  { seed, keptPicks, previousExerciseIds }: PickOptions,
): ExercisePick[] {
  const getRandom = createRandom(seed);
  const candidates = pool.map((exercise) => ({
    exercise,
    penalty: getSuitabilityPenalty(exercise, request) + getRandom() * PENALTIES.noise,
    isReused: previousExerciseIds.includes(exercise.id),
  }));

  // A small group may be forced to reuse late in the round; a lower limit leaves room for that.
  const maxReuseCount = Math.floor(previousExerciseIds.length / 2);
  for (let reuseLimit = maxReuseCount; ; reuseLimit -= 1) {
    const { picks, reuseCount } = runRoundRobin(request, candidates, { keptPicks, reuseLimit });
    if (reuseCount <= maxReuseCount || reuseLimit === 0) {
      return picks;
    }
  }
}
