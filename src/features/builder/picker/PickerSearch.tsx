import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';
import { useStore } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { ActiveFilterChips } from '@/components/workout/ActiveFilterChips';
import { FilterButton } from '@/components/workout/FilterButton';
import { buildPickerSections, type PickerEntry } from '@/domain/builder/pickerSections';
import type { Exercise } from '@/domain/exercises/exercise';
import { countFilterValues, EMPTY_TAG_FILTERS, type TagFilters } from '@/domain/filters';
import { MAX_ITEMS_MESSAGE } from '@/domain/workouts/workout';
import { useExerciseSearch } from '@/features/exercises/useExerciseSearch';
import type { RootState } from '@/state/store';
import { CONTENT_COLUMN, SPACE } from '@/theme/tokens';

import { PickerResultRow } from './PickerResultRow';
import { selectShortlists } from './selectShortlists';

const FILTER_KEYS = ['muscleGroups', 'equipment'] as const;
const DOUBLE_TAP_MS = 350;
/** Small, because each key press renders every row that is drawn. */
const DRAW_DISTANCE = 72;

type PickerSearchProps = {
  /** The exercise that a pick replaces; undefined when a pick adds a row. */
  replaced?: Exercise;
  isFull: boolean;
  onPick: (exercise: Exercise) => void;
};

function getEntryType(entry: PickerEntry): string {
  return typeof entry;
}

/** The search field, the filters and the results. */
export function PickerSearch({ replaced, isFull, onPick }: PickerSearchProps) {
  const store = useStore<RootState>();
  const searchExercises = useExerciseSearch();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_TAG_FILTERS);
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlashListRef<PickerEntry>>(null);
  const lastPickRef = useRef<{ exercise: Exercise; hadQuery: boolean; pickedAt: number }>(null);

  const entries = useMemo(() => {
    const results = searchExercises(query, filters);
    // The shortlists are read without subscribing, so that a star or a pick moves no row.
    return query.trim() === ''
      ? buildPickerSections(results, selectShortlists(store.getState(), replaced))
      : results;
  }, [filters, query, replaced, searchExercises, store]);

  function scrollToTop() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function handleQueryChange(text: string) {
    lastPickRef.current = null;
    scrollToTop();
    setQuery(text);
  }

  function handleFiltersChange(nextFilters: TagFilters) {
    scrollToTop();
    setFilters(nextFilters);
  }

  const hasQuery = query !== '';
  const handlePick = useCallback(
    (exercise: Exercise) => {
      const lastPick = lastPickRef.current;
      // The second tap of a double tap lands on the same row, or on the one that replaced it.
      const isRepeat = lastPick?.hadQuery || lastPick?.exercise === exercise;
      if (lastPick && isRepeat && Date.now() - lastPick.pickedAt < DOUBLE_TAP_MS) {
        return;
      }
      lastPickRef.current = { exercise, hadQuery: hasQuery, pickedAt: Date.now() };
      if (hasQuery) {
        scrollToTop();
        setQuery('');
      }
      // A member who browses on a phone has put the keyboard away, so it stays away.
      if (!replaced && (hasQuery || Platform.OS === 'web')) {
        inputRef.current?.focus();
      }
      onPick(exercise);
    },
    [hasQuery, onPick, replaced],
  );

  const renderEntry = useCallback<ListRenderItem<PickerEntry>>(
    ({ item }) =>
      typeof item === 'string' ? (
        <Text variant="label" color="textSecondary" headingLevel={2} style={styles.sectionTitle}>
          {item}
        </Text>
      ) : (
        <PickerResultRow
          exercise={item}
          actionLabel={replaced ? 'Use' : 'Add'}
          disabled={isFull}
          onPick={handlePick}
        />
      ),
    [handlePick, isFull, replaced],
  );

  const hasFilters = countFilterValues(filters) > 0;
  return (
    <>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField
              ref={inputRef}
              label="Search exercises"
              value={query}
              onChangeText={handleQueryChange}
              autoFocus={!isFull}
            />
          </View>
          <FilterButton filters={filters} onChange={handleFiltersChange} tagKeys={FILTER_KEYS} />
        </View>
        <ActiveFilterChips filters={filters} onChange={handleFiltersChange} />
        {isFull && <Notice tone="warning" message={MAX_ITEMS_MESSAGE} />}
      </View>
      <ScreenList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        getItemType={getEntryType}
        drawDistance={DRAW_DISTANCE}
        // The web dismisses on any scroll, including the one that follows a key press.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        ListEmptyComponent={
          <StateMessage
            icon={SearchX}
            title="No exercise matches"
            message={
              hasFilters
                ? 'Your filters may be hiding it.'
                : 'Try fewer words, or another name for it.'
            }
          >
            {hasFilters && (
              <Button
                label="Clear filters"
                variant="secondary"
                onPress={() => handleFiltersChange(EMPTY_TAG_FILTERS)}
              />
            )}
          </StateMessage>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...CONTENT_COLUMN,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  searchRow: { alignItems: 'center', flexDirection: 'row', gap: SPACE.sm },
  searchField: { flex: 1 },
  sectionTitle: { paddingTop: SPACE.md },
});
