import { generateSeed } from '@/domain/generator/createRandom';
import { generateWorkout, type GeneratorSource } from '@/domain/generator/generateWorkout';
import type { GeneratorRequest } from '@/domain/generator/request';
import { ensureCatalogue } from '@/state/catalogue';
import type { Outcome } from '@/state/outcome';
import type { AppThunk } from '@/state/store';
import { refreshAccount, selectIsAccountLoaded, selectIsOffline } from '@/state/sync';

import { type GeneratorResult, resultDocument } from './documents';
import { selectGeneratorInputs } from './selectors';

/** How long a generation waits for the featured workouts of a device that has never synced. */
const FIRST_SYNC_TIMEOUT_MS = 2000;

/** Resolves at once if the inputs are cached. Fails, within ten seconds, without a catalogue. */
export function ensureGeneratorInputs(): AppThunk<Promise<Outcome<unknown>>> {
  return async (dispatch, getState) => {
    const catalogueOutcome = dispatch(ensureCatalogue());
    if (!selectIsAccountLoaded(getState()) && !selectIsOffline(getState())) {
      await Promise.race([
        dispatch(refreshAccount()),
        new Promise((resolve) => setTimeout(resolve, FIRST_SYNC_TIMEOUT_MS)),
      ]);
    }
    return catalogueOutcome;
  };
}

/**
 * Generates the result that follows `previous`, or a first one, and makes it the current result.
 * Returns null and changes nothing if `request` gives no workout.
 */
export function generateResult(
  request: GeneratorRequest,
  previous?: GeneratorResult,
): AppThunk<GeneratorResult | null> {
  return (dispatch, getState, { services }) => {
    const inputs = selectGeneratorInputs(getState());
    const shownIds = previous?.kind === 'featured' ? previous.shownWorkoutIds : [];
    const progress: Partial<GeneratorSource> =
      previous?.kind === 'built'
        ? { featured: [], previous }
        : { featured: inputs.featured.filter(({ id }) => !shownIds.includes(id)) };
    const generation = generateWorkout(request, { ...inputs, ...progress, seed: generateSeed() });
    if (generation.kind === 'none') {
      return null;
    }

    const result: GeneratorResult =
      generation.kind === 'featured'
        ? {
            kind: 'featured',
            request,
            workoutId: generation.workout.id,
            shownWorkoutIds: [...shownIds, generation.workout.id],
          }
        : {
            ...generation,
            request,
            workoutId: services.generateUuid(),
            keptExerciseIds: previous?.kind === 'built' ? previous.keptExerciseIds : [],
            wasSaved: false,
          };
    void dispatch(resultDocument.updateValue(result));
    return result;
  };
}
