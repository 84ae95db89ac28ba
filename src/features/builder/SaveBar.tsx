import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MuscleFigure } from '@/components/workout/MuscleFigure';
import { formatCount } from '@/domain/text';
import { listMainMuscleGroups, lookUpExercises } from '@/domain/workouts/deriveTags';
import { formatDurationEstimate } from '@/domain/workouts/duration';
import { sumSets } from '@/domain/workouts/setScheme';
import { SIZE, SPACE } from '@/theme/tokens';

import { useDraftValue } from './draftDocument';

type SaveBarProps = { isBusy: boolean; onSave: () => void };

/** Save, beside a summary of the rows that stays in view while they change. */
export function SaveBar({ isBusy, onSave }: SaveBarProps) {
  const rows = useDraftValue((draft) => draft.rows);
  const mainGroups = useDraftValue((draft, exercisesById) =>
    listMainMuscleGroups(lookUpExercises(draft.rows, exercisesById)),
  );

  return (
    <View style={styles.bar}>
      {rows.length > 0 && (
        <>
          <MuscleFigure mainGroups={mainGroups} height={SIZE.control} />
          <View style={styles.summary}>
            <Text variant="detailStrong">{formatCount(sumSets(rows), 'set')}</Text>
            <Text variant="caption" color="textSecondary">
              {formatDurationEstimate(rows)}
            </Text>
          </View>
        </>
      )}
      <Button label="Save" isLoading={isBusy} onPress={onSave} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
  summary: { flexShrink: 1, minWidth: 88 },
  button: { flexGrow: 1 },
});
