import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { ensureCatalogue } from '@/state/catalogue';
import { useAppDispatch } from '@/state/hooks';
import type { ActionFailure } from '@/state/outcome';

/** A screen's content while the device has no catalogue yet. */
export function CatalogueDownload() {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<ActionFailure | null>(null);

  useEffect(() => {
    if (!failure) {
      void dispatch(ensureCatalogue()).then((outcome) =>
        setFailure(outcome.ok ? null : outcome.failure),
      );
    }
  }, [dispatch, failure]);

  return (
    <ScreenScrollView aria-busy={!failure}>
      {failure ? (
        <StateMessage
          icon={WifiOff}
          title={failure.message}
          message="The exercises download once. After that they work offline."
        >
          <Button label="Retry" onPress={() => setFailure(null)} />
        </StateMessage>
      ) : (
        [0, 1, 2, 3].map((index) => <Skeleton key={index} height={72} />)
      )}
    </ScreenScrollView>
  );
}
