import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';

import { AccountPlaceholder } from '@/components/requests/AccountPlaceholder';
import { useAccountRefresh } from '@/components/requests/useAccountRefresh';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import type { User } from '@/domain/accounts/account';
import { useOpenBuilder } from '@/features/builder/useOpenBuilder';
import { UsernameForm } from '@/features/sharing/UsernameForm';
import { WorkoutGrid, WorkoutGridSkeleton } from '@/features/workout/WorkoutGrid';
import { selectUser } from '@/state/auth';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { remoteApi } from '@/state/remoteApi';
import { toOutcome } from '@/state/remoteErrors';
import { selectOwnWorkouts } from '@/state/workouts';
import { SPACE } from '@/theme/tokens';

import { MemberHeading } from './MemberHeading';
import { PrivacySwitch } from './PrivacySwitch';

export function OwnProfileScreen() {
  const user = useAppSelector(selectUser);
  const workouts = useAppSelector(selectOwnWorkouts);
  const refreshProps = useAccountRefresh();

  return (
    <Screen title="Profile">
      <WorkoutGrid
        data={workouts}
        {...refreshProps}
        ListHeaderComponent={user && <OwnProfileHeader user={user} />}
        ListEmptyComponent={
          <AccountPlaceholder skeleton={<WorkoutGridSkeleton />}>
            <NoOwnWorkouts />
          </AccountPlaceholder>
        }
      />
    </Screen>
  );
}

function OwnProfileHeader({ user }: { user: User }) {
  const dispatch = useAppDispatch();

  async function findMember(username: string) {
    const outcome = toOutcome(
      await dispatch(
        remoteApi.endpoints.profile.initiate(username, {
          subscribe: false,
          forceRefetch: true,
          refetchCachedPages: false,
        }),
      ),
    );
    if (outcome.ok) {
      router.navigate(`/u/${username}`);
    }
    return outcome;
  }

  return (
    <View style={styles.header}>
      <MemberHeading member={user} />
      <RowGroup>
        <PrivacySwitch isPublic={user.isPublic} />
        <Row
          icon={Settings}
          title="Account"
          accessibilityLabel="Account"
          subtitle="Appearance, password, blocked members, sign out"
          hasChevron
          onPress={() => router.navigate('/account')}
        />
        {user.isTrainer && (
          <Row
            icon={Flame}
            title="Curator tools"
            hasChevron
            onPress={() => router.navigate('/curator')}
          />
        )}
      </RowGroup>
      <UsernameForm
        label="A friend's exact username"
        submitLabel="Find user"
        enterKeyHint="search"
        onSubmit={findMember}
      />
      <Section title="Your workouts" />
    </View>
  );
}

function NoOwnWorkouts() {
  const { openNewWorkout } = useOpenBuilder();

  return (
    <StateMessage icon={Dumbbell} title="No workouts of your own yet">
      <Button label="Create your first" variant="secondary" onPress={openNewWorkout} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.xl, paddingBottom: SPACE.md, paddingTop: SPACE.sm },
});
