import { useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import { FailureMessage } from '@/components/requests/FailureMessage';
import { FailureNotice } from '@/components/requests/FailureNotice';
import { NextPageStatus } from '@/components/requests/NextPageStatus';
import { type PagedList, usePagedList } from '@/components/requests/usePagedList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { useBlockToggle } from '@/features/account/useBlockToggle';
import { WorkoutGrid, WorkoutGridSkeleton } from '@/features/workout/WorkoutGrid';
import { selectUser } from '@/state/auth';
import { useAppSelector } from '@/state/hooks';
import { useProfileInfiniteQuery, type ProfilePage } from '@/state/remoteApi';
import { flattenPages } from '@/state/remotePages';
import { SPACE } from '@/theme/tokens';

import { MemberHeading } from './MemberHeading';

/** A profile as other members see it. */
export function MemberScreen() {
  const { username } = useLocalSearchParams<{ username: string }>();
  const ownUsername = useAppSelector((state) => selectUser(state)?.username);
  const query = useProfileInfiniteQuery(username, { refetchCachedPages: false });
  const list = usePagedList(query);
  const profile = query.currentData?.pages[0];
  const workouts = flattenPages(query.currentData);

  return (
    <Screen
      title="Member"
      pageTitle={profile && `@${profile.username}`}
      titleActions={
        profile && profile.username !== ownUsername && <BlockButton username={profile.username} />
      }
    >
      <WorkoutGrid
        data={workouts}
        {...list.listProps}
        ListHeaderComponent={
          profile && (
            <View style={styles.header}>
              <MemberHeading member={profile} />
              {list.failure && <FailureNotice failure={list.failure} onRetry={list.retryRequest} />}
              {workouts.length > 0 && <Section title="Public workouts" />}
            </View>
          )
        }
        ListEmptyComponent={
          profile ? <NoMemberWorkouts profile={profile} /> : <MissingMember list={list} />
        }
        footer={<NextPageStatus list={list} />}
      />
    </Screen>
  );
}

function BlockButton({ username }: { username: string }) {
  const { isBlocked, toggleBlock } = useBlockToggle(username);
  return <Button label={isBlocked ? 'Unblock' : 'Block'} variant="plain" onPress={toggleBlock} />;
}

function MissingMember({ list: { failure, retryRequest } }: { list: PagedList }) {
  if (!failure) {
    return <WorkoutGridSkeleton />;
  }
  return failure.code === 'notFound' || failure.code === 'invalidInput' ? (
    <StateMessage
      icon={SearchX}
      title="No such member"
      message="Check the spelling. The account may also have been deleted."
    />
  ) : (
    <FailureMessage failure={failure} onRetry={retryRequest} />
  );
}

function NoMemberWorkouts({ profile }: { profile: ProfilePage }) {
  const { isBlocked } = useBlockToggle(profile.username);

  if (isBlocked) {
    return (
      <StateMessage
        icon={Ban}
        title="You blocked this member"
        message="Unblock them to see their workouts."
      />
    );
  }
  return profile.isPublic ? (
    <StateMessage
      icon={Dumbbell}
      title="Nothing published yet"
      message="Their public workouts will show up here."
    />
  ) : (
    <StateMessage
      icon={Lock}
      title="This profile is private"
      message="You can still send them a workout from its Share button."
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.xxl, paddingBottom: SPACE.md, paddingTop: SPACE.sm },
});
