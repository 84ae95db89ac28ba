import { type JsonSchema, type OverrideSchemaContext, toJsonSchema } from '@valibot/to-json-schema';
import mapValues from 'lodash/mapValues';
import type * as v from 'valibot';

import type { App } from '../context';

// The serialiser picks an `anyOf` branch by running a validator, but checks a type list inline.
function flattenNullable({
  valibotSchema,
  jsonSchema,
}: OverrideSchemaContext): JsonSchema | undefined {
  const [wrapped] = jsonSchema.anyOf ?? [];
  if (
    valibotSchema.type === 'nullable' &&
    typeof wrapped === 'object' &&
    typeof wrapped.type === 'string'
  ) {
    return {
      ...wrapped,
      type: [wrapped.type, 'null'],
      ...(wrapped.enum && { enum: [...wrapped.enum, null] }),
    };
  }
  return undefined;
}

/** Converts what JSON Schema can express of `schema`; custom checks are left out. */
export function convertSchema(schema: v.GenericSchema): JsonSchema {
  const { $schema, ...jsonSchema } = toJsonSchema(schema, {
    typeMode: 'input',
    errorMode: 'ignore',
    overrideSchema: flattenNullable,
  });
  return jsonSchema;
}

/** Hands each route's Valibot response schemas to Fastify's serialiser, which drops other fields. */
export function registerSerialization(app: App): void {
  app.addHook('onRoute', (route) => {
    if (route.schema?.response) {
      const schemasByStatus = route.schema.response as Record<string, v.GenericSchema>;
      route.schema = { ...route.schema, response: mapValues(schemasByStatus, convertSchema) };
    }
  });
}
