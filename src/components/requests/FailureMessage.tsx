import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { ActionFailure } from '@/state/outcome';

import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';

type FailureMessageProps = { failure: ActionFailure; onRetry: () => void };

/** Replaces content that could not be fetched. */
export function FailureMessage({ failure, onRetry }: FailureMessageProps) {
  const content =
    failure.code === 'offline'
      ? {
          icon: WifiOff,
          title: failure.message,
          message: "This will load when you're back online.",
        }
      : { icon: CircleAlert, title: "Couldn't load this", message: failure.message };

  return (
    <StateMessage {...content}>
      <Button label="Retry" variant="secondary" onPress={onRetry} />
    </StateMessage>
  );
}
