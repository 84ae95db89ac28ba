import { describe, expect, it, onTestFinished } from 'vitest';

import { SERVER_LIMITS } from '../../server/src/limits';
import { processPhoto } from '../../server/src/photos/processPhoto';
import type { Environment } from '../../server/src/settings';
import { startServer } from '../../server/src/startServer';
import { drawImage } from '../support/images';
import { TEST_SETTINGS } from '../support/server';
import { copyWorkout, saveAllWorkouts } from './support/bulkRows';
import { createClient } from './support/client';
import {
  buildWorkoutInput,
  createMember,
  postPhoto,
  postWorkout,
  runConcurrently,
  startSharedServer,
} from './support/fixtures';

const server = await startSharedServer();
const sql = server.database.$client;

async function startLimitedServer(env: Environment) {
  const limitedServer = await startServer({
    ...TEST_SETTINGS,
    DATABASE_URL: server.databaseUrl,
    ...env,
  });
  onTestFinished(limitedServer.close);
  return limitedServer;
}

describe('the rate limit of an account', () => {
  async function exhaustLimit() {
    const limitedServer = await startLimitedServer({
      RATE_LIMIT_PER_MINUTE: '2',
      AUTH_RATE_LIMIT_PER_MINUTE: '2',
    });
    const member = await createMember(limitedServer);
    const photoPath = await postPhoto(member, (await postWorkout(member)).id);
    return { limitedServer, member, photoPath };
  }

  it('refuses further calls and says when to retry', async () => {
    const { member } = await exhaustLimit();
    const reply = await member.sendRequest('GET /me');

    expect(reply).toMatchObject({ status: 429, body: { code: 'rateLimited' } });
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('does not apply to other members at the same address', async () => {
    const { limitedServer } = await exhaustLimit();
    const otherMember = await createMember(limitedServer);

    expect((await otherMember.sendRequest('GET /me')).status).toBe(200);
  });

  it('does not apply to photos', async () => {
    const { member, photoPath } = await exhaustLimit();
    const replies = await runConcurrently(3, () => member.sendRequest(`GET ${photoPath}`));

    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200]);
  });
});

describe('the sign-in rate limit of an address', () => {
  it.each([
    ['ignores X-Forwarded-For by default', '', [400, 429, 429]],
    ["follows a trusted proxy's X-Forwarded-For", 'loopback', [400, 400, 429]],
  ])('%s', async (_, TRUST_PROXY, expectedStatuses) => {
    const { url } = await startLimitedServer({ AUTH_RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY });
    const statuses = [];
    for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.1']) {
      const reply = await createClient(url).sendRequest(
        'POST /auth/signin',
        {},
        { 'x-forwarded-for': address },
      );
      statuses.push(reply.status);
    }

    expect(statuses).toEqual(expectedStatuses);
  });
});

it('refuses a workout beyond the limit of a member', async () => {
  const member = await createMember(server);
  await copyWorkout(sql, (await postWorkout(member)).id, SERVER_LIMITS.maxWorkoutsPerMember - 1);

  expect((await member.sendRequest('POST /workouts', buildWorkoutInput())).body).toEqual({
    code: 'limitReached',
    message: 'You have 2,000 workouts. Delete one to make room.',
  });
});

it('refuses a save beyond the limit of a member', async () => {
  const [author, member] = await Promise.all([createMember(server), createMember(server)]);
  await copyWorkout(sql, (await postWorkout(author)).id, SERVER_LIMITS.maxSavesPerMember - 1);
  await saveAllWorkouts(sql, author.uid, member.uid);
  const { id } = await postWorkout(await createMember(server));

  expect((await member.sendRequest(`PUT /saves/${id}`)).body).toEqual({
    code: 'limitReached',
    message: 'You have 5,000 saved workouts. Remove one to make room.',
  });
});

it('refuses a photo while too many wait to be processed', async () => {
  const jpeg = await drawImage().jpeg().toBuffer();
  const outcomes = await Promise.allSettled(Array.from({ length: 40 }, () => processPhoto(jpeg)));

  expect(outcomes[SERVER_LIMITS.maxWaitingPhotos]?.status).toBe('fulfilled');
  expect(outcomes.at(-1)).toMatchObject({ reason: { code: 'rateLimited' } });
});
