import type { FastifyRequest } from 'fastify';

import type { User } from '../../../src/domain/accounts/account';
import { findUserByToken } from '../auth/tokens';
import type { App } from '../context';
import type { Database } from '../db/database';
import { HttpError, createSignedOutError } from '../http/HttpError';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in member. Set only in a scope that called `requireMember`. */
    viewer: User;
  }
}

export function getBearerToken(request: Pick<FastifyRequest, 'headers'>): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw createSignedOutError();
  }
  return token;
}

/** Reads the token's row on every request, so a sign-out takes effect at once on all servers. */
export function requireMember(scope: App, database: Database): void {
  scope.decorateRequest('viewer');
  scope.addHook('onRequest', async (request, reply) => {
    const viewer = await findUserByToken(database, getBearerToken(request));
    if (!viewer) {
      throw createSignedOutError();
    }
    request.viewer = viewer;
    reply.header('cache-control', 'no-store');
  });
}

export function requireTrainer(scope: App): void {
  scope.addHook('onRequest', async (request) => {
    if (!request.viewer.isTrainer) {
      throw new HttpError('forbidden', 'Only trainers can do this');
    }
  });
}

/** Refuses `featured` from anyone but a trainer, where validation would silently drop it. */
export function assertMaySendFeatured(body: unknown, sender?: User): void {
  if (typeof body === 'object' && body !== null && 'featured' in body && !sender?.isTrainer) {
    throw new HttpError('forbidden', 'Only trainers can feature a workout');
  }
}
