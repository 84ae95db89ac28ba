import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useRunAction } from '@/components/requests/useRunAction';
import { Notice } from '@/components/ui/Notice';
import { OFFLINE_MESSAGE } from '@/domain/errors';
import { useAppSelector } from '@/state/hooks';
import { refreshAccount, selectIsOffline } from '@/state/sync';

/** Says why the sessions of `period`, such as "this month", cannot be shown. */
export function MissingSessionsNotice({ period }: { period: string }) {
  const runAction = useRunAction();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <Notice
      tone="warning"
      icon={isOffline ? WifiOff : undefined}
      message={`${isOffline ? OFFLINE_MESSAGE : "Setfolk isn't answering"}, and ${period} isn't on this device.`}
      action={{ label: 'Retry', onPress: () => runAction(refreshAccount()) }}
    />
  );
}
