import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { createExerciseSearch } from '@/domain/exercises/createExerciseSearch';
import { selectCatalogue } from '@/state/catalogue';
import { useAppSelector } from '@/state/hooks';

/** Lets the calling screen paint first. */
const WARM_UP_DELAY_MS = 100;
const WARM_UP_QUERY = 'press';

const selectExerciseSearch = createSelector([selectCatalogue], createExerciseSearch);

/** Returns the catalogue's search, and builds its index ahead of the first key press. */
export function useExerciseSearch() {
  const searchExercises = useAppSelector(selectExerciseSearch);
  useEffect(() => {
    const timer = setTimeout(() => searchExercises(WARM_UP_QUERY), WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchExercises]);
  return searchExercises;
}
