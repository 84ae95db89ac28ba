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
  const serializedList = Buffer.from(JSON.stringify(list));

  app.route<{ Reply: Buffer | undefined }>({
    method: 'GET',
    url: '/exercises',
    schema: {
      summary: 'Get the whole catalogue',
      response: { 200: ExerciseListSchema, 304: v.void() },
    },
    handler: async ({ headers }, reply) => {
      reply.header('etag', version).header('cache-control', 'private, no-cache');
      return headers['if-none-match']?.includes(version)
        ? reply.code(304).send(undefined)
        : reply.type('application/json; charset=utf-8').send(serializedList);
    },
  });
}
