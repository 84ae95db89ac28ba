import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { MuscleGroupChoice } from '@/components/workout/MuscleGroupChoice';
import { PresetSegments } from '@/components/workout/PresetSegments';
import { TAG_OPTIONS } from '@/components/workout/tagOptions';
import { type GeneratorRequest, resolveCatchAll } from '@/domain/generator/request';
import { EQUIPMENT_PRESETS } from '@/domain/presets';
import { useLastTrainedCaptions } from '@/features/calendar/useLastTrainedCaptions';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { SPACE } from '@/theme/tokens';

import { requestDocument } from './documents';
import { RequestSummary } from './RequestSummary';

/** Subscribes to one field of the request, so that a tap renders only the field that it changes. */
function useRequestField<Key extends keyof GeneratorRequest>(key: Key) {
  const dispatch = useAppDispatch();
  const value = useAppSelector(
    (state): GeneratorRequest[Key] => requestDocument.selectValue(state)[key],
  );
  function setValue(nextValue: GeneratorRequest[Key]) {
    void dispatch(requestDocument.updateValue((request) => ({ ...request, [key]: nextValue })));
  }
  return [value, setValue] as const;
}

function MuscleGroupsField() {
  const [muscleGroups, setMuscleGroups] = useRequestField('muscleGroups');
  const captions = useLastTrainedCaptions();
  return (
    <Field label="Muscle groups">
      <MuscleGroupChoice
        values={muscleGroups}
        captions={captions}
        onChange={(values) => setMuscleGroups(resolveCatchAll(values, 'fullBody'))}
      />
    </Field>
  );
}

function EquipmentField() {
  const [equipment, setEquipment] = useRequestField('equipment');
  return (
    <Field label="Equipment I have">
      <PresetSegments
        label="Equipment presets"
        presets={EQUIPMENT_PRESETS}
        values={equipment}
        onChange={setEquipment}
      />
      <ChipGroup
        label="Equipment I have"
        options={TAG_OPTIONS.equipment}
        values={equipment}
        onChange={(values) => setEquipment(resolveCatchAll(values, 'none'))}
      />
    </Field>
  );
}

type SingleTagKey = 'goal' | 'durationMin' | 'difficulty';

function SingleTagField({ tagKey, label }: { tagKey: SingleTagKey; label: string }) {
  const [value, setValue] = useRequestField(tagKey);
  return (
    <Field label={label}>
      <Segments<typeof value>
        label={label}
        options={TAG_OPTIONS[tagKey]}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
}

export function RequestForm() {
  return (
    <View style={styles.form}>
      <RequestSummary />
      <MuscleGroupsField />
      <SingleTagField tagKey="goal" label="Goal" />
      <SingleTagField tagKey="durationMin" label="Duration" />
      <EquipmentField />
      <SingleTagField tagKey="difficulty" label="Difficulty" />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.lg } });
