import * as v from 'valibot';

import { ExerciseIdSchema } from '../../../src/domain/exercises/exercise';
import type { App, ServerContext } from '../context';
import { UNKNOWN_EXERCISE_MESSAGE } from '../exercises/catalogue';
import { HttpError } from '../http/HttpError';
import { NO_CONTENT_RESPONSE } from '../http/schemas';
import { addStar, removeStar } from './queries';

const StarParamsSchema = v.object({ exerciseId: ExerciseIdSchema });

export function registerStarRoutes(app: App, { database, catalogue }: ServerContext): void {
  app.route({
    method: 'PUT',
    url: '/stars/:exerciseId',
    schema: {
      summary: 'Star an exercise',
      params: StarParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ viewer, params }, reply) => {
      if (!catalogue.exercisesById.has(params.exerciseId)) {
        throw new HttpError('notFound', UNKNOWN_EXERCISE_MESSAGE);
      }
      await addStar(database, viewer.uid, params.exerciseId);
      reply.code(204);
    },
  });

  app.route({
    method: 'DELETE',
    url: '/stars/:exerciseId',
    schema: { summary: 'Remove a star', params: StarParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ viewer, params }, reply) => {
      await removeStar(database, viewer.uid, params.exerciseId);
      reply.code(204);
    },
  });
}
