import Bookmark from 'lucide-react-native/icons/bookmark';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/domain/text';
import type { Workout } from '@/domain/workouts/workout';
import { createStylesHook } from '@/theme/createStylesHook';
import { MAX_COVER_FONT_SCALE, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { useSaveToggle } from './useSaveToggle';

/** The save count in a tile's top corner. It is a button wherever the viewer may save. */
export function TileSaveButton({
  workout,
  inset = SPACE.sm,
}: {
  workout: Workout;
  inset?: number;
}) {
  const styles = useStyles();
  const { canSave, isSaved, saveCount, toggleSave } = useSaveToggle(workout);
  const countLabel = formatCount(saveCount, 'save');
  const color = canSave && !isSaved ? 'onCover' : 'onAccent';
  const cornerStyle = [styles.corner, { padding: inset }];

  const pill = (
    <View style={[styles.pill, canSave && styles.unsaved, isSaved && styles.saved]}>
      <Icon icon={Bookmark} size={15} color={color} isFilled={isSaved} />
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_COVER_FONT_SCALE}>
        {saveCount}
      </Text>
    </View>
  );

  return canSave ? (
    <Touchable
      aria-label={`${isSaved ? 'Unsave' : 'Save'} ${workout.name}, ${countLabel}`}
      onPress={toggleSave}
      style={cornerStyle}
    >
      {pill}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={countLabel} style={[cornerStyle, styles.readOnly]}>
      {pill}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  corner: { minHeight: SIZE.touchTarget, position: 'absolute', right: 0, top: 0 },
  readOnly: { pointerEvents: 'none' },
  pill: {
    alignItems: 'center',
    backgroundColor: palette.scrim,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 5,
  },
  unsaved: { backgroundColor: palette.onAccent },
  saved: { backgroundColor: palette.accent },
}));
