import { createStore, del, get, set } from 'idb-keyval';

import type { PhotoStore } from './types';

const objectStore = createStore('setfolk', 'pending-photos');
const objectUrlsByPhotoId = new Map<string, string>();

async function readPhoto(photoId: string): Promise<Blob | null> {
  return (await get<Blob>(photoId, objectStore)) ?? null;
}

export const photoStore: PhotoStore = {
  async storePhoto(photoId, temporaryUri) {
    const response = await fetch(temporaryUri);
    await set(photoId, await response.blob(), objectStore);
  },
  readPhoto,
  async getPhotoUri(photoId) {
    const photo = await readPhoto(photoId);
    if (!photo) {
      return null;
    }
    const objectUrl = objectUrlsByPhotoId.get(photoId) ?? URL.createObjectURL(photo);
    objectUrlsByPhotoId.set(photoId, objectUrl);
    return objectUrl;
  },
  removePhoto: (photoId) => del(photoId, objectStore),
};
