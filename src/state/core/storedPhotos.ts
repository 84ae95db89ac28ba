import type { AccountScope } from './types';

function listQueuedPhotoIds(scope: AccountScope): string[] {
  return scope
    .getState()
    .outbox.entries.flatMap(({ write }) => (write.kind === 'uploadPhoto' ? write.photoId : []));
}

/** Returns the ids of the account's photo files, in drafts and in the outbox. */
export async function listStoredPhotoIds(scope: AccountScope): Promise<string[]> {
  const { photoPrefix } = scope.keys;
  const keys = await scope.storage.listKeys(photoPrefix);
  return [
    ...new Set([...keys.map((key) => key.slice(photoPrefix.length)), ...listQueuedPhotoIds(scope)]),
  ];
}

/** Removes a photo file, unless a queued upload still needs it. */
export async function removeStoredPhoto(scope: AccountScope, photoId: string): Promise<void> {
  if (!listQueuedPhotoIds(scope).includes(photoId)) {
    await scope.services.photoStore.removePhoto(photoId);
    await scope.storage.removeItems([scope.keys.photoPrefix + photoId]);
  }
}
