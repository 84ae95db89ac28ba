import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { MuscleGroupChoice } from '@/components/workout/MuscleGroupChoice';
import { TAG_OPTIONS } from '@/components/workout/tagOptions';
import { type GeneratorRequest, resolveCatchAll } from '@/domain/generator/request';
import { EQUIPMENT_PRESETS, findPreset, type TagPreset } from '@/domain/presets';
import type { Equipment } from '@/domain/tags';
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
  const hasHistory = Object.keys(captions).length > 0;
  return (
    <Field label="Muscle groups" annotation={hasHistory ? 'Last trained' : undefined}>
      <MuscleGroupChoice
        values={muscleGroups}
        captions={captions}
        onChange={(values) => setMuscleGroups(resolveCatchAll(values, 'fullBody'))}
      />
    </Field>
  );
}

const EQUIPMENT_SEGMENTS = [
  ...EQUIPMENT_PRESETS.map((preset) => ({ value: preset, label: preset.label })),
  { value: 'custom' as const, label: 'Custom' },
];

function EquipmentField() {
  const [equipment, setEquipment] = useRequestField('equipment');
  // Keeps the chips open when a tap on one happens to produce a preset.
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const preset = isCustomChosen ? undefined : findPreset(EQUIPMENT_PRESETS, equipment);

  function handleSegmentChange(segment: TagPreset<Equipment> | 'custom') {
    setIsCustomChosen(segment === 'custom');
    if (segment !== 'custom') {
      setEquipment(segment.values);
    }
  }

  function handleChipsChange(values: Equipment[]) {
    setIsCustomChosen(true);
    setEquipment(resolveCatchAll(values, 'none'));
  }

  return (
    <Field label="Equipment I have">
      <Segments
        label="Equipment presets"
        options={EQUIPMENT_SEGMENTS}
        value={preset ?? 'custom'}
        onChange={handleSegmentChange}
      />
      {!preset && (
        <ChipGroup
          label="Equipment I have"
          options={TAG_OPTIONS.equipment}
          values={equipment}
          onChange={handleChipsChange}
        />
      )}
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
      <EquipmentField />
      <SingleTagField tagKey="durationMin" label="Duration" />
      <SingleTagField tagKey="goal" label="Goal" />
      <SingleTagField tagKey="difficulty" label="Difficulty" />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.lg } });
