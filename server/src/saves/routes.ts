import { SavedWorkoutSchema } from '../../../src/domain/library/records';
import { createPageSchema, SaveCountSchema } from '../../../src/domain/responses';
import type { App, ServerContext } from '../context';
import { PageQuerySchema } from '../http/pagination';
import { WorkoutIdParamsSchema } from '../http/schemas';
import { addSave, listSaves, removeSave } from './queries';

export function registerSaveRoutes(app: App, { database }: ServerContext): void {
  app.route({
    method: 'GET',
    url: '/saves',
    schema: {
      summary: 'List saved workouts, newest first',
      querystring: PageQuerySchema,
      response: { 200: createPageSchema(SavedWorkoutSchema) },
    },
    handler: ({ viewer, query }) => listSaves(database, viewer.uid, query.cursor),
  });

  app.route({
    method: 'PUT',
    url: '/saves/:workoutId',
    schema: {
      summary: 'Save a public workout',
      params: WorkoutIdParamsSchema,
      response: { 200: SaveCountSchema },
    },
    handler: ({ viewer, params }) => addSave(database, viewer.uid, params.workoutId),
  });

  app.route({
    method: 'DELETE',
    url: '/saves/:workoutId',
    schema: {
      summary: 'Remove a save',
      params: WorkoutIdParamsSchema,
      response: { 200: SaveCountSchema },
    },
    handler: ({ viewer, params }) => removeSave(database, viewer.uid, params.workoutId),
  });
}
