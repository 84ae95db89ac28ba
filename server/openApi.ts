import swagger from '@fastify/swagger';
import Fastify, { type FastifySchema } from 'fastify';
import cloneDeepWith from 'lodash/cloneDeepWith';
import findKey from 'lodash/findKey';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import * as v from 'valibot';

import { UserSchema } from '../src/domain/accounts/account';
import { HTTP_STATUS_BY_ERROR_CODE } from '../src/domain/errors';
import { CompletedSessionSchema } from '../src/domain/sessions/completedSession';
import { WorkoutSchema } from '../src/domain/workouts/workout';
import { version } from './package.json';
import { registerApi } from './src/api';
import type { App } from './src/context';
import { connectDatabase } from './src/db/database';
import { convertSchema } from './src/plugins/serialization';
import { parseSettings } from './src/settings';

const ErrorSchema = v.object({
  code: v.picklist(Object.keys(HTTP_STATUS_BY_ERROR_CODE)),
  message: v.string(),
  fields: v.optional(v.record(v.string(), v.string())),
});

const NAMED_SCHEMAS = mapValues(
  {
    Error: ErrorSchema,
    User: UserSchema,
    Workout: WorkoutSchema,
    CompletedSession: CompletedSessionSchema,
  },
  (schema) => convertSchema(schema),
);

const PHOTO_FORM_SCHEMA = {
  type: 'object',
  properties: { photo: { type: 'string', contentMediaType: 'image/jpeg' } },
  required: ['photo'],
};

function describeRoute(schema: FastifySchema): FastifySchema {
  const inputSchemas = pick(schema, 'params', 'querystring', 'body') as Record<
    string,
    v.GenericSchema
  >;
  return {
    ...schema,
    ...mapValues(inputSchemas, convertSchema),
    ...(schema.consumes && { body: PHOTO_FORM_SCHEMA }),
    response: {
      ...(schema.response ?? { 200: { content: { 'image/jpeg': { schema: {} } } } }),
      default: convertSchema(ErrorSchema),
    },
  };
}

/** Replaces each inline copy of a named schema with a reference to it. */
function referenceNamedSchemas(paths: unknown): unknown {
  return cloneDeepWith(paths, (value) => {
    const name = findKey(NAMED_SCHEMAS, (schema) => isEqual(schema.properties, value?.properties));
    const reference = { $ref: `#/components/schemas/${name}` };
    return name && (value.type === 'object' ? reference : { anyOf: [reference, { type: 'null' }] });
  });
}

/** Describes the API from its route schemas. No route runs, so the pool never connects. */
export async function buildOpenApiDocument() {
  const settings = parseSettings({ DATABASE_URL: 'postgres://127.0.0.1/unused' });
  const app: App = Fastify().withTypeProvider();
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Setfolk', version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform: ({ schema, url }) => ({ schema: describeRoute(schema), url }),
  });
  await registerApi(app, {
    settings,
    database: connectDatabase(settings.DATABASE_URL),
    catalogue: { exercisesById: new Map(), version: '' },
  });
  await app.ready();
  const { paths, components, ...document } = app.swagger() as { paths: object; components: object };
  return {
    ...document,
    paths: referenceNamedSchemas(paths),
    components: { ...components, schemas: NAMED_SCHEMAS },
  };
}
