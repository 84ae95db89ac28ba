import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import type { MuscleGroup } from '@/domain/tags';
import { COVER_COLORS } from '@/theme/palettes';
import { RADIUS } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { BodyFigure } from './BodyFigure';

const FIGURE_HEIGHT_RATIO = 0.86;

export type CoverLayoutProps = {
  height: number;
  width?: DimensionValue;
  radius?: number;
  sides?: 'both' | 'best';
  style?: StyleProp<ViewStyle>;
  /** Overlays such as badges, positioned absolutely by the caller. */
  children?: ReactNode;
};

type CoverImageProps = CoverLayoutProps & {
  /** Selects the placeholder's colour. */
  workoutId: string;
  muscleGroups: readonly MuscleGroup[];
  photoUri: string | null;
};

/** The placeholder lies under the photo, so it also shows while the photo loads or is offline. */
export function CoverImage({
  workoutId,
  muscleGroups,
  photoUri,
  height,
  width = '100%',
  radius = RADIUS.card,
  sides,
  style,
  children,
}: CoverImageProps) {
  const palette = usePalette();
  const backgroundColor = COVER_COLORS[parseInt(workoutId.slice(-2), 16) % COVER_COLORS.length];
  return (
    <View style={[styles.cover, { backgroundColor, borderRadius: radius, height, width }, style]}>
      <BodyFigure
        mainGroups={muscleGroups}
        height={Math.round(height * FIGURE_HEIGHT_RATIO)}
        bodyColor={palette.coverFigure}
        highlightColor={palette.onAccent}
        sides={sides}
      />
      {photoUri && (
        <Image
          source={photoUri}
          recyclingKey={workoutId}
          accessibilityLabel="Cover photo"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    borderCurve: 'continuous',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
