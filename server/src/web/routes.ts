import { readFileSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { UuidSchema } from '../../../src/domain/scalars';
import type { Workout } from '../../../src/domain/workouts/workout';
import type { App, ServerContext } from '../context';
import { createUnknownPathError } from '../http/HttpError';
import { IMMUTABLE_CACHE_CONTROL } from '../http/caching';
import { findWorkout } from '../workouts/queries';
import { addLinkPreview } from './linkPreview';

const HASHED_FILE_DIRECTORY = path.join('_expo', 'static');

/** The first path segments of the app's routes, which get the page whatever the client accepts. */
const APP_SEGMENT =
  /^(|generate|generated|library|calendar|profile|sign-in|sign-up|w|u|exercise|session|builder|curator|account|rules|privacy)$/;

function getFirstSegment(url: string): string {
  return url.split(/[/?]/)[1] ?? '';
}

function isPageRequest(
  { method, url, headers }: FastifyRequest,
  serverSegments: Set<string>,
): boolean {
  const segment = getFirstSegment(url);
  const isFile = path.posix.extname(url.replace(/\?.*/, '')) !== '';
  const isNavigation = headers.accept?.includes('text/html') ?? false;
  const isUnknownPage = isNavigation && !isFile && !serverSegments.has(segment);
  return ['GET', 'HEAD'].includes(method) && (APP_SEGMENT.test(segment) || isUnknownPage);
}

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html);
}

/** Serves the single-page web build in `webRoot`. */
export function registerWebApp(
  app: App,
  { database, settings }: ServerContext,
  webRoot: string,
): void {
  const indexHtml = readFileSync(path.join(webRoot, 'index.html'), 'utf8');

  const serverSegments = new Set(['.well-known']);
  app.addHook('onRoute', (route) => {
    serverSegments.add(getFirstSegment(route.url));
  });

  app.register(fastifyStatic, {
    root: path.resolve(webRoot),
    wildcard: false,
    index: false,
    preCompressed: true,
    globIgnore: ['**/*.br', '**/*.gz'],
    cacheControl: false,
    setHeaders: (response, filePath) => {
      const isHashed = filePath.includes(HASHED_FILE_DIRECTORY);
      response.setHeader('cache-control', isHashed ? IMMUTABLE_CACHE_CONTROL : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });

  /** The page is served without the database too, since the app can show its cached copy. */
  async function findPreviewedWorkout(id: string): Promise<Workout | undefined> {
    try {
      return v.is(UuidSchema, id) ? await findWorkout(database, id) : undefined;
    } catch (error) {
      app.log.error({ err: error }, 'link preview failed');
      return undefined;
    }
  }

  app.get<{ Params: { id: string } }>('/w/:id', async (request, reply) => {
    const origin = settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
    const workout = await findPreviewedWorkout(request.params.id);
    return sendPage(reply, addLinkPreview(indexHtml, workout, origin));
  });

  app.setNotFoundHandler(async (request, reply) => {
    if (!isPageRequest(request, serverSegments)) {
      throw createUnknownPathError();
    }
    return sendPage(reply, indexHtml);
  });
}
