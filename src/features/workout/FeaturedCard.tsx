import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenWorkout } from '@/components/workout/useOpenWorkout';
import { WorkoutCover } from '@/components/workout/WorkoutCover';
import { WorkoutStatusBadge } from '@/components/workout/WorkoutStatusBadge';
import type { Workout } from '@/domain/workouts/workout';
import { MAX_COVER_FONT_SCALE, RADIUS, SPACE } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { TileAuthor } from './TileAuthor';
import { TileSaveButton } from './TileSaveButton';
import { TileTags } from './TileTags';

export const FEATURED_CARD_HEIGHT = 236;
const FIGURE_AREA_HEIGHT = 208;
const MIN_LARGE_NAME_WIDTH = 300;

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
          height={FIGURE_AREA_HEIGHT}
          radius={RADIUS.sheet}
          sides="best"
          style={styles.cover}
        >
          {workout.photoPath && <PhotoGradient />}
          <View style={styles.content}>
            <WorkoutStatusBadge workout={workout} />
            <View style={styles.summary}>
              <Text
                variant="heading"
                color={color}
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_COVER_FONT_SCALE}
                style={width >= MIN_LARGE_NAME_WIDTH && styles.largeName}
              >
                {workout.name}
              </Text>
              <TileTags workout={workout} color={color} secondaryColor={color} />
              <TileAuthor workout={workout} color={color} />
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
  largeName: { fontSize: 24, letterSpacing: -0.4, lineHeight: 28 },
});
