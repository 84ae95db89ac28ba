import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { DiscoverQuery } from '@/api/endpoints';
import type { DiscoverPage, MemberProfile, Page, ReportedWorkout } from '@/domain/responses';
import type { ReportReason } from '@/domain/workouts/report';
import type { Workout } from '@/domain/workouts/workout';

import { fetchWithSaveCounts } from './cache/saveCounts';
import { type ApiCall, callApi } from './core/callApi';
import { syncAccount } from './core/scheduler';
import { createAccountThunk } from './core/tasks';
import type { AccountScope } from './core/types';
import { flushChannel } from './outbox/flushChannel';
import type { ActionFailure, Outcome } from './outcome';

type Cursor = string | null;

/** One page of a member's workouts, with the profile's own fields. */
export type ProfilePage = Omit<MemberProfile, 'workouts'> & Page<Workout>;

/** Invalidating this tag refetches whatever is on screen. */
export const REMOTE_TAGS = ['Remote' as const];

/** An invalidation refetches every cached page in turn, so a longer Discover list opts out of it. */
const MAX_INVALIDATED_PAGE_COUNT = 3;

const PAGED_QUERY_OPTIONS = {
  providesTags: REMOTE_TAGS,
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
  },
};

async function runTask<Value>(
  { dispatch }: BaseQueryApi,
  task: (scope: AccountScope) => Promise<Value>,
) {
  const outcome = await dispatch<Promise<Outcome<Value>>>(createAccountThunk(task));
  return outcome.ok ? { data: outcome.value } : { error: outcome.failure };
}

function fetchWorkoutPage<Value extends DiscoverPage>(context: BaseQueryApi, call: ApiCall<Value>) {
  return runTask(context, (scope) =>
    fetchWithSaveCounts(scope, call, ({ items, featured = [] }) => [...items, ...featured]),
  );
}

function runMutation(context: BaseQueryApi, call: ApiCall<unknown>) {
  return runTask(context, (scope) => callApi(scope, call).then(() => null));
}

/** Resolves after the refresh, so that the store's selectors already show the change. */
function runMutationAndSync(context: BaseQueryApi, call: ApiCall<unknown>) {
  return runTask(context, async (scope) => {
    await callApi(scope, call);
    await syncAccount(scope);
    return null;
  });
}

/**
 * Other members' data, and the calls that need the server's answer. Queries refetch on reconnect,
 * and are forgotten at sign-out.
 */
export const remoteApi = createApi({
  reducerPath: 'remote',
  baseQuery: fakeBaseQuery<ActionFailure>(),
  tagTypes: REMOTE_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    discover: build.infiniteQuery<DiscoverPage, Omit<DiscoverQuery, 'cursor'>, Cursor>({
      ...PAGED_QUERY_OPTIONS,
      providesTags: (data) =>
        data && data.pages.length <= MAX_INVALIDATED_PAGE_COUNT ? REMOTE_TAGS : [],
      queryFn: ({ queryArg, pageParam }, context) =>
        fetchWorkoutPage(context, (api) =>
          api.listDiscover({ ...queryArg, cursor: pageParam ?? undefined }),
        ),
    }),
    workout: build.query<Workout, string>({
      providesTags: REMOTE_TAGS,
      queryFn: (workoutId, context) =>
        runTask(context, (scope) =>
          fetchWithSaveCounts(
            scope,
            (api) => api.getWorkout(workoutId),
            (workout) => [workout],
          ),
        ),
    }),
    profile: build.infiniteQuery<ProfilePage, string, Cursor>({
      ...PAGED_QUERY_OPTIONS,
      queryFn: ({ queryArg: username, pageParam }, context) =>
        fetchWorkoutPage(context, async (api) => {
          const { workouts, ...profile } = await api.getProfile(username, pageParam ?? undefined);
          return { ...profile, ...workouts };
        }),
    }),
    featured: build.infiniteQuery<Page<Workout>, DiscoverQuery, Cursor>({
      ...PAGED_QUERY_OPTIONS,
      queryFn: ({ queryArg, pageParam }, context) =>
        fetchWorkoutPage(context, (api) =>
          api.listFeatured({ ...queryArg, cursor: pageParam ?? queryArg.cursor }),
        ),
    }),
    candidates: build.infiniteQuery<Page<Workout>, void, Cursor>({
      ...PAGED_QUERY_OPTIONS,
      queryFn: ({ pageParam }, context) =>
        fetchWorkoutPage(context, (api) => api.listCandidates(pageParam ?? undefined)),
    }),
    reported: build.infiniteQuery<Page<ReportedWorkout>, void, Cursor>({
      ...PAGED_QUERY_OPTIONS,
      queryFn: ({ pageParam }, context) =>
        runTask(context, (scope) =>
          callApi(scope, (api) => api.listReported(pageParam ?? undefined)),
        ),
    }),

    setFeatured: build.mutation<null, { workoutId: string; featured: boolean }>({
      invalidatesTags: REMOTE_TAGS,
      queryFn: async ({ workoutId, featured }, context) => {
        // The write that creates or publishes the workout may still be queued.
        await runTask(context, (scope) => flushChannel(scope, 'records'));
        return runMutationAndSync(context, (api) => api.setFeatured(workoutId, featured));
      },
    }),
    setHiddenReason: build.mutation<null, { workoutId: string; reason: ReportReason | null }>({
      invalidatesTags: REMOTE_TAGS,
      queryFn: ({ workoutId, reason }, context) =>
        runMutationAndSync(context, (api) => api.setHiddenReason(workoutId, reason)),
    }),
    setBlocked: build.mutation<null, { username: string; isBlocked: boolean }>({
      invalidatesTags: REMOTE_TAGS,
      queryFn: ({ username, isBlocked }, context) =>
        runMutationAndSync(context, (api) =>
          isBlocked ? api.blockMember(username) : api.unblockMember(username),
        ),
    }),
    dismissReports: build.mutation<null, string>({
      invalidatesTags: REMOTE_TAGS,
      queryFn: (workoutId, context) => runMutation(context, (api) => api.dismissReports(workoutId)),
    }),
    reportWorkout: build.mutation<null, { workoutId: string; reason: ReportReason }>({
      queryFn: ({ workoutId, reason }, context) =>
        runMutation(context, (api) => api.reportWorkout(workoutId, reason)),
    }),
    sendWorkout: build.mutation<null, { workoutId: string; username: string }>({
      queryFn: ({ workoutId, username }, context) =>
        runMutation(context, (api) => api.sendWorkout(workoutId, username)),
    }),
  }),
});

export const {
  useDiscoverInfiniteQuery,
  useWorkoutQuery,
  useProfileInfiniteQuery,
  useFeaturedInfiniteQuery,
  useCandidatesInfiniteQuery,
  useReportedInfiniteQuery,
  useSetFeaturedMutation,
  useSetHiddenReasonMutation,
  useSetBlockedMutation,
  useDismissReportsMutation,
  useReportWorkoutMutation,
  useSendWorkoutMutation,
} = remoteApi;
