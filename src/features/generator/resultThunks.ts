import type { Exercise } from '@/domain/exercises/exercise';
import { listAlternatives, swapExercise } from '@/domain/generator/swapExercise';
import { findFreeName } from '@/domain/workouts/findFreeName';
import { selectCatalogue } from '@/state/catalogue';
import type { Outcome } from '@/state/outcome';
import type { AppThunk, RootState } from '@/state/store';
import { selectOwnWorkoutNames } from '@/state/workouts';
import { createWorkout } from '@/state/workoutWrites';

import { type BuiltResult, excludedIdsDocument, resultDocument } from './documents';
import { selectGeneratorInputs } from './selectors';

function selectBuiltResult(state: RootState): BuiltResult | null {
  const result = resultDocument.selectValue(state);
  return result?.kind === 'built' ? result : null;
}

function updateBuiltResult(getChanges: (result: BuiltResult) => Partial<BuiltResult>) {
  return resultDocument.updateValue((result) =>
    result?.kind === 'built' ? { ...result, ...getChanges(result) } : result,
  );
}

/** Toggles whether the row stays through Regenerate. */
export function toggleRowKept(exerciseId: string) {
  return updateBuiltResult(({ keptExerciseIds }) => ({
    keptExerciseIds: keptExerciseIds.includes(exerciseId)
      ? keptExerciseIds.filter((id) => id !== exerciseId)
      : [...keptExerciseIds, exerciseId],
  }));
}

/** Replaces or removes a row. A saved workout stays as it is, and the result becomes a new one. */
export function swapRow(
  exerciseId: string,
  replacement: Exercise | undefined,
): AppThunk<Promise<Outcome>> {
  return (dispatch, getState, { services }) =>
    dispatch(
      updateBuiltResult((result) => ({
        ...swapExercise(
          { request: result.request, built: result, exerciseId },
          replacement,
          selectCatalogue(getState()),
        ),
        workoutId: result.wasSaved ? services.generateUuid() : result.workoutId,
        keptExerciseIds: result.keptExerciseIds.filter((id) => id !== exerciseId),
        wasSaved: false,
      })),
    );
}

/**
 * Stops suggesting an exercise and gives its row to the best alternative. Without an alternative
 * the row is removed, unless it is the last one. Returns a function that undoes the exclusion, and
 * the swap too if the result has not changed since.
 */
export function excludeExercise(exerciseId: string): AppThunk<() => void> {
  return (dispatch, getState) => {
    const result = selectBuiltResult(getState());
    if (result) {
      const [replacement] = listAlternatives(
        { request: result.request, built: result, exerciseId },
        selectGeneratorInputs(getState()),
      );
      if (replacement || result.turns.length > 1) {
        void dispatch(swapRow(exerciseId, replacement));
      }
    }
    void dispatch(excludedIdsDocument.updateValue((ids) => [...new Set([...ids, exerciseId])]));

    const resultAfterSwap = selectBuiltResult(getState());
    return () => {
      void dispatch(allowExercises([exerciseId]));
      if (result && selectBuiltResult(getState()) === resultAfterSwap) {
        void dispatch(resultDocument.updateValue(result));
      }
    };
  };
}

export function allowExercises(exerciseIds: readonly string[]) {
  return excludedIdsDocument.updateValue((ids) => ids.filter((id) => !exerciseIds.includes(id)));
}

/** Saves the built result as the member's own private workout, under a name that is free. */
export function saveBuiltResult(): AppThunk<Promise<Outcome<unknown>>> {
  return async (dispatch, getState) => {
    const result = selectBuiltResult(getState());
    if (!result || result.wasSaved) {
      return { ok: true, value: undefined };
    }
    const { workout, workoutId } = result;
    const takenNames = selectOwnWorkoutNames(getState());
    const content = { ...workout, name: findFreeName(workout.name, takenNames) };

    // Marked before the write, so that a second tap or a swap meanwhile cannot reuse `workoutId`.
    void dispatch(updateBuiltResult(() => ({ workout: content, wasSaved: true })));
    const outcome = await dispatch(createWorkout({ content, workoutId }));
    if (!outcome.ok) {
      await dispatch(updateBuiltResult(() => ({ wasSaved: false })));
    }
    return outcome;
  };
}
