import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { getThumbnailPath, PHOTO_LIMITS } from '@/domain/workouts/photo';

import { drawImage } from '../support/images';
import { buildPhotoForm, createClient } from './support/client';
import {
  createMember,
  fetchWorkout,
  postPhoto,
  postWorkout,
  runConcurrently,
  startSharedServer,
} from './support/fixtures';

const server = await startSharedServer();
const anonymousClient = createClient(server.url);
const owner = await createMember(server);
const redJpeg = await drawImage({ width: 800, height: 600, background: 'red' }).jpeg().toBuffer();

async function createWorkoutWithPhoto(jpeg?: Buffer) {
  const { id } = await postWorkout(owner);
  return { id, photoPath: await postPhoto(owner, id, jpeg) };
}

async function fetchMetadata(path: string) {
  return sharp((await anonymousClient.sendRequest(`GET ${path}`)).bytes).metadata();
}

function fetchStatuses(photoPath: string): Promise<number[]> {
  const paths = [photoPath, getThumbnailPath(photoPath)];
  return Promise.all(
    paths.map(async (path) => (await anonymousClient.sendRequest(`GET ${path}`)).status),
  );
}

/** Returns a valid JPEG followed by zeros. */
function padJpeg(byteLength: number): Buffer {
  return Buffer.concat([redJpeg], byteLength);
}

/** Returns a JPEG whose frame header declares a square of `edgePixels`. */
function declareJpegSize(edgePixels: number): Buffer {
  const jpeg = Buffer.from(redJpeg);
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(edgePixels, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(edgePixels, frameHeaderOffset + 7);
  return jpeg;
}

describe('a 4000×3000 photo with EXIF orientation 6 and a location', async () => {
  const original = await drawImage({ width: 4000, height: 3000 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();
  const { photoPath } = await createWorkoutWithPhoto(original);

  it('is served upright at 1200×1600', async () => {
    expect(await fetchMetadata(photoPath)).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 1600,
    });
  });

  it('has a small version for tiles', async () => {
    expect(await fetchMetadata(getThumbnailPath(photoPath))).toMatchObject({
      width: 480,
      height: 640,
    });
  });

  it('loses its metadata', async () => {
    expect((await sharp(original).metadata()).exif).toBeDefined();
    expect((await fetchMetadata(photoPath)).exif).toBeUndefined();
    expect((await fetchMetadata(getThumbnailPath(photoPath))).exif).toBeUndefined();
  });

  it('may be cached for a year and shown on any origin', async () => {
    const { headers } = await anonymousClient.sendRequest(`GET ${photoPath}`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });
});

it('does not enlarge a small photo', async () => {
  const { photoPath } = await createWorkoutWithPhoto(redJpeg);

  expect(await fetchMetadata(photoPath)).toMatchObject({ width: 800, height: 600 });
});

it('accepts exactly 5 MB', async () => {
  const { photoPath } = await createWorkoutWithPhoto(padJpeg(PHOTO_LIMITS.maxBytes));

  expect(await fetchStatuses(photoPath)).toEqual([200, 200]);
});

it('keeps one path for simultaneous repeats', async () => {
  const { id } = await postWorkout(owner);
  const paths = await runConcurrently(3, () => postPhoto(owner, id, redJpeg));

  expect(paths).toEqual(Array(3).fill((await fetchWorkout(owner, id)).photoPath));
});

it.each<[string, (id: string) => Promise<unknown>]>([
  ['replaced', (id) => postPhoto(owner, id, redJpeg)],
  [
    'removed twice at once',
    (id) => runConcurrently(2, () => owner.fetchBody(`DELETE /workouts/${id}/photo`)),
  ],
  ['deleted with its workout', (id) => owner.fetchBody(`DELETE /workouts/${id}`)],
])('stops serving a photo that was %s', async (_, discardPhoto) => {
  const { id, photoPath } = await createWorkoutWithPhoto();
  await discardPhoto(id);

  expect(await fetchStatuses(photoPath)).toEqual([404, 404]);
});

it("accepts the removal of a deleted workout's photo", async () => {
  const { id } = await createWorkoutWithPhoto();
  await owner.fetchBody(`DELETE /workouts/${id}`);

  expect((await owner.sendRequest(`DELETE /workouts/${id}/photo`)).status).toBe(204);
});

it.each<[string, number, unknown]>([
  ['one byte over 5 MB', 413, buildPhotoForm(padJpeg(PHOTO_LIMITS.maxBytes + 1))],
  ['12 MB', 413, buildPhotoForm(padJpeg(12 * 1024 ** 2))],
  ['900 megapixels', 413, buildPhotoForm(declareJpegSize(30_000))],
  ['a PNG labelled as JPEG', 415, buildPhotoForm(await drawImage().png().toBuffer())],
  ['an SVG', 415, buildPhotoForm(Buffer.from('<svg width="9" height="9"/>'))],
  ['an empty file', 415, buildPhotoForm(Buffer.alloc(0))],
  ['a truncated JPEG', 415, buildPhotoForm(redJpeg.subarray(0, redJpeg.length / 2))],
  ['a JSON body', 415, { photo: 'abc' }],
  ['another field name', 400, buildPhotoForm(redJpeg, 'image')],
  ['an empty form', 400, new FormData()],
])('answers %s with %i and keeps the old photo', async (_, status, body) => {
  const { id, photoPath } = await createWorkoutWithPhoto();

  expect((await owner.sendRequest(`POST /workouts/${id}/photo`, body)).status).toBe(status);
  expect((await fetchWorkout(owner, id)).photoPath).toBe(photoPath);
  expect(await fetchStatuses(photoPath)).toEqual([200, 200]);
});

it.each([
  ['no boundary', 'multipart/form-data', 'abc'],
  [
    'no end',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
  ],
])('answers a multipart body with %s with 400', async (_, contentType, body) => {
  const { id } = await postWorkout(owner);
  const reply = await owner.sendRequest(`POST /workouts/${id}/photo`, body, {
    'content-type': contentType,
  });

  expect(reply.status).toBe(400);
});
