import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useAccountRefresh } from '@/components/requests/useAccountRefresh';
import { useRunAction } from '@/components/requests/useRunAction';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/state/hooks';
import {
  discardCorruptWrites,
  selectCorruptCount,
  selectPendingWrites,
  selectRefusedWrites,
} from '@/state/pendingWrites';
import { selectIsOffline } from '@/state/sync';

import { RefusedWriteCard } from './RefusedWriteCard';

export function PendingChangesScreen() {
  const runAction = useRunAction();
  const { refreshing, onRefresh } = useAccountRefresh();
  const isOffline = useAppSelector(selectIsOffline);
  const corruptCount = useAppSelector(selectCorruptCount);
  const refusedWrites = useAppSelector(selectRefusedWrites);
  const pendingWrites = useAppSelector(selectPendingWrites);
  const waitingWrites = pendingWrites.filter(({ refusal }) => refusal === null);

  return (
    <Screen
      title="Sync"
      footer={
        <Button label="Sync now" variant="secondary" isLoading={refreshing} onPress={onRefresh} />
      }
    >
      <ScreenScrollView>
        {isOffline && (
          <Notice
            icon={WifiOff}
            message="You're offline. Changes are kept on this device and sent when you reconnect."
          />
        )}
        {corruptCount > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(corruptCount, 'change')} on this device got damaged and couldn't be sent. Check your latest workouts and calendar.`}
            action={{ label: 'Dismiss', onPress: () => runAction(discardCorruptWrites()) }}
          />
        )}
        {refusedWrites.length > 0 && (
          <Section title="Needs your decision">
            {refusedWrites.map((write) => (
              <RefusedWriteCard key={write.entryId} write={write} />
            ))}
          </Section>
        )}
        {waitingWrites.length > 0 && (
          <Section title="Waiting to send">
            <RowGroup>
              {waitingWrites.map(({ entryId, label, name }) => (
                <Row key={entryId} icon={CloudUpload} title={label} subtitle={name ?? undefined} />
              ))}
            </RowGroup>
          </Section>
        )}
        {pendingWrites.length + corruptCount === 0 && (
          <StateMessage
            icon={CloudCheck}
            title="Everything is synced"
            message="Nothing on this device is waiting to be sent."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
