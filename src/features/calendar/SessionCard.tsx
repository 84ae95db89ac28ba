import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { useRunAction } from '@/components/requests/useRunAction';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatElapsedTime } from '@/domain/calendar/dateLabels';
import { listPerformedExercises } from '@/domain/calendar/history';
import { getExerciseName } from '@/domain/exercises/exercise';
import { MUSCLE_GROUP_NAMES } from '@/domain/labels';
import type { CompletedSession } from '@/domain/sessions/completedSession';
import { formatCount } from '@/domain/text';
import { formatSetScheme } from '@/domain/workouts/setScheme';
import { selectExercisesById } from '@/state/catalogue';
import { useAppSelector } from '@/state/hooks';
import { deleteSession } from '@/state/sessions';
import { SPACE } from '@/theme/tokens';

export function SessionCard({ session }: { session: CompletedSession }) {
  const exercisesById = useAppSelector(selectExercisesById);
  const requestConfirmation = useConfirm();
  const runAction = useRunAction();
  const title = session.isWorkoutDeleted ? 'Deleted workout' : session.workoutName;
  const doneCount = session.sets.filter((set) => set.done).length;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this session?',
      message: "It leaves your calendar on every device. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(deleteSession(session));
    }
  }

  return (
    <Card role="article">
      <View style={styles.header}>
        <View style={styles.name}>
          <Text variant="heading" headingLevel={3}>
            {title}
          </Text>
          <Text variant="detail" color="textSecondary">
            {formatCount(doneCount, 'set')} ·{' '}
            {formatElapsedTime(session.finishedAt - session.startedAt)}
          </Text>
        </View>
        <IconButton
          icon={Trash}
          label={`Delete session: ${title}`}
          color="textSecondary"
          onPress={confirmDeletion}
        />
      </View>
      <View style={styles.muscleGroups}>
        {session.muscleGroups.map((muscleGroup) => (
          <Badge key={muscleGroup} tone="accent" label={MUSCLE_GROUP_NAMES[muscleGroup]} />
        ))}
      </View>
      <View role="list" style={styles.exercises}>
        {listPerformedExercises(session.sets).map(({ exerciseId, schemes }, index) => (
          <View key={index} role="listitem" style={styles.exercise}>
            <Text variant="detail" style={styles.name}>
              {getExerciseName(exerciseId, exercisesById)}
            </Text>
            <Text variant="detailStrong" style={styles.schemes}>
              {schemes
                .map((scheme) => formatSetScheme(scheme, exercisesById.get(exerciseId)))
                .join('\n')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', marginRight: -SPACE.md },
  name: { flex: 1 },
  muscleGroups: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  exercises: { gap: SPACE.sm },
  exercise: { flexDirection: 'row', gap: SPACE.md },
  schemes: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});
