import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenWorkout } from '@/components/workout/useOpenWorkout';
import { WorkoutCover } from '@/components/workout/WorkoutCover';
import { WorkoutStatusBadge } from '@/components/workout/WorkoutStatusBadge';
import type { Workout } from '@/domain/workouts/workout';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

import { TileAuthor } from './TileAuthor';
import { TileSaveButton } from './TileSaveButton';
import { TileTags } from './TileTags';

const COVER_HEIGHT = 148;

export const WorkoutTile = memo(function WorkoutTile({ workout }: { workout: Workout }) {
  const styles = useStyles();
  const openWorkout = useOpenWorkout();

  return (
    <View role="article" aria-label={workout.name} style={styles.fill}>
      <Touchable onPress={() => openWorkout(workout)} style={styles.card}>
        <WorkoutCover workout={workout} height={COVER_HEIGHT} radius={0} sides="best">
          {!workout.isPublic && (
            <View style={styles.status}>
              <WorkoutStatusBadge workout={workout} />
            </View>
          )}
        </WorkoutCover>
        <View style={styles.body}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {workout.name}
          </Text>
          <TileTags workout={workout} color="text" secondaryColor="textSecondary" />
          <View style={styles.author}>
            <TileAuthor workout={workout} color="accentText" />
          </View>
        </View>
      </Touchable>
      {workout.isPublic && <TileSaveButton workout={workout} />}
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  fill: { flexGrow: 1 },
  card: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderCurve: 'continuous',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    flexGrow: 1,
    overflow: 'hidden',
  },
  status: { bottom: SPACE.sm, left: SPACE.sm, position: 'absolute' },
  body: { flexGrow: 1, gap: SPACE.xs, padding: SPACE.md },
  author: { marginTop: 'auto', paddingTop: SPACE.xs },
}));
