import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useToast } from '@/components/ui/ToastProvider';
import { dismissStorageFullNotice, selectIsStorageFull } from '@/state/device';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { STORAGE_FULL_MESSAGE } from '@/state/outcome';
import { selectRefusedWrites } from '@/state/pendingWrites';

/** Tells the member of a full disk or a newly refused write, on whichever screen is open. */
export function SyncAlerts() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isStorageFull = useAppSelector(selectIsStorageFull);
  const refusedCount = useAppSelector((state) => selectRefusedWrites(state).length);
  const previousRefusedCount = useRef(0);

  useEffect(() => {
    if (isStorageFull) {
      showToast({ message: STORAGE_FULL_MESSAGE });
      dispatch(dismissStorageFullNotice());
    }
  }, [dispatch, isStorageFull, showToast]);

  useEffect(() => {
    if (refusedCount > previousRefusedCount.current) {
      showToast({
        message: "A change couldn't sync",
        action: { label: 'Review', onPress: () => router.navigate('/account/sync') },
      });
    }
    previousRefusedCount.current = refusedCount;
  }, [refusedCount, showToast]);

  return null;
}
