import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DiscoverQuery } from '@/api/endpoints';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import type { Page } from '@/domain/responses';
import type { Workout } from '@/domain/workouts/workout';
import { FeaturedCard } from '@/features/workout/FeaturedCard';
import { SPACE } from '@/theme/tokens';

import { useFeaturedPages } from './useFeaturedPages';

const MAX_CARD_WIDTH = 320;
const CARD_GAP = SPACE.md;
/** Leaves the next card's edge in view, which shows that the strip scrolls. */
const MIN_REMAINING_WIDTH = 56;

type FeaturedStripProps = { firstPage: Page<Workout>; searchQuery: DiscoverQuery };

export const FeaturedStrip = memo(function FeaturedStrip({
  firstPage,
  searchQuery,
}: FeaturedStripProps) {
  const { workouts, fetchNextPage } = useFeaturedPages(firstPage, searchQuery);
  const listRef = useRef<FlatList<Workout>>(null);
  const offsetRef = useRef(0);
  const windowWidth = useWindowDimensions().width;
  const cardWidth = Math.min(MAX_CARD_WIDTH, windowWidth - MIN_REMAINING_WIDTH);
  const interval = cardWidth + CARD_GAP;
  // A wide window is likely to have a mouse, which cannot swipe.
  const hasArrows = windowWidth > 2 * interval && workouts.length > 2;

  function scrollByCards(cardCount: number) {
    listRef.current?.scrollToOffset({ offset: offsetRef.current + cardCount * interval });
  }

  return (
    <Section
      role="region"
      aria-label="Featured"
      title="Featured"
      trailing={
        hasArrows && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous featured"
              onPress={() => scrollByCards(-2)}
            />
            <IconButton
              icon={ChevronRight}
              label="Next featured"
              onPress={() => scrollByCards(2)}
            />
          </>
        )
      }
    >
      <FlatList
        ref={listRef}
        horizontal
        data={workouts}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <FeaturedCard workout={item} width={cardWidth} />
          </View>
        )}
        getItemLayout={(_, index) => ({ index, length: interval, offset: interval * index })}
        initialNumToRender={2}
        windowSize={3}
        onEndReached={fetchNextPage}
        onEndReachedThreshold={2}
        snapToInterval={interval}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onScroll={(event) => {
          offsetRef.current = event.nativeEvent.contentOffset.x;
        }}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  // The cards scroll under the screen's side padding.
  list: { marginHorizontal: -SPACE.lg },
  content: { paddingLeft: SPACE.lg, paddingRight: SPACE.lg - CARD_GAP },
  cell: { paddingRight: CARD_GAP },
});
