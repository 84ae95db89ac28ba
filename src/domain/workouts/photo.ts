export const PHOTO_LIMITS = {
  maxBytes: 5 * 1024 * 1024,
  longEdgePixels: 1600,
  thumbnailLongEdgePixels: 640,
} as const;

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
