import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';

import { FailureMessage } from '@/components/requests/FailureMessage';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { WORKOUT_REMOVED_MESSAGE } from '@/domain/errors';
import { SPACE } from '@/theme/tokens';

import type { MissingWorkoutDetail } from './useWorkoutDetail';

export function MissingWorkout({ detail }: { detail: MissingWorkoutDetail }) {
  if (detail.status === 'failed') {
    return <FailureMessage failure={detail.failure} onRetry={detail.retryRequest} />;
  }
  if (detail.status === 'removed') {
    return (
      <StateMessage
        icon={Unlink}
        title={WORKOUT_REMOVED_MESSAGE}
        message="Its author deleted it, or the link is incomplete."
      >
        <Button label="Go to Discover" onPress={() => router.dismissTo('/')} />
      </StateMessage>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading workout" style={styles.skeleton}>
      <Skeleton height={200} />
      <Skeleton height={32} width="70%" />
      <Skeleton height={20} width="40%" />
      <Skeleton height={220} />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACE.lg } });
