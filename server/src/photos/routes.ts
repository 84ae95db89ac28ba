import multipart from '@fastify/multipart';
import * as v from 'valibot';

import { PhotoPathSchema } from '../../../src/domain/responses';
import { UuidSchema } from '../../../src/domain/scalars';
import type { App, ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { IMMUTABLE_CACHE_CONTROL } from '../http/caching';
import { IdParamsSchema, NO_CONTENT_RESPONSE } from '../http/schemas';
import { assertMaySendFeatured } from '../plugins/access';
import { assertCanEdit, getExistingWorkout } from '../workouts/queries';
import { findPhotoJpeg, removeWorkoutPhoto, replacePhoto } from './queries';
import { readUpload } from './readUpload';

export function registerPhotoFileRoutes(app: App, { database }: ServerContext): void {
  app.route({
    method: 'GET',
    url: '/photos/:fileName',
    schema: {
      summary: 'Get a photo as {id}.jpg, or its small version as {id}-small.jpg',
      security: [],
      params: v.object({ fileName: v.string() }),
    },
    handler: async ({ params }, reply) => {
      const [, id, smallSuffix] = /^(.{36})(-small)?\.jpg$/.exec(params.fileName) ?? [];
      const jpeg =
        v.is(UuidSchema, id) &&
        (await findPhotoJpeg(database, id, smallSuffix ? 'thumbnail' : 'image'));
      if (!jpeg) {
        throw new HttpError('notFound', 'This photo was removed');
      }
      return reply.type('image/jpeg').header('cache-control', IMMUTABLE_CACHE_CONTROL).send(jpeg);
    },
  });
}

/** Needs a scope of its own, so that no other route accepts multipart bodies. */
export async function registerPhotoUploadRoutes(
  app: App,
  { database }: ServerContext,
): Promise<void> {
  await app.register(multipart);

  app.route({
    method: 'POST',
    url: '/workouts/:id/photo',
    schema: {
      summary: "Set an own workout's photo from the JPEG in the field `photo`",
      consumes: ['multipart/form-data'],
      params: IdParamsSchema,
      response: { 200: PhotoPathSchema },
    },
    handler: async (request) => {
      const { viewer, params } = request;
      // Refuses before the upload is buffered and decoded.
      assertCanEdit(await getExistingWorkout(database, params.id), viewer);
      const { bytes, fields } = await readUpload(request);
      assertMaySendFeatured(fields, viewer);
      return { photoPath: await replacePhoto(database, viewer.uid, params.id, bytes) };
    },
  });

  app.route({
    method: 'DELETE',
    url: '/workouts/:id/photo',
    schema: {
      summary: "Remove an own workout's photo",
      params: IdParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ viewer, params }, reply) => {
      await removeWorkoutPhoto(database, viewer.uid, params.id);
      reply.code(204);
    },
  });
}
