import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState } from 'react';

import { countFilterValues, EMPTY_TAG_FILTERS, type TagFilters } from '@/domain/filters';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { TAG_KEYS, TAG_OPTIONS } from './tagOptions';

const FILTER_LABELS: Record<keyof TagFilters, string> = {
  muscleGroups: 'Muscle groups',
  equipment: 'Equipment I have',
  durationMin: 'Duration',
  goal: 'Goal',
  difficulty: 'Difficulty',
};

type FilterButtonProps = {
  filters: TagFilters;
  onChange: (filters: TagFilters) => void;
  /** The tags that the sheet offers; all five by default. */
  tagKeys?: readonly (keyof TagFilters)[];
};

/** Opens the filter sheet. Each change applies at once. */
export const FilterButton = memo(function FilterButton({
  filters,
  onChange,
  tagKeys = TAG_KEYS,
}: FilterButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const activeCount = countFilterValues(filters);

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={activeCount > 0 ? `Filters, ${activeCount} on` : 'Filters'}
        variant={activeCount > 0 ? 'primary' : 'surface'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Filters"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <ButtonRow>
            <Button
              label="Clear all"
              variant="secondary"
              onPress={() => onChange(EMPTY_TAG_FILTERS)}
            />
            <Button label="Show results" onPress={() => setIsOpen(false)} />
          </ButtonRow>
        }
      >
        {tagKeys.map((tagKey) => (
          <Field key={tagKey} label={FILTER_LABELS[tagKey]}>
            <ChipGroup<string | number>
              label={FILTER_LABELS[tagKey]}
              options={TAG_OPTIONS[tagKey]}
              values={filters[tagKey]}
              onChange={(values) => onChange({ ...filters, [tagKey]: values })}
            />
          </Field>
        ))}
      </Sheet>
    </>
  );
});
