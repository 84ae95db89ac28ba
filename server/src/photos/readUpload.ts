import type { FastifyRequest } from 'fastify';

import { MAX_PHOTO_MEGABYTES, PHOTO_LIMITS } from '../../../src/domain/workouts/photo';
import { HttpError, createFieldError } from '../http/HttpError';

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MULTIPART_LIMITS = { fileSize: PHOTO_LIMITS.maxBytes, files: 1, fields: 8, fieldSize: 1024 };
const TOO_LARGE_MESSAGE = `A photo can be ${MAX_PHOTO_MEGABYTES} MB at most`;

async function readFirstFile(request: FastifyRequest) {
  try {
    // The library's own size error is not reliable, so the caller checks `truncated`.
    const part = await request.file({ limits: MULTIPART_LIMITS, throwFileSizeLimit: false });
    return part && { part, bytes: await part.toBuffer() };
  } catch {
    throw new HttpError('invalidInput', "The photo didn't arrive whole. Try again.");
  }
}

/** Returns the bytes of the multipart field `photo`, and the fields that came with it. */
export async function readUpload(
  request: FastifyRequest,
): Promise<{ bytes: Buffer; fields: object }> {
  if (!request.isMultipart()) {
    throw new HttpError('unsupportedMediaType', 'Send the photo as multipart form data');
  }
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > PHOTO_LIMITS.maxBytes + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw new HttpError('tooLarge', TOO_LARGE_MESSAGE);
  }
  const file = await readFirstFile(request);
  if (file?.part.fieldname !== 'photo') {
    throw createFieldError('invalidInput', 'photo', 'Choose a photo');
  }
  if (file.part.file.truncated) {
    throw new HttpError('tooLarge', TOO_LARGE_MESSAGE);
  }
  return { bytes: file.bytes, fields: file.part.fields };
}
