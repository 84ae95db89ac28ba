import { findPreset, type TagPreset } from '@/domain/presets';

import { Segments } from '../ui/Segments';

type PresetSegmentsProps<Value> = {
  label: string;
  presets: readonly TagPreset<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

export function PresetSegments<Value>({
  label,
  presets,
  values,
  onChange,
}: PresetSegmentsProps<Value>) {
  return (
    <Segments
      label={label}
      options={presets.map((preset) => ({ value: preset, label: preset.label }))}
      value={findPreset(presets, values) ?? null}
      onChange={(preset) => onChange(preset.values)}
    />
  );
}
