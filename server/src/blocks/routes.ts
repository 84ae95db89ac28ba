import type { App, ServerContext } from '../context';
import { NO_CONTENT_RESPONSE, UsernameObjectSchema } from '../http/schemas';
import { addBlock, removeBlock } from './queries';

export function registerBlockRoutes(app: App, { database }: ServerContext): void {
  app.route({
    method: 'PUT',
    url: '/blocks/:username',
    schema: {
      summary: "Hide a member's workouts and stop their shares",
      params: UsernameObjectSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ viewer, params }, reply) => {
      await addBlock(database, viewer.uid, params.username);
      reply.code(204);
    },
  });

  app.route({
    method: 'DELETE',
    url: '/blocks/:username',
    schema: {
      summary: 'Unblock a member',
      params: UsernameObjectSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ viewer, params }, reply) => {
      await removeBlock(database, viewer.uid, params.username);
      reply.code(204);
    },
  });
}
