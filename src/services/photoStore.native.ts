import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from './types';

// The system may clear the cache directory, but never the documents. The absolute path changes
// with each iOS update, so callers keep only the photoId.
function getPhotoFile(photoId: string): File {
  return new File(new Directory(Paths.document, 'pending-photos'), `${photoId}.jpg`);
}

async function findPhotoFile(photoId: string): Promise<File | null> {
  const file = getPhotoFile(photoId);
  return file.exists ? file : null;
}

export const photoStore: PhotoStore = {
  async storePhoto(photoId, temporaryUri) {
    const file = getPhotoFile(photoId);
    file.parentDirectory.create({ idempotent: true });
    await new File(temporaryUri).move(file);
  },
  readPhoto: findPhotoFile,
  async getPhotoUri(photoId) {
    return (await findPhotoFile(photoId))?.uri ?? null;
  },
  async removePhoto(photoId) {
    (await findPhotoFile(photoId))?.delete();
  },
};
