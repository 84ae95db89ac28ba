import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';

export function UnknownAddressScreen() {
  return (
    <Screen title="Page not found">
      <StateMessage
        icon={Compass}
        title="There's nothing at this address"
        message="The link may be mistyped or cut short."
      >
        <Button label="Go to Discover" onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </Screen>
  );
}
