import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import type { FastifyBaseLogger, FastifyInstance, FastifyTypeProvider } from 'fastify';
import type * as v from 'valibot';

import type { Database } from './db/database';
import type { Catalogue } from './exercises/catalogue';
import type { Settings } from './settings';

type InferSchema<Schema> = Schema extends v.GenericSchema ? v.InferOutput<Schema> : unknown;

interface ValibotTypeProvider extends FastifyTypeProvider {
  validator: InferSchema<this['schema']>;
  serializer: InferSchema<this['schema']>;
}

/** A Fastify instance whose handlers take their types from the route's Valibot schemas. */
export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ValibotTypeProvider
>;

export type ServerContext = { database: Database; catalogue: Catalogue; settings: Settings };
