import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type Dispatch, memo, type SetStateAction, useState } from 'react';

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

type TagFilterFieldProps = {
  tagKey: keyof TagFilters;
  values: readonly (string | number)[];
  onChange: Dispatch<SetStateAction<TagFilters>>;
};

const TagFilterField = memo(function TagFilterField({
  tagKey,
  values,
  onChange,
}: TagFilterFieldProps) {
  return (
    <Field label={FILTER_LABELS[tagKey]}>
      <ChipGroup
        label={FILTER_LABELS[tagKey]}
        options={TAG_OPTIONS[tagKey]}
        values={values}
        onChange={(nextValues) => onChange((filters) => ({ ...filters, [tagKey]: nextValues }))}
      />
    </Field>
  );
});

type FilterButtonProps = {
  filters: TagFilters;
  onChange: Dispatch<SetStateAction<TagFilters>>;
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
          <TagFilterField
            key={tagKey}
            tagKey={tagKey}
            values={filters[tagKey]}
            onChange={onChange}
          />
        ))}
      </Sheet>
    </>
  );
});
