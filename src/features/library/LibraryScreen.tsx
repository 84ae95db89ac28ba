import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { ActiveFilterChips } from '@/components/workout/ActiveFilterChips';
import { FilterButton } from '@/components/workout/FilterButton';
import { EMPTY_TAG_FILTERS } from '@/domain/filters';
import { useOpenBuilder } from '@/features/builder/useOpenBuilder';
import { CONTENT_COLUMN, SPACE } from '@/theme/tokens';

import { LibraryExerciseList } from './LibraryExerciseList';
import { LibraryWorkoutList } from './LibraryWorkoutList';

const SEGMENTS = [
  { value: 'workouts', label: 'Workouts' },
  { value: 'exercises', label: 'Exercises' },
] as const;

export function LibraryScreen() {
  const { openNewWorkout } = useOpenBuilder();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('workouts');
  const [filters, setFilters] = useState(EMPTY_TAG_FILTERS);
  const List = segment === 'workouts' ? LibraryWorkoutList : LibraryExerciseList;

  return (
    <Screen
      title="Library"
      titleActions={
        <>
          <FilterButton filters={filters} onChange={setFilters} />
          <IconButton icon={Plus} label="New workout" variant="primary" onPress={openNewWorkout} />
        </>
      }
    >
      <View style={styles.segments}>
        <Segments
          role="tab"
          label="Library"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      <List
        filters={filters}
        header={<ActiveFilterChips filters={filters} onChange={setFilters} />}
        onClearFilters={() => setFilters(EMPTY_TAG_FILTERS)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { ...CONTENT_COLUMN, paddingBottom: SPACE.sm, paddingHorizontal: SPACE.lg },
});
