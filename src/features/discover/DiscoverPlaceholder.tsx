import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import { FailureMessage } from '@/components/requests/FailureMessage';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useOpenBuilder } from '@/features/builder/useOpenBuilder';
import { FEATURED_CARD_HEIGHT } from '@/features/workout/FeaturedCard';
import { WorkoutGridSkeleton } from '@/features/workout/WorkoutGrid';
import { RADIUS, SPACE } from '@/theme/tokens';

import type { useDiscoverList } from './useDiscoverList';

type DiscoverPlaceholderProps = {
  list: ReturnType<typeof useDiscoverList>;
  isFiltered: boolean;
  onClearFilters: () => void;
};

/** What Discover shows while it has no workouts to list. */
export function DiscoverPlaceholder({
  list,
  isFiltered,
  onClearFilters,
}: DiscoverPlaceholderProps) {
  const { openNewWorkout } = useOpenBuilder();

  if (list.failure) {
    return <FailureMessage failure={list.failure} onRetry={list.retryRequest} />;
  }
  if (!list.isLoaded) {
    return (
      <View style={styles.sections}>
        <View style={styles.section}>
          <Skeleton height={24} width={96} />
          <Skeleton height={FEATURED_CARD_HEIGHT} radius={RADIUS.sheet} />
        </View>
        <View style={styles.section}>
          <Skeleton height={24} width={120} />
          <WorkoutGridSkeleton />
        </View>
      </View>
    );
  }
  if (isFiltered) {
    return (
      <StateMessage
        icon={SearchX}
        title="No workouts match"
        message="Try another name or fewer filters."
      >
        <Button label="Show all workouts" variant="secondary" onPress={onClearFilters} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={Compass}
      title="No public workouts yet"
      message="Workouts that members make public show up here. Yours could be the first."
    >
      <Button label="Generate a workout" onPress={() => router.navigate('/generate')} />
      <Button label="Build your own" variant="plain" onPress={openNewWorkout} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACE.xxl }, section: { gap: SPACE.md } });
