import { MUSCLE_GROUP_PRESETS } from '@/domain/presets';
import type { MuscleGroup } from '@/domain/tags';

import { ChipGroup } from '../ui/ChipGroup';
import { PresetSegments } from './PresetSegments';
import { TAG_OPTIONS } from './tagOptions';

type MuscleGroupChoiceProps = {
  values: readonly MuscleGroup[];
  onChange: (values: MuscleGroup[]) => void;
  captions?: Partial<Record<MuscleGroup, string>>;
};

export function MuscleGroupChoice({ values, onChange, captions }: MuscleGroupChoiceProps) {
  const options = TAG_OPTIONS.muscleGroups.map((option) => ({
    ...option,
    caption: captions?.[option.value],
  }));
  return (
    <>
      <PresetSegments
        label="Muscle presets"
        presets={MUSCLE_GROUP_PRESETS}
        values={values}
        onChange={onChange}
      />
      <ChipGroup label="Muscle groups" options={options} values={values} onChange={onChange} />
    </>
  );
}
