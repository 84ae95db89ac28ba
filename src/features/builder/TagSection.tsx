import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { useToast } from '@/components/ui/ToastProvider';
import { MuscleGroupChoice } from '@/components/workout/MuscleGroupChoice';
import { PresetSegments } from '@/components/workout/PresetSegments';
import { TAG_OPTIONS } from '@/components/workout/tagOptions';
import { getDraftEquipment, getDraftMuscleGroups } from '@/domain/builder/draft';
import { isEquipmentAvailable } from '@/domain/filters';
import { formatEquipmentList, formatMinutes } from '@/domain/labels';
import { EQUIPMENT_PRESETS } from '@/domain/presets';
import type { Equipment } from '@/domain/tags';
import { listExtraEquipment, lookUpExercises } from '@/domain/workouts/deriveTags';
import { estimateMinutes, roundToDurationTag } from '@/domain/workouts/duration';
import { SPACE } from '@/theme/tokens';

import { useChangeDraft, useDraftValue } from './draftDocument';
import { TagField } from './TagField';

function DifficultyField() {
  const difficulty = useDraftValue((draft) => draft.difficulty);
  const changeDraft = useChangeDraft();
  return (
    <TagField path="difficulty" label="Difficulty">
      <Segments
        label="Difficulty"
        options={TAG_OPTIONS.difficulty}
        value={difficulty}
        onChange={(value) => changeDraft({ difficulty: value })}
      />
    </TagField>
  );
}

function DurationField() {
  const durationMin = useDraftValue((draft) => draft.durationMin);
  const suggestion = useDraftValue(({ rows }) =>
    rows.length > 0 ? roundToDurationTag(estimateMinutes(rows)) : null,
  );
  const changeDraft = useChangeDraft();
  return (
    <View style={styles.group}>
      <TagField path="durationMin" label="Duration">
        <Segments
          label="Duration"
          options={TAG_OPTIONS.durationMin}
          value={durationMin}
          onChange={(value) => changeDraft({ durationMin: value })}
        />
      </TagField>
      {suggestion !== null && (
        <Notice
          icon={Timer}
          message={`Estimate: closest to ${formatMinutes(suggestion)}`}
          action={
            suggestion === durationMin
              ? undefined
              : { label: 'Use it', onPress: () => changeDraft({ durationMin: suggestion }) }
          }
        />
      )}
    </View>
  );
}

function MuscleGroupsField() {
  const muscleGroups = useDraftValue(getDraftMuscleGroups);
  const followsRows = useDraftValue((draft) => draft.muscleGroups === null);
  const changeDraft = useChangeDraft();
  const hint = followsRows ? 'These follow your exercises until you change them.' : undefined;
  return (
    <TagField path="muscleGroups" label="Muscle groups" hint={hint}>
      <MuscleGroupChoice
        values={muscleGroups}
        onChange={(values) => changeDraft({ muscleGroups: values })}
      />
      {!followsRows && (
        <Button
          label="Match my exercises"
          variant="plain"
          onPress={() => changeDraft({ muscleGroups: null })}
        />
      )}
    </TagField>
  );
}

function EquipmentField() {
  const equipment = useDraftValue(getDraftEquipment);
  const exercises = useDraftValue((draft, exercisesById) =>
    lookUpExercises(draft.rows, exercisesById),
  );
  const changeDraft = useChangeDraft();
  const showToast = useToast();

  function handleChange(values: Equipment[]) {
    changeDraft({ extraEquipment: listExtraEquipment(values, exercises) });
    const unequipped = exercises.find(
      (exercise) => !isEquipmentAvailable(exercise.equipment, values),
    );
    if (unequipped) {
      showToast({
        message: `${unequipped.name} needs: ${formatEquipmentList(unequipped.equipment)}`,
      });
    }
  }

  return (
    <TagField path="equipment" label="Equipment" hint="Always includes what your exercises need.">
      <PresetSegments
        label="Equipment presets"
        presets={EQUIPMENT_PRESETS}
        values={equipment}
        onChange={handleChange}
      />
      <ChipGroup
        label="Equipment"
        options={TAG_OPTIONS.equipment}
        values={equipment}
        onChange={(values, toggledValue) => handleChange(toggledValue === 'none' ? [] : values)}
      />
    </TagField>
  );
}

/** The tags that follow the rows. The goal stands above them, since it sets their scheme. */
export function TagSection() {
  return (
    <Section title="Tags">
      <View style={styles.fields}>
        <DifficultyField />
        <DurationField />
        <MuscleGroupsField />
        <EquipmentField />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.xl }, group: { gap: SPACE.sm } });
