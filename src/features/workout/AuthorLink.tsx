import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Workout } from '@/domain/workouts/workout';
import { SIZE, SPACE } from '@/theme/tokens';

export function AuthorLink({
  workout,
}: {
  workout: Pick<Workout, 'ownerUsername' | 'ownerIsTrainer'>;
}) {
  return (
    <Touchable onPress={() => router.navigate(`/u/${workout.ownerUsername}`)} style={styles.link}>
      <Text variant="bodyStrong" color="accentText" style={styles.username}>
        @{workout.ownerUsername}
      </Text>
      {workout.ownerIsTrainer && <Badge icon={BadgeCheck} label="Trainer" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignContent: 'center',
    alignItems: 'center',
    alignSelf: 'flex-start',
    columnGap: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACE.sm,
    rowGap: SPACE.xs,
  },
  username: { maxWidth: '100%' },
});
