import * as v from 'valibot';

export const MAX_PHOTO_MEGABYTES = 5;

export const PHOTO_LIMITS = {
  maxBytes: MAX_PHOTO_MEGABYTES * 1024 * 1024,
  longEdgePixels: 1600,
  thumbnailLongEdgePixels: 640,
} as const;

/** What an edit does to a workout's photo. `photoId` names a file in the device's photo store. */
export const PhotoChangeSchema = v.variant('kind', [
  v.object({ kind: v.literal('kept') }),
  v.object({ kind: v.literal('removed') }),
  v.object({ kind: v.literal('replaced'), photoId: v.string() }),
]);

export type PhotoChange = v.InferOutput<typeof PhotoChangeSchema>;

/** Returns the path of the small version of the photo at `photoPath`. */
export function getThumbnailPath(photoPath: string): string {
  return photoPath.replace(/\.jpg$/, '-small.jpg');
}

type PixelSize = { width: number; height: number };

/** Returns `size` scaled down to the long edge of PHOTO_LIMITS, and never scaled up. */
export function fitPhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, PHOTO_LIMITS.longEdgePixels / Math.max(width, height));
  const scaleEdge = (pixels: number) => Math.max(1, Math.round(pixels * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
