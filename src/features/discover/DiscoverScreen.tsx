import type { FlashListRef } from '@shopify/flash-list';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { FailureNotice } from '@/components/requests/FailureNotice';
import { NextPageStatus } from '@/components/requests/NextPageStatus';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ActiveFilterChips } from '@/components/workout/ActiveFilterChips';
import { FilterButton } from '@/components/workout/FilterButton';
import { countFilterValues, EMPTY_TAG_FILTERS } from '@/domain/filters';
import type { Workout } from '@/domain/workouts/workout';
import { WorkoutGrid } from '@/features/workout/WorkoutGrid';
import { SPACE } from '@/theme/tokens';

import { DiscoverPlaceholder } from './DiscoverPlaceholder';
import { DiscoverSearch } from './DiscoverSearch';
import { FeaturedStrip } from './FeaturedStrip';
import { useDiscoverList } from './useDiscoverList';

export function DiscoverScreen() {
  const gridRef = useRef<FlashListRef<Workout>>(null);
  const [filters, setFilters] = useState(EMPTY_TAG_FILTERS);
  const [searchText, setSearchText] = useState('');
  // Keys the search field, so that clearing the filters empties it too.
  const [clearCount, setClearCount] = useState(0);
  // Keys the grid: until a scroll to the top is reported, the old offset would load more pages.
  const [refreshCount, setRefreshCount] = useState(0);
  const list = useDiscoverList(filters, searchText);
  const hasWorkouts = list.workouts.length > 0;

  useEffect(() => {
    gridRef.current?.scrollToTop();
  }, [filters, searchText]);

  function clearFilters() {
    setFilters(EMPTY_TAG_FILTERS);
    setSearchText('');
    setClearCount(clearCount + 1);
  }

  function refreshFromTop() {
    setRefreshCount(refreshCount + 1);
    void list.listProps.onRefresh();
  }

  return (
    <Screen
      title="Discover"
      titleActions={
        <>
          {/* react-native-web has no pull to refresh. */}
          {Platform.OS === 'web' && (
            <IconButton
              icon={RotateCw}
              label="Refresh"
              variant="surface"
              color={list.listProps.refreshing ? 'outline' : 'text'}
              onPress={refreshFromTop}
            />
          )}
          <FilterButton filters={filters} onChange={setFilters} />
        </>
      }
    >
      <DiscoverSearch key={`search-${clearCount}`} onSearch={setSearchText} />
      <WorkoutGrid
        key={`grid-${refreshCount}`}
        ref={gridRef}
        data={list.workouts}
        {...list.listProps}
        ListHeaderComponent={
          <View style={styles.header}>
            {hasWorkouts && list.failure && (
              <FailureNotice failure={list.failure} onRetry={list.retryRequest} />
            )}
            <ActiveFilterChips filters={filters} onChange={setFilters} />
            {list.featured.items.length > 0 && (
              <FeaturedStrip firstPage={list.featured} searchQuery={list.searchQuery} />
            )}
            {hasWorkouts && <Section title="Most saved" style={styles.gridTitle} />}
          </View>
        }
        ListEmptyComponent={
          <DiscoverPlaceholder
            list={list}
            isFiltered={searchText !== '' || countFilterValues(filters) > 0}
            onClearFilters={clearFilters}
          />
        }
        footer={<NextPageStatus list={list} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.lg, paddingTop: SPACE.sm },
  gridTitle: { paddingBottom: SPACE.md, paddingTop: SPACE.sm },
});
