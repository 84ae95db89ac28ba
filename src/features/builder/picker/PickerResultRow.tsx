import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ExerciseThumbnail } from '@/components/workout/ExerciseThumbnail';
import type { Exercise } from '@/domain/exercises/exercise';
import { formatExerciseSubtitle } from '@/domain/labels';
import { StarButton } from '@/features/exercises/StarButton';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { useDraftValue } from '../draftDocument';

export type PickAction = {
  /** The verb of the row's accessible name. */
  actionLabel: string;
  disabled: boolean;
  onPick: (exercise: Exercise) => void;
};

export const PickerResultRow = memo(function PickerResultRow({
  exercise,
  actionLabel,
  disabled,
  onPick,
}: PickAction & { exercise: Exercise }) {
  const styles = useStyles();
  const addedCount = useDraftValue(
    (draft) => draft.rows.filter(({ exerciseId }) => exerciseId === exercise.id).length,
  );
  const isAdded = addedCount > 0;
  const addedLabel = addedCount > 1 ? `Added ${addedCount} times` : 'Added';

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${actionLabel} ${exercise.name}${isAdded ? ' again' : ''}`}
        disabled={disabled}
        onPress={() => onPick(exercise)}
        style={styles.main}
      >
        {isAdded ? (
          <View style={styles.addedMark}>
            <Icon icon={Check} size={24} color="onAccent" />
          </View>
        ) : (
          <View>
            <ExerciseThumbnail muscleGroup={exercise.muscleGroups[0]} />
            <View style={styles.plusBadge}>
              <Icon icon={Plus} size={14} color="onAccent" />
            </View>
          </View>
        )}
        <View style={styles.text}>
          <Text variant="bodyStrong">{exercise.name}</Text>
          <Text variant="detail" color={isAdded ? 'accentText' : 'textSecondary'} numberOfLines={1}>
            {isAdded ? addedLabel : formatExerciseSubtitle(exercise)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Info}
        label={`About ${exercise.name}`}
        color="textSecondary"
        onPress={() => router.navigate(`/exercise/${exercise.id}`)}
      />
      <StarButton exercise={exercise} />
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  row: {
    alignItems: 'center',
    borderBottomColor: palette.hairline,
    borderBottomWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
  },
  main: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.md,
    // Fits a two-line name, so that new results rarely change the list's layout.
    minHeight: 78,
    outlineOffset: -2,
    paddingVertical: SPACE.xs,
  },
  text: { flex: 1 },
  plusBadge: {
    backgroundColor: palette.accent,
    borderRadius: RADIUS.pill,
    bottom: -SPACE.xs,
    padding: 3,
    position: 'absolute',
    right: -SPACE.xs,
  },
  addedMark: {
    alignItems: 'center',
    backgroundColor: palette.accent,
    borderCurve: 'continuous',
    borderRadius: RADIUS.small,
    height: SIZE.control,
    justifyContent: 'center',
    width: SIZE.control,
  },
}));
