import { createSelector } from '@reduxjs/toolkit';

import { RequestError, TIMEOUT_FAILURE } from '@/api/RequestError';
import { type Exercise, indexExercisesById } from '@/domain/exercises/exercise';

import { downloadMissingCatalogue } from './cache/refresh';
import { createAccountThunk } from './core/tasks';
import type { RootState } from './core/types';

/** Leaves the generator time to answer within its ten seconds. */
const CATALOGUE_TIMEOUT_MS = 8000;
const NO_EXERCISES: Exercise[] = [];

/** Every exercise. Empty until the first download, which starts at sign-in. */
export const selectCatalogue = (state: RootState) =>
  state.device.catalogue?.exercises ?? NO_EXERCISES;

/** The catalogue as a map by id. */
export const selectExercisesById = createSelector([selectCatalogue], indexExercisesById);

/** Resolves to the catalogue: at once if it is cached, otherwise within 8 s or with a failure. */
export function ensureCatalogue() {
  return createAccountThunk(async (scope) => {
    if (!scope.getState().device.catalogue) {
      await new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new RequestError(TIMEOUT_FAILURE)),
          CATALOGUE_TIMEOUT_MS,
        );
        void downloadMissingCatalogue(scope)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      });
    }
    return selectCatalogue(scope.getState());
  });
}
