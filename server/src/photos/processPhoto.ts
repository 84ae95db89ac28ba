import fastq from 'fastq';
import sharp from 'sharp';

import { PHOTO_LIMITS } from '../../../src/domain/workouts/photo';
import { HttpError } from '../http/HttpError';
import { SERVER_LIMITS } from '../limits';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
// Above a 200-megapixel phone camera. Its baseline JPEG is decoded in strips, at reduced size.
const MAX_BASELINE_PIXELS = 210_000_000;
// A progressive JPEG is held in memory whole, at up to 6 bytes a pixel.
const MAX_PROGRESSIVE_PIXELS = 26_000_000;
// Half of Node's thread pool, which password hashing and compression also use.
const MAX_CONCURRENT_PHOTOS = 2;

export type ProcessedPhoto = { image: Buffer; thumbnail: Buffer };

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

// sharp drops all metadata, location included, unless asked to keep it.
function resizeJpeg(jpeg: Buffer, longEdgePixels: number): Promise<Buffer> {
  // Some phones write JPEGs with harmless warnings, which the default `failOn` would reject.
  return sharp(jpeg, { autoOrient: true, failOn: 'error' })
    .resize(longEdgePixels, longEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

async function createRenditions(upload: Buffer): Promise<ProcessedPhoto> {
  const { width, height, isProgressive } = await sharp(upload, {
    limitInputPixels: false,
    failOn: 'error',
  }).metadata();
  if (width * height > (isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_BASELINE_PIXELS)) {
    throw new HttpError('tooLarge', 'This photo has too many pixels. Choose a smaller one.');
  }
  const image = await resizeJpeg(upload, PHOTO_LIMITS.longEdgePixels);
  return { image, thumbnail: await resizeJpeg(image, PHOTO_LIMITS.thumbnailLongEdgePixels) };
}

const queue = fastq.promise(createRenditions, MAX_CONCURRENT_PHOTOS);

/** Returns `upload` upright, without metadata, at full and at tile size. */
export async function processPhoto(upload: Buffer): Promise<ProcessedPhoto> {
  // Checked here, so that no other format's decoder ever sees an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError('unsupportedMediaType', 'A photo must be a JPEG');
  }
  if (queue.length() >= SERVER_LIMITS.maxWaitingPhotos) {
    throw new HttpError('rateLimited', 'Too many photos are arriving. Try again in a moment.', {
      retryAfterSeconds: 5,
    });
  }
  try {
    return await queue.push(upload);
  } catch (error) {
    throw error instanceof HttpError
      ? error
      : new HttpError('unsupportedMediaType', 'This photo is damaged. Choose another.');
  }
}
