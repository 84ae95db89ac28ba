import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/state/hooks';
import { selectCorruptCount, selectPendingCount, selectRefusedWrites } from '@/state/pendingWrites';

// A write that is acknowledged sooner than this would only make the mark flicker.
const REVEAL_DELAY_MS = 800;

function openSyncScreen() {
  router.navigate('/account/sync');
}

export function SyncStatusMark() {
  const pendingCount = useAppSelector(selectPendingCount);
  const hasProblem = useAppSelector(
    (state) => selectRefusedWrites(state).length + selectCorruptCount(state) > 0,
  );

  if (hasProblem) {
    return (
      <IconButton
        icon={CloudAlert}
        label="Sync needs your attention"
        color="danger"
        onPress={openSyncScreen}
      />
    );
  }
  return pendingCount > 0 && <PendingMark pendingCount={pendingCount} />;
}

function PendingMark({ pendingCount }: { pendingCount: number }) {
  const [isRevealed, setIsRevealed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsRevealed(true), REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const label = `${formatCount(pendingCount, 'change')} waiting to sync`;
  return (
    isRevealed && (
      <IconButton icon={CloudUpload} label={label} color="textSecondary" onPress={openSyncScreen} />
    )
  );
}
