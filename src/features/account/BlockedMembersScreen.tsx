import Ban from 'lucide-react-native/icons/ban';

import { AccountPlaceholder } from '@/components/requests/AccountPlaceholder';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/state/hooks';
import { selectBlockedMembers } from '@/state/shares';
import { SIZE } from '@/theme/tokens';

import { useBlockToggle } from './useBlockToggle';

const EXPLANATION = "You don't see a blocked member's workouts, and they can't send you any.";

export function BlockedMembersScreen() {
  const blockedMembers = useAppSelector(selectBlockedMembers);
  return (
    <Screen title="Blocked members">
      <ScreenScrollView>
        {blockedMembers.length === 0 ? (
          <AccountPlaceholder skeleton={<Skeleton height={SIZE.row} />}>
            <StateMessage icon={Ban} title="You haven't blocked anyone" message={EXPLANATION} />
          </AccountPlaceholder>
        ) : (
          <>
            <Text color="textSecondary">{EXPLANATION}</Text>
            <RowGroup>
              {blockedMembers.map(({ username }) => (
                <BlockedMemberRow key={username} username={username} />
              ))}
            </RowGroup>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function BlockedMemberRow({ username }: { username: string }) {
  const { toggleBlock } = useBlockToggle(username);
  return (
    <Row
      title={`@${username}`}
      trailing={
        <Button
          variant="plain"
          label="Unblock"
          accessibilityLabel={`Unblock @${username}`}
          onPress={toggleBlock}
        />
      }
    />
  );
}
