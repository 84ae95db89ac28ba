export const PHOTO_LIMITS = {
  maxBytes: 5 * 1024 * 1024,
  longEdgePixels: 1600,
  thumbnailLongEdgePixels: 640,
} as const;

/** Returns the path of the small version of the photo at `photoPath`. */
export function getThumbnailPath(photoPath: string): string {
  return photoPath.replace(/\.jpg$/, '-small.jpg');
}
