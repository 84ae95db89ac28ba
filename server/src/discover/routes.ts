import { DiscoverPageSchema, WorkoutPageSchema } from '../../../src/domain/responses';
import type { App, ServerContext } from '../context';
import { DiscoverQuerySchema } from './filters';
import { listDiscoverWorkouts, listFeaturedWorkouts } from './queries';

export function registerDiscoverRoutes(app: App, { database }: ServerContext): void {
  app.route({
    method: 'GET',
    url: '/workouts/discover',
    schema: {
      summary: 'List public workouts by save count, with the featured strip on the first page',
      querystring: DiscoverQuerySchema,
      response: { 200: DiscoverPageSchema },
    },
    handler: ({ viewer, query }) => listDiscoverWorkouts(database, viewer.uid, query),
  });

  app.route({
    method: 'GET',
    url: '/workouts/featured',
    schema: {
      summary: 'List featured workouts by save count',
      querystring: DiscoverQuerySchema,
      response: { 200: WorkoutPageSchema },
    },
    handler: ({ viewer, query }) => listFeaturedWorkouts(database, viewer.uid, query),
  });
}
