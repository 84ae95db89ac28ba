import { completeEquipmentTag } from '../../../src/domain/workouts/deriveTags';
import {
  type WorkoutContent,
  WorkoutCreateSchema,
  WorkoutSchema,
  WorkoutUpdateSchema,
} from '../../../src/domain/workouts/workout';
import type { App, ServerContext } from '../context';
import { assertKnownExercises, type Catalogue } from '../exercises/catalogue';
import { IdParamsSchema, NO_CONTENT_RESPONSE } from '../http/schemas';
import { getExistingWorkout } from './queries';
import { maskHiddenReason } from './visibility';
import { createOwnWorkout, deleteOwnWorkout, updateOwnWorkout } from './writes';

/** Checks the rows against the catalogue, and adds the equipment that they need to the tag. */
function resolveContent<Content extends WorkoutContent>(
  content: Content,
  catalogue: Catalogue,
): Content {
  assertKnownExercises(catalogue, 'items', content.items);
  return completeEquipmentTag(content, catalogue.exercisesById);
}

export function registerWorkoutRoutes(app: App, { database, catalogue }: ServerContext): void {
  app.route({
    method: 'GET',
    url: '/workouts/:id',
    schema: {
      summary: 'Get a workout; any member who holds its id may',
      params: IdParamsSchema,
      response: { 200: WorkoutSchema },
    },
    handler: async ({ viewer, params }) =>
      maskHiddenReason(await getExistingWorkout(database, params.id), viewer),
  });

  app.route({
    method: 'POST',
    url: '/workouts',
    schema: {
      summary: 'Create a workout',
      body: WorkoutCreateSchema,
      response: { 201: WorkoutSchema },
    },
    handler: async ({ viewer, body }, reply) => {
      const workout = await createOwnWorkout(database, viewer.uid, resolveContent(body, catalogue));
      return reply.code(201).send(workout);
    },
  });

  app.route({
    method: 'PUT',
    url: '/workouts/:id',
    schema: {
      summary: 'Edit an own workout',
      params: IdParamsSchema,
      body: WorkoutUpdateSchema,
      response: { 200: WorkoutSchema },
    },
    handler: async ({ viewer, params, body }) =>
      updateOwnWorkout(database, viewer.uid, params.id, resolveContent(body, catalogue)),
  });

  app.route({
    method: 'DELETE',
    url: '/workouts/:id',
    schema: {
      summary: 'Delete an own workout and its photo',
      params: IdParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ viewer, params }, reply) => {
      await deleteOwnWorkout(database, viewer.uid, params.id);
      reply.code(204);
    },
  });
}
