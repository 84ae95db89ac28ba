import X from 'lucide-react-native/icons/x';

import { countFilterValues, type TagFilters } from '@/domain/filters';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipGroup';
import { TAG_KEYS, TAG_OPTIONS } from './tagOptions';

type ActiveFilterChipsProps = { filters: TagFilters; onChange: (filters: TagFilters) => void };

export function ActiveFilterChips({ filters, onChange }: ActiveFilterChipsProps) {
  if (countFilterValues(filters) === 0) {
    return null;
  }

  return (
    <ChipRow label="Active tags">
      {TAG_KEYS.flatMap((tagKey) => {
        const selected: readonly (string | number)[] = filters[tagKey];
        return TAG_OPTIONS[tagKey]
          .filter(({ value }) => selected.includes(value))
          .map(({ value, label }) => (
            <Chip
              key={label}
              label={label}
              accessibilityLabel={`Remove ${label} filter`}
              isSelected
              trailingIcon={X}
              onPress={() =>
                onChange({ ...filters, [tagKey]: selected.filter((other) => other !== value) })
              }
            />
          ));
      })}
    </ChipRow>
  );
}
