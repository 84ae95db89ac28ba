import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { Credentials } from '@/domain/responses';
import type { CompletedSession } from '@/domain/sessions/completedSession';

import { startServer } from '../../server/src/startServer';
import { buildSessionInput } from '../stand-ins/records';
import { TEST_SETTINGS } from '../support/server';
import { type Client, createClient } from './support/client';
import { startDatabaseProxy } from './support/databaseProxy';
import {
  createMember,
  fetchWorkout,
  PASSWORD,
  postWorkout,
  runConcurrently,
  startSharedServer,
} from './support/fixtures';
import { spawnServer } from './support/serverProcess';

const WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

const server = await startSharedServer();
const sql = server.database.$client;

/** Posts sessions on 8 connections, each until its first failure, and calls `interrupt` midway. */
async function interruptWrites(
  client: Client,
  interrupt: () => void,
  workoutId = buildSessionInput().workoutId,
) {
  const acknowledgedIds: string[] = [];
  const writers = runConcurrently(8, async () => {
    for (;;) {
      const input = buildSessionInput({ workoutId });
      const reply = await client.sendRequest('POST /sessions', input).catch(() => undefined);
      if (reply?.status !== 201) {
        return reply?.status ?? 'no reply';
      }
      acknowledgedIds.push(input.id);
    }
  });
  await vi.waitUntil(() => acknowledgedIds.length >= 40, WAIT_OPTIONS);
  interrupt();
  return { failures: new Set(await writers), acknowledgedIds };
}

describe('a server that is stopped in the middle of writes', () => {
  async function stopDuringWrites(signal: NodeJS.Signals) {
    const member = await createMember(server);
    const workout = await postWorkout(await createMember(server));
    const serverProcess = spawnServer({ DATABASE_URL: server.databaseUrl });
    const client = createClient(await serverProcess.waitForUrl(), member.token);
    const { acknowledgedIds } = await interruptWrites(
      client,
      () => serverProcess.sendSignal(signal),
      workout.id,
    );
    const { exitCode } = await serverProcess.waitForExit();
    // This write waits for the member's lock, and so for the stopped server's last transaction.
    await member.fetchBody('PATCH /me', { isPublic: false });
    const storedIds = (await member.fetchAllItems<CompletedSession>('/sessions')).map(
      ({ id }) => id,
    );
    const { completeCount } = await fetchWorkout(member, workout.id);
    return { exitCode, acknowledgedIds, storedIds, completeCount };
  }

  it('has kept every acknowledged write whole after SIGKILL', async () => {
    const { acknowledgedIds, storedIds, completeCount } = await stopDuringWrites('SIGKILL');

    expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
    expect(completeCount).toBe(storedIds.length);
  });

  it('answers every write that it began and exits cleanly on SIGTERM', async () => {
    const { exitCode, acknowledgedIds, storedIds } = await stopDuringWrites('SIGTERM');

    expect(storedIds.sort()).toEqual(acknowledgedIds.sort());
    expect(exitCode).toBe(0);
  });
});

it('finishes a request in progress and then closes its keep-alive connection', async () => {
  const closingServer = await startServer({ ...TEST_SETTINGS, DATABASE_URL: server.databaseUrl });
  const member = await createMember(closingServer);

  const { reply, closed } = await sql.begin(async (transaction) => {
    await transaction`select from users where uid = ${member.uid} for update`;
    const blockedReply = member.sendRequest('POST /sessions', buildSessionInput());
    await vi.waitFor(async () => {
      const waiters = await sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      expect(waiters).toHaveLength(1);
    }, WAIT_OPTIONS);
    return { reply: blockedReply, closed: closingServer.close() };
  });

  expect((await reply).status).toBe(201);
  await expect(closed).resolves.toBeUndefined();
});

describe('a server whose database becomes unreachable', () => {
  async function disconnectDatabaseDuringWrites() {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const proxiedServer = await startServer({ ...TEST_SETTINGS, DATABASE_URL: proxy.url });
    onTestFinished(() => proxiedServer.close().finally(proxy.stopForwarding));
    const member = await createMember(proxiedServer);
    return { proxy, member, ...(await interruptWrites(member, proxy.stopForwarding)) };
  }

  it('answers 503, also to the writes in progress', async () => {
    const { member, failures } = await disconnectDatabaseDuringWrites();

    expect(failures).toEqual(new Set([503]));
    for (const route of ['GET /health', 'GET /workouts/discover']) {
      expect(await member.sendRequest(route)).toMatchObject({
        status: 503,
        body: { code: 'unavailable' },
      });
    }
  });

  it('recovers without a restart', async () => {
    const { proxy, member } = await disconnectDatabaseDuringWrites();
    await proxy.resumeForwarding();

    await vi.waitFor(async () => {
      const replies = await runConcurrently(10, () =>
        member.sendRequest('POST /sessions', buildSessionInput()),
      );
      expect(new Set(replies.map((reply) => reply.status))).toEqual(new Set([201]));
    }, WAIT_OPTIONS);
  });
});

it('logs no password, token, e-mail address or link id, even for a failed query', async () => {
  // PostgreSQL quotes the whole failing row in the detail of a check violation.
  await sql`alter table users add constraint forced_failure check (username <> 'doomed')`;
  const serverProcess = spawnServer({ DATABASE_URL: server.databaseUrl });
  const url = await serverProcess.waitForUrl();
  const anonymousClient = createClient(url);
  const account = { email: 'secret@example.com', username: 'logged', password: PASSWORD };

  const failure = await anonymousClient.sendRequest('POST /auth/signup', {
    ...account,
    username: 'doomed',
  });
  const { token } = await anonymousClient.fetchBody<Credentials>('POST /auth/signup', account);
  await anonymousClient.sendRequest('POST /auth/signup', account);
  await anonymousClient.sendRequest('POST /auth/signin', JSON.stringify(account).slice(0, -1));
  await anonymousClient.sendRequest(`GET /unknown?email=${account.email}`);
  const member = createClient(url, token);
  await member.sendRequest(`GET /users/${account.email}`);
  const { id } = await fetchWorkout(member, (await postWorkout(member)).id);
  serverProcess.sendSignal('SIGTERM');
  const { output } = await serverProcess.waitForExit();

  expect(failure.body).toEqual({
    code: 'internal',
    message: 'Something went wrong on our side. Try again.',
  });
  expect(output).toContain('forced_failure');
  for (const secret of [PASSWORD, '$argon2', token, account.email, id]) {
    expect(output).not.toContain(secret);
  }
});
