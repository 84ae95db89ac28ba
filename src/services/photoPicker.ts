import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { PHOTO_LIMITS } from '@/domain/workouts/photo';

import { readFileSize } from './readFileSize';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from './types';

const JPEG_QUALITY = 0.82;

/** Returns the URI of a JPEG copy of `asset`. The manipulator applies the EXIF orientation. */
async function convertToJpeg(asset: ImagePicker.ImagePickerAsset): Promise<string> {
  const { longEdgePixels } = PHOTO_LIMITS;
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > longEdgePixels) {
    context.resize(
      asset.width >= asset.height ? { width: longEdgePixels } : { height: longEdgePixels },
    );
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  // The system's gallery picker returns only the chosen photo, and needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { kind: 'denied' };
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) {
      return { kind: 'cancelled' };
    }
    const uri = await convertToJpeg(asset);
    const isTooLarge = (await readFileSize(uri)) > PHOTO_LIMITS.maxBytes;
    return isTooLarge ? { kind: 'tooLarge' } : { kind: 'picked', uri };
  } catch {
    return { kind: 'unreadable' };
  }
}

export const photoPicker: PhotoPicker = {
  pickPhoto,
  openSettings: Platform.OS === 'web' ? null : openSettings,
};
