import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { useRunAction } from '@/components/requests/useRunAction';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { ReceivedShare } from '@/domain/library/records';
import { useBlockToggle } from '@/features/account/useBlockToggle';
import { dismissShare } from '@/state/shares';

export function ShareOptionsButton({
  workout,
  fromUsername,
}: Pick<ReceivedShare, 'workout' | 'fromUsername'>) {
  const runAction = useRunAction();
  const { toggleBlock } = useBlockToggle(fromUsername);
  const [isOpen, setIsOpen] = useState(false);

  function handleDismiss() {
    setIsOpen(false);
    void runAction(dismissShare(workout.id));
  }

  function handleBlock() {
    setIsOpen(false);
    void toggleBlock();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${workout.name}`}
        color="textSecondary"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={workout.name} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          <Row icon={X} title="Dismiss" onPress={handleDismiss} />
          <Row icon={Ban} title={`Block @${fromUsername}`} isDestructive onPress={handleBlock} />
        </RowGroup>
      </Sheet>
    </>
  );
}
