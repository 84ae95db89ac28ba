import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { Chip } from './Chip';

export type ChoiceOption<Value> = { value: Value; label: string; caption?: string };

type ChipRowProps = { label: string; children: ReactNode };

/** A wrapping row of chips; `label` is its accessible name. */
export function ChipRow({ label, children }: ChipRowProps) {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

type ChipGroupProps<Value> = {
  label: string;
  options: readonly ChoiceOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[], toggledValue: Value) => void;
};

/** A multiple choice. For a single choice, use Segments. */
export function ChipGroup<Value>({ label, options, values, onChange }: ChipGroupProps<Value>) {
  function toggleValue(value: Value) {
    const others = values.filter((selected) => selected !== value);
    onChange(values.includes(value) ? others : [...others, value], value);
  }

  return (
    <ChipRow label={label}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={chipProps.label}
          role="checkbox"
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
          {...chipProps}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
