import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { cleanName } from '@/domain/text';
import { WORKOUT_LIMITS } from '@/domain/workouts/workout';
import { CONTENT_COLUMN, SPACE } from '@/theme/tokens';

const DEBOUNCE_MS = 250;
// `maxLength` counts UTF-16 units, and a code point takes up to two.
const MAX_TEXT_LENGTH = WORKOUT_LIMITS.maxNameLength * 2;

/** Holds the typed text, so that a key press renders only the field. */
export function DiscoverSearch({ onSearch }: { onSearch: (searchText: string) => void }) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(cleanName(text)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [onSearch, text]);

  return (
    <View style={styles.search}>
      <SearchField
        label="Search public workouts"
        value={text}
        onChangeText={setText}
        maxLength={MAX_TEXT_LENGTH}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, paddingBottom: SPACE.sm, paddingHorizontal: SPACE.lg },
});
