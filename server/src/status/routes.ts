import { sql } from 'drizzle-orm';
import * as v from 'valibot';

import { ServerInfoSchema } from '../../../src/domain/responses';
import type { App, ServerContext } from '../context';

export function registerStatusRoutes(app: App, { database, settings }: ServerContext): void {
  app.route({
    method: 'GET',
    url: '/health',
    schema: {
      summary: 'Check that the database answers',
      security: [],
      response: { 200: v.object({ status: v.string() }) },
    },
    handler: async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' };
    },
  });

  app.route({
    method: 'GET',
    url: '/server-info',
    schema: {
      summary: "Get the base of share links and the operator's contact",
      security: [],
      response: { 200: ServerInfoSchema },
    },
    handler: async () => ({
      publicUrl: settings.PUBLIC_URL ?? null,
      supportContact: settings.SUPPORT_CONTACT ?? null,
    }),
  });
}
