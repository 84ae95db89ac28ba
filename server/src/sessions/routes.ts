import { createPageSchema } from '../../../src/domain/responses';
import {
  CompletedSessionSchema,
  SessionCreateSchema,
} from '../../../src/domain/sessions/completedSession';
import { completeMuscleGroups } from '../../../src/domain/sessions/trainedMuscleGroups';
import type { App, ServerContext } from '../context';
import { assertKnownExercises } from '../exercises/catalogue';
import { PageQuerySchema } from '../http/pagination';
import { IdParamsSchema, NO_CONTENT_RESPONSE } from '../http/schemas';
import { deleteOwnSession, listSessions, recordSession } from './queries';

export function registerSessionRoutes(app: App, { database, catalogue }: ServerContext): void {
  app.route({
    method: 'GET',
    url: '/sessions',
    schema: {
      summary: 'List completed sessions, newest first',
      querystring: PageQuerySchema,
      response: { 200: createPageSchema(CompletedSessionSchema) },
    },
    handler: ({ viewer, query }) => listSessions(database, viewer.uid, query.cursor),
  });

  app.route({
    method: 'POST',
    url: '/sessions',
    schema: {
      summary: 'Record a completed session',
      body: SessionCreateSchema,
      response: { 201: CompletedSessionSchema },
    },
    handler: async ({ viewer, body }, reply) => {
      assertKnownExercises(catalogue, 'sets', body.sets);
      const session = completeMuscleGroups(body, catalogue.exercisesById);
      return reply.code(201).send(await recordSession(database, viewer.uid, session));
    },
  });

  app.route({
    method: 'DELETE',
    url: '/sessions/:id',
    schema: {
      summary: 'Delete an own session',
      params: IdParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ viewer, params }, reply) => {
      await deleteOwnSession(database, viewer.uid, params.id);
      reply.code(204);
    },
  });
}
