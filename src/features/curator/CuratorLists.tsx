import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailureMessage } from '@/components/requests/FailureMessage';
import { FailureNotice } from '@/components/requests/FailureNotice';
import { NextPageStatus } from '@/components/requests/NextPageStatus';
import { type InfiniteQuery, usePagedList } from '@/components/requests/usePagedList';
import { ScreenList } from '@/components/ui/ScreenList';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Page, ReportedWorkout } from '@/domain/responses';
import { MIN_CANDIDATE_SAVE_COUNT } from '@/domain/workouts/popularity';
import type { Workout } from '@/domain/workouts/workout';
import {
  useCandidatesInfiniteQuery,
  useFeaturedInfiniteQuery,
  useReportedInfiniteQuery,
} from '@/state/remoteApi';
import { flattenPages, getListedWorkoutId } from '@/state/remotePages';
import { SPACE } from '@/theme/tokens';

import { FeaturingCard, ReportCard } from './CuratorCards';

const SKELETON_CARD_HEIGHT = 160;

export function CandidateList() {
  return (
    <CuratorList<Workout>
      query={useCandidatesInfiniteQuery()}
      renderCard={(workout) => <FeaturingCard workout={workout} />}
      emptyMessage={
        <StateMessage
          icon={Flame}
          title="No candidates yet"
          message={`Public workouts show up here at ${MIN_CANDIDATE_SAVE_COUNT} saves. You can feature any public workout from its own page.`}
        />
      }
    />
  );
}

export function FeaturedList() {
  return (
    <CuratorList<Workout>
      query={useFeaturedInfiniteQuery({})}
      renderCard={(workout) => <FeaturingCard workout={workout} />}
      emptyMessage={
        <StateMessage
          icon={Flame}
          title="Nothing is featured"
          message="Feature a candidate, or any public workout from its own page."
        />
      }
    />
  );
}

export function ReportedList() {
  return (
    <CuratorList<ReportedWorkout>
      query={useReportedInfiniteQuery()}
      renderCard={(report) => <ReportCard report={report} />}
      emptyMessage={
        <StateMessage
          icon={Flag}
          title="No open reports"
          message="Reported and hidden workouts show up here."
        />
      }
    />
  );
}

type CuratorListProps<Item> = {
  query: InfiniteQuery & { data?: { pages: Page<Item>[] } };
  renderCard: (item: Item) => ReactElement;
  emptyMessage: ReactElement;
};

function CuratorList<Item extends Workout | ReportedWorkout>({
  query,
  renderCard,
  emptyMessage,
}: CuratorListProps<Item>) {
  const list = usePagedList(query);

  if (list.failure && !query.data) {
    return <FailureMessage failure={list.failure} onRetry={list.retryRequest} />;
  }
  return (
    <ScreenList<Item>
      data={flattenPages(query.data)}
      keyExtractor={getListedWorkoutId}
      renderItem={({ item }) => (
        // The key keeps a card's pending request from being recycled to another workout.
        <View key={getListedWorkoutId(item)} style={styles.cell}>
          {renderCard(item)}
        </View>
      )}
      {...list.listProps}
      ListHeaderComponent={
        list.failure && <FailureNotice failure={list.failure} onRetry={list.retryRequest} />
      }
      ListHeaderComponentStyle={styles.cell}
      ListEmptyComponent={query.data ? emptyMessage : <Skeleton height={SKELETON_CARD_HEIGHT} />}
      footer={<NextPageStatus list={list} />}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: SPACE.md } });
