import rateLimit from '@fastify/rate-limit';

import type { App } from '../context';
import { HttpError } from '../http/HttpError';

const TRACKED_KEY_COUNT = 50_000;

export async function registerRateLimits(app: App): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { after }) =>
      new HttpError('rateLimited', `That's a lot at once. Try again in ${after}.`),
  });
}

export function limitByAddress(scope: App, maxPerMinute: number): void {
  scope.addHook('onRequest', scope.rateLimit({ max: maxPerMinute, cache: TRACKED_KEY_COUNT }));
}

export function limitByAccount(scope: App, maxPerMinute: number): void {
  scope.addHook(
    'onRequest',
    scope.rateLimit({
      max: maxPerMinute,
      cache: TRACKED_KEY_COUNT,
      keyGenerator: (request) => request.viewer.uid,
    }),
  );
}
