import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { OFFLINE_MESSAGE } from '@/domain/errors';
import { useOpenBuilder } from '@/features/builder/useOpenBuilder';
import { useAppSelector } from '@/state/hooks';
import { selectIsAccountLoaded, selectIsOffline } from '@/state/sync';
import { SPACE } from '@/theme/tokens';

type EmptyLibraryProps = {
  /** True when the segment has records, all of which the filters exclude. */
  isFilteredOut: boolean;
  hint: string;
  onClearFilters: () => void;
};

export function EmptyLibrary({ isFilteredOut, hint, onClearFilters }: EmptyLibraryProps) {
  const { openNewWorkout } = useOpenBuilder();
  const isLoaded = useAppSelector(selectIsAccountLoaded);
  const isOffline = useAppSelector(selectIsOffline);

  if (isFilteredOut) {
    return (
      <StateMessage icon={SearchX} title="Nothing here matches these filters">
        <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
      </StateMessage>
    );
  }
  if (isLoaded) {
    return (
      <StateMessage icon={Bookmark} title="Save or create a workout to see it here" message={hint}>
        <Button label="Create a workout" onPress={openNewWorkout} />
      </StateMessage>
    );
  }
  if (isOffline) {
    return (
      <StateMessage
        icon={WifiOff}
        title={OFFLINE_MESSAGE}
        message="Your library will download as soon as you're back online."
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading your library" style={styles.skeletons}>
      <Skeleton height={88} />
      <Skeleton height={88} />
      <Skeleton height={88} />
    </View>
  );
}

const styles = StyleSheet.create({ skeletons: { gap: SPACE.sm, paddingTop: SPACE.lg } });
