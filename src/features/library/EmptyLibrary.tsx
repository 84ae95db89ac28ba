import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import { AccountPlaceholder } from '@/components/requests/AccountPlaceholder';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useOpenBuilder } from '@/features/builder/useOpenBuilder';
import { SPACE } from '@/theme/tokens';

type EmptyLibraryProps = {
  /** True when the segment has records, all of which the filters exclude. */
  isFilteredOut: boolean;
  hint: string;
  onClearFilters: () => void;
};

export function EmptyLibrary({ isFilteredOut, hint, onClearFilters }: EmptyLibraryProps) {
  const { openNewWorkout } = useOpenBuilder();

  if (isFilteredOut) {
    return (
      <StateMessage icon={SearchX} title="Nothing here matches these filters">
        <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
      </StateMessage>
    );
  }
  return (
    <AccountPlaceholder skeleton={<LibrarySkeleton />}>
      <StateMessage icon={Bookmark} title="Save or create a workout to see it here" message={hint}>
        <Button label="Create a workout" onPress={openNewWorkout} />
      </StateMessage>
    </AccountPlaceholder>
  );
}

function LibrarySkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading your library" style={styles.skeletons}>
      <Skeleton height={88} />
      <Skeleton height={88} />
      <Skeleton height={88} />
    </View>
  );
}

const styles = StyleSheet.create({ skeletons: { gap: SPACE.sm, paddingTop: SPACE.lg } });
