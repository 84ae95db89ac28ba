import { gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import * as v from 'valibot';

import { ExerciseSchema } from '../../../src/domain/exercises/exercise';
import { createPageSchema } from '../../../src/domain/responses';
import { MuscleGroupSchema } from '../../../src/domain/tags';
import type { App, ServerContext } from '../context';

const ExerciseListSchema = v.object({
  ...createPageSchema(
    v.object({ ...ExerciseSchema.entries, muscleGroups: v.array(MuscleGroupSchema) }),
  ).entries,
  version: v.string(),
});

export function registerExerciseRoutes(app: App, { catalogue }: ServerContext): void {
  const { exercisesById, version } = catalogue;
  const list: v.InferOutput<typeof ExerciseListSchema> = {
    items: [...exercisesById.values()],
    nextCursor: null,
    version,
  };
  // Encoded once, since compressing the list costs far more than any other read.
  const json = Buffer.from(JSON.stringify(list));
  const gzippedJson = gzipSync(json);

  app.route<{ Reply: Buffer | undefined }>({
    method: 'GET',
    url: '/exercises',
    schema: {
      summary: 'Get the whole catalogue',
      response: { 200: ExerciseListSchema, 304: v.void() },
    },
    handler: async ({ headers }, reply) => {
      reply.headers({
        etag: version,
        'cache-control': 'private, no-cache',
        vary: 'accept-encoding',
      });
      if (headers['if-none-match']?.includes(version)) {
        return reply.code(304).send(undefined);
      }
      reply.type('application/json; charset=utf-8');
      return negotiate(headers['accept-encoding'] ?? '', ['gzip'])
        ? reply.header('content-encoding', 'gzip').send(gzippedJson)
        : reply.send(json);
    },
  });
}
