import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { fitPhotoSize, PHOTO_LIMITS } from '@/domain/workouts/photo';

import { readFileSize } from './readFileSize';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from './types';

const JPEG_QUALITY = 0.82;

/**
 * Returns the URI of a JPEG copy of `asset`. The picker reports the upright width and height, and
 * the manipulator applies the EXIF orientation before it resizes.
 */
async function convertToJpeg(asset: ImagePicker.ImagePickerAsset): Promise<string> {
  const size = fitPhotoSize(asset);
  const context = ImageManipulator.manipulate(asset.uri);
  if (size.width < asset.width || size.height < asset.height) {
    // Given one edge, the manipulator keeps the aspect ratio of what it decoded.
    context.resize(size.width >= size.height ? { width: size.width } : { height: size.height });
  }
  if (Platform.OS === 'web') {
    // A canvas encodes transparent pixels as black. `extent` exists only on the web.
    context.extent({ ...size, backgroundColor: 'white' });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return uri;
}

/** On Android 9 and earlier, `launchCameraAsync` asks for the storage permission by itself. */
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    // The system's gallery picker returns only the chosen photo, and needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { kind: 'denied' };
    }
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) {
      return { kind: 'cancelled' };
    }
    const uri = await convertToJpeg(asset);
    const isTooLarge = (await readFileSize(uri)) > PHOTO_LIMITS.maxBytes;
    return isTooLarge ? { kind: 'tooLarge' } : { kind: 'picked', uri };
  } catch (error) {
    return { kind: isPermissionError(error) ? 'denied' : 'unreadable' };
  }
}

export const photoPicker: PhotoPicker = {
  pickPhoto,
  openSettings: Platform.OS === 'web' ? null : openSettings,
};
