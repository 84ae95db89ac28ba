import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenWorkout } from '@/components/workout/useOpenWorkout';
import { WorkoutCover } from '@/components/workout/WorkoutCover';
import { WorkoutStatusBadge } from '@/components/workout/WorkoutStatusBadge';
import { DIFFICULTY_NAMES, formatEquipmentList, formatMinutes, GOAL_NAMES } from '@/domain/labels';
import type { Workout } from '@/domain/workouts/workout';
import { TileAuthor } from '@/features/workout/TileAuthor';
import { TileSaveButton } from '@/features/workout/TileSaveButton';
import { RADIUS, SPACE } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export const FEATURED_CARD_HEIGHT = 236;

/** The text lies on the cover: beside the body figure, or on a gradient over the photo. */
export const FeaturedCard = memo(function FeaturedCard({
  workout,
  width,
}: {
  workout: Workout;
  width: number;
}) {
  const openWorkout = useOpenWorkout();
  const color = workout.photoPath ? 'onAccent' : 'onCover';

  return (
    <View style={[styles.fill, { width }]}>
      <Touchable onPress={() => openWorkout(workout)} style={styles.fill}>
        <WorkoutCover
          workout={workout}
          height={208}
          radius={RADIUS.sheet}
          sides="best"
          style={styles.cover}
        >
          {workout.photoPath && <PhotoGradient />}
          <View style={styles.content}>
            <WorkoutStatusBadge workout={workout} />
            <View style={styles.summary}>
              <Text variant="title" color={color} numberOfLines={3} style={styles.name}>
                {workout.name}
              </Text>
              <TileAuthor workout={workout} color={color} />
              <View>
                <Text variant="detail" color={color}>
                  {formatMinutes(workout.durationMin)} · {GOAL_NAMES[workout.goal]}
                </Text>
                <Text variant="detail" color={color} numberOfLines={1}>
                  {DIFFICULTY_NAMES[workout.difficulty]} · {formatEquipmentList(workout.equipment)}
                </Text>
              </View>
            </View>
          </View>
        </WorkoutCover>
      </Touchable>
      <TileSaveButton workout={workout} inset={SPACE.lg} />
    </View>
  );
});

function PhotoGradient() {
  const gradientId = useId();
  const stopColor = usePalette().onCover;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
            <Stop offset="0" stopColor={stopColor} stopOpacity={0.9} />
            <Stop offset="0.6" stopColor={stopColor} stopOpacity={0.6} />
            <Stop offset="1" stopColor={stopColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  cover: {
    alignItems: 'flex-end',
    flexDirection: 'row-reverse',
    flexGrow: 1,
    height: 'auto',
    minHeight: FEATURED_CARD_HEIGHT,
    paddingBottom: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  content: {
    alignSelf: 'stretch',
    flex: 1,
    gap: SPACE.sm,
    justifyContent: 'space-between',
    paddingBottom: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingTop: SPACE.lg,
  },
  summary: { gap: 6 },
  name: { fontSize: 24, lineHeight: 28 },
});
