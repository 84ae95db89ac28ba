import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Returns the URI of the photo stored under `localPhotoId`, or else of the server's `photoPath`. */
export function usePhotoUri(localPhotoId: string | null, photoPath: string | null): string | null {
  const { apiUrl, photoStore, crashReporter } = useServices();
  const [localPhoto, setLocalPhoto] = useState<{ photoId: string; uri: string | null }>();

  useEffect(() => {
    if (localPhotoId) {
      photoStore
        .getPhotoUri(localPhotoId)
        .then((uri) => setLocalPhoto({ photoId: localPhotoId, uri }), crashReporter.recordError);
    }
  }, [crashReporter, localPhotoId, photoStore]);

  if (localPhotoId) {
    return localPhoto?.photoId === localPhotoId ? localPhoto.uri : null;
  }
  return photoPath && apiUrl + photoPath;
}
