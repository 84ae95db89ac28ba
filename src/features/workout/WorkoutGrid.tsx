import type { ListRenderItem } from '@shopify/flash-list';
import { type ComponentProps, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenList } from '@/components/ui/ScreenList';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Workout } from '@/domain/workouts/workout';
import { SIZE, SPACE } from '@/theme/tokens';

import { WorkoutTile } from './WorkoutTile';

const TARGET_TILE_WIDTH = 190;
const TILE_GAP = SPACE.md;
const SKELETON_TILE_HEIGHT = 276;

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, SIZE.maxContentWidth);
  return Math.max(1, Math.round(contentWidth / (TARGET_TILE_WIDTH * Math.max(1, fontScale))));
}

function getWorkoutId(workout: Workout): string {
  return workout.id;
}

type WorkoutGridProps = Omit<ComponentProps<typeof ScreenList<Workout>>, 'renderItem'>;

/** A screen's virtualised grid of tiles, with as many columns as the width and text size allow. */
export function WorkoutGrid(props: WorkoutGridProps) {
  const columnCount = useColumnCount();

  const renderTile = useCallback<ListRenderItem<Workout>>(
    ({ item, index }) => {
      // FlashList has no column gap, so each cell takes an equal share of the gaps as padding.
      const columnIndex = index % columnCount;
      const paddingLeft = (TILE_GAP * columnIndex) / columnCount;
      const paddingRight = (TILE_GAP * (columnCount - 1 - columnIndex)) / columnCount;
      return (
        <View style={[styles.cell, { paddingLeft, paddingRight }]}>
          <WorkoutTile workout={item} />
        </View>
      );
    },
    [columnCount],
  );

  return (
    <ScreenList
      numColumns={columnCount}
      keyExtractor={getWorkoutId}
      renderItem={renderTile}
      {...props}
    />
  );
}

export function WorkoutGridSkeleton() {
  const columnCount = useColumnCount();

  return (
    <View accessible role="progressbar" aria-label="Loading workouts" style={styles.skeletonRow}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton height={SKELETON_TILE_HEIGHT} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: TILE_GAP },
  skeletonRow: { flexDirection: 'row', gap: TILE_GAP },
});
