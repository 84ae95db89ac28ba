import { ReceivedShareSchema } from '../../../src/domain/library/records';
import { createPageSchema } from '../../../src/domain/responses';
import type { App, ServerContext } from '../context';
import { PageQuerySchema } from '../http/pagination';
import {
  IdParamsSchema,
  NO_CONTENT_RESPONSE,
  UsernameObjectSchema,
  WorkoutIdParamsSchema,
} from '../http/schemas';
import { addShare, listShares, removeShare } from './queries';

export function registerShareRoutes(app: App, { database }: ServerContext): void {
  app.route({
    method: 'POST',
    url: '/workouts/:id/shares',
    schema: {
      summary: 'Send a workout to a member',
      params: IdParamsSchema,
      body: UsernameObjectSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ viewer, params, body }, reply) => {
      await addShare(database, viewer, params.id, body.username);
      reply.code(204);
    },
  });

  app.route({
    method: 'GET',
    url: '/shares',
    schema: {
      summary: 'List received workouts, newest first',
      querystring: PageQuerySchema,
      response: { 200: createPageSchema(ReceivedShareSchema) },
    },
    handler: ({ viewer, query }) => listShares(database, viewer, query.cursor),
  });

  app.route({
    method: 'DELETE',
    url: '/shares/:workoutId',
    schema: {
      summary: 'Dismiss a received workout',
      params: WorkoutIdParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ viewer, params }, reply) => {
      await removeShare(database, viewer.uid, params.workoutId);
      reply.code(204);
    },
  });
}
