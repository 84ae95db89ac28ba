import { removeStoredPhoto } from './core/storedPhotos';
import { createAccountThunk } from './core/tasks';
import { StorageFullError } from './storage/createDeviceStorage';

/** Keeps a picked photo across restarts, and resolves to its id in the photo store. */
export function storeDraftPhoto(temporaryUri: string) {
  return createAccountThunk(async ({ services, storage, keys }) => {
    const photoId = services.generateUuid();
    // The key records the file's owner, so that deleting the account removes the file.
    await storage.writeItem(keys.photoPrefix + photoId, photoId);
    await services.photoStore.storePhoto(photoId, temporaryUri).catch((error: unknown) => {
      throw new StorageFullError(error);
    });
    return photoId;
  });
}

/** Removes a photo that a draft no longer uses. Safe after a save: a queued photo stays. */
export function releaseDraftPhoto(photoId: string) {
  return createAccountThunk((scope) => scope.runExclusive(() => removeStoredPhoto(scope, photoId)));
}
