import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useToast } from '@/components/ui/ToastProvider';
import { dismissStorageFullNotice, selectIsStorageFull } from '@/state/device';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { STORAGE_FULL_MESSAGE } from '@/state/outcome';
import { selectRefusedWrites } from '@/state/pendingWrites';

const SYNC_PATH = '/account/sync';

/** Tells the member of a full disk or a newly refused write, on whichever screen is open. */
export function SyncAlerts() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isStorageFull = useAppSelector(selectIsStorageFull);
  const refusedCount = useAppSelector((state) => selectRefusedWrites(state).length);
  const previousRefusedCount = useRef(0);
  const isSyncScreenOpen = usePathname() === SYNC_PATH;

  useEffect(() => {
    if (isStorageFull) {
      showToast({ message: STORAGE_FULL_MESSAGE });
      dispatch(dismissStorageFullNotice());
    }
  }, [dispatch, isStorageFull, showToast]);

  useEffect(() => {
    if (refusedCount > previousRefusedCount.current && !isSyncScreenOpen) {
      showToast({
        message: "A change couldn't sync",
        action: { label: 'Review', onPress: () => router.navigate(SYNC_PATH) },
      });
    }
    previousRefusedCount.current = refusedCount;
  }, [isSyncScreenOpen, refusedCount, showToast]);

  return null;
}
