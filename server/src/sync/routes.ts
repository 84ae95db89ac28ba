import { ChangesRequestSchema, ChangesSchema } from '../../../src/domain/sync/partition';
import type { App, ServerContext } from '../context';
import { listChanges } from './changes';

export function registerSyncRoutes(app: App, { database, catalogue }: ServerContext): void {
  app.route({
    method: 'POST',
    url: '/sync',
    schema: {
      summary: "Get the partitions that differ from the device's versions",
      body: ChangesRequestSchema,
      response: { 200: ChangesSchema },
    },
    handler: async ({ viewer, body }) => ({
      user: viewer,
      catalogueVersion: catalogue.version,
      ...(await listChanges(database, viewer, body.versions)),
    }),
  });
}
