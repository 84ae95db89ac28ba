import * as v from 'valibot';

import {
  createPageSchema,
  ReportedWorkoutSchema,
  WorkoutPageSchema,
} from '../../../src/domain/responses';
import { ReportReasonSchema } from '../../../src/domain/workouts/report';
import { WorkoutSchema } from '../../../src/domain/workouts/workout';
import type { App, ServerContext } from '../context';
import { listCandidateWorkouts } from '../discover/queries';
import { PageQuerySchema } from '../http/pagination';
import { IdParamsSchema, NO_CONTENT_RESPONSE } from '../http/schemas';
import {
  addReport,
  closeReports,
  listReportedWorkouts,
  updateFeatured,
  updateHiddenReason,
} from './queries';

export function registerReportRoute(app: App, { database }: ServerContext): void {
  app.route({
    method: 'POST',
    url: '/workouts/:id/reports',
    schema: {
      summary: "Report another member's workout",
      params: IdParamsSchema,
      body: v.object({ reason: ReportReasonSchema }),
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ viewer, params, body }, reply) => {
      await addReport(database, viewer, params.id, body.reason);
      reply.code(204);
    },
  });
}

export function registerCurationRoutes(app: App, { database }: ServerContext): void {
  app.route({
    method: 'GET',
    url: '/workouts/candidates',
    schema: {
      summary: 'List public workouts with 25 saves or more (trainers only)',
      querystring: PageQuerySchema,
      response: { 200: WorkoutPageSchema },
    },
    handler: ({ viewer, query }) => listCandidateWorkouts(database, viewer.uid, query.cursor),
  });

  app.route({
    method: 'PUT',
    url: '/workouts/:id/featured',
    schema: {
      summary: 'Feature or unfeature a workout (trainers only)',
      params: IdParamsSchema,
      body: v.object({ featured: v.boolean('Expected true or false') }),
      response: { 200: WorkoutSchema },
    },
    handler: ({ params, body }) => updateFeatured(database, params.id, body.featured),
  });

  app.route({
    method: 'GET',
    url: '/workouts/reported',
    schema: {
      summary: 'List reported workouts, then hidden ones (trainers only)',
      querystring: PageQuerySchema,
      response: { 200: createPageSchema(ReportedWorkoutSchema) },
    },
    handler: ({ query }) => listReportedWorkouts(database, query.cursor),
  });

  app.route({
    method: 'DELETE',
    url: '/workouts/:id/reports',
    schema: {
      summary: "Dismiss a workout's reports (trainers only)",
      params: IdParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ params }, reply) => {
      await closeReports(database, params.id);
      reply.code(204);
    },
  });

  app.route({
    method: 'PUT',
    url: '/workouts/:id/hidden',
    schema: {
      summary: 'Hide a workout, or restore it with a null reason (trainers only)',
      params: IdParamsSchema,
      body: v.object({ reason: v.nullable(ReportReasonSchema) }),
      response: { 200: WorkoutSchema },
    },
    handler: ({ params, body }) => updateHiddenReason(database, params.id, body.reason),
  });
}
