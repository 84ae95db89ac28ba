import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { selectUser } from '@/state/auth';
import { selectAppearance, setAppearance } from '@/state/device';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { useAccountExit } from './useAccountExit';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AccountScreen() {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const appearance = useAppSelector(selectAppearance);
  const { requestSignOut, requestDeletion, isDeleting } = useAccountExit();

  return (
    <Screen title="Account">
      <ScreenScrollView>
        <RowGroup>
          {user && <Row icon={UserRound} title={`@${user.username}`} subtitle={user.email} />}
          <Row
            icon={KeyRound}
            title="Change password"
            hasChevron
            onPress={() => router.navigate('/account/password')}
          />
          <Row
            icon={Ban}
            title="Blocked members"
            hasChevron
            onPress={() => router.navigate('/account/blocked')}
          />
          <Row
            icon={RefreshCw}
            title="Sync"
            hasChevron
            onPress={() => router.navigate('/account/sync')}
          />
        </RowGroup>
        <Section title="Appearance">
          <Segments
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={(value) => dispatch(setAppearance(value))}
          />
        </Section>
        <RowGroup>
          <Row
            icon={UsersRound}
            title="Community rules"
            hasChevron
            onPress={() => router.navigate('/rules')}
          />
          <Row
            icon={ShieldCheck}
            title="Privacy"
            hasChevron
            onPress={() => router.navigate('/privacy')}
          />
        </RowGroup>
        <RowGroup>
          <Row icon={LogOut} title="Sign out" onPress={requestSignOut} />
          <Row
            icon={Trash}
            title={isDeleting ? 'Deleting account…' : 'Delete account'}
            isDestructive
            disabled={isDeleting}
            onPress={requestDeletion}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
