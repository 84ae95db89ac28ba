import { useMemo } from 'react';

import { useAccountRefresh } from '@/components/requests/useAccountRefresh';
import { RowGroupItem } from '@/components/ui/Card';
import { ScreenList } from '@/components/ui/ScreenList';
import { matchesExerciseFilters } from '@/domain/filters';
import { CatalogueDownload } from '@/features/exercises/CatalogueDownload';
import { CatalogueRow } from '@/features/exercises/CatalogueRow';
import { selectExercisesById } from '@/state/catalogue';
import { useAppSelector } from '@/state/hooks';
import { selectStarredExerciseIds } from '@/state/stars';
import { SPACE } from '@/theme/tokens';

import { EmptyLibrary } from './EmptyLibrary';
import type { LibraryListProps } from './types';

const HEADER_STYLE = { paddingBottom: SPACE.sm };

export function LibraryExerciseList({ filters, header, onClearFilters }: LibraryListProps) {
  const starredIds = useAppSelector(selectStarredExerciseIds);
  const exercisesById = useAppSelector(selectExercisesById);
  const refreshProps = useAccountRefresh();
  const starredExercises = useMemo(
    () => [...starredIds].flatMap((exerciseId) => exercisesById.get(exerciseId) ?? []),
    [exercisesById, starredIds],
  );
  const exercises = starredExercises.filter((exercise) =>
    matchesExerciseFilters(exercise, filters),
  );

  if (starredIds.size > 0 && exercisesById.size === 0) {
    return <CatalogueDownload />;
  }
  return (
    <ScreenList
      data={exercises}
      keyExtractor={(exercise) => exercise.id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === exercises.length - 1}>
          <CatalogueRow exercise={item} />
        </RowGroupItem>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={HEADER_STYLE}
      ListEmptyComponent={
        <EmptyLibrary
          isFilteredOut={starredExercises.length > 0}
          hint="Tap the star on any exercise to keep it here too."
          onClearFilters={onClearFilters}
        />
      }
      {...refreshProps}
    />
  );
}
