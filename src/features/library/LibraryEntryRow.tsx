import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { View } from 'react-native';

import { useRunAction } from '@/components/requests/useRunAction';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { ROW_COVER_SIZE, WorkoutRow } from '@/components/workout/WorkoutRow';
import type { LibraryEntry } from '@/domain/library/listLibrarySections';
import { formatCount } from '@/domain/text';
import type { Workout } from '@/domain/workouts/workout';
import { useAppSelector } from '@/state/hooks';
import { unsaveWorkout } from '@/state/saves';
import { selectIsWorkoutSynced } from '@/state/workouts';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/tokens';

import { ShareOptionsButton } from './ShareOptionsButton';

export const LibraryEntryRow = memo(function LibraryEntryRow({ entry }: { entry: LibraryEntry }) {
  switch (entry.kind) {
    case 'own':
      return <OwnWorkoutRow workout={entry.workout} />;
    case 'saved':
      return <WorkoutRow workout={entry.workout} caption={`By @${entry.workout.ownerUsername}`} />;
    case 'shared':
      return (
        <WorkoutRow
          workout={entry.workout}
          caption={`From @${entry.fromUsername}`}
          trailing={
            <ShareOptionsButton
              key={entry.workoutId}
              workout={entry.workout}
              fromUsername={entry.fromUsername}
            />
          }
        />
      );
    case 'unavailable':
      return <UnavailableRow workoutId={entry.workoutId} name={entry.name} />;
  }
});

function OwnWorkoutRow({ workout }: { workout: Workout }) {
  const isSynced = useAppSelector((state) => selectIsWorkoutSynced(state, workout.id));
  const visibility = workout.isPublic ? 'Public' : 'Private';
  const status = isSynced ? visibility : 'Waiting to sync';
  return (
    <WorkoutRow
      workout={workout}
      caption={`${formatCount(workout.items.length, 'exercise')} · ${status}`}
    />
  );
}

function UnavailableRow({ workoutId, name }: { workoutId: string; name: string }) {
  const styles = useStyles();
  const requestConfirmation = useConfirm();
  const runAction = useRunAction();

  async function removeSave() {
    const isConfirmed = await requestConfirmation({
      title: 'Remove from your library?',
      message: `If you keep “${name}”, it comes back when it turns public again.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(unsaveWorkout(workoutId));
    }
  }

  return (
    <Row
      title={name}
      subtitle="No longer available"
      leading={
        <View style={styles.emptyCover}>
          <Icon icon={EyeOff} size={24} color="textSecondary" />
        </View>
      }
      trailing={
        <IconButton
          icon={Trash}
          label={`Remove ${name}`}
          color="textSecondary"
          onPress={removeSave}
        />
      }
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  emptyCover: {
    alignItems: 'center',
    backgroundColor: palette.inset,
    borderRadius: RADIUS.small,
    height: ROW_COVER_SIZE,
    justifyContent: 'center',
    width: ROW_COVER_SIZE,
  },
}));
