import { describe, expect, it, onTestFinished } from 'vitest';

import type { Credentials } from '@/domain/responses';

import { startServer } from '../../server/src/startServer';
import { TEST_SETTINGS } from '../support/server';
import { createClient } from './support/client';
import {
  createMember,
  createUniqueName,
  PASSWORD,
  runConcurrently,
  startSharedServer,
} from './support/fixtures';

const server = await startSharedServer();
const sql = server.database.$client;
const anonymousClient = createClient(server.url);

function buildSignUp(overrides: object = {}) {
  const username = createUniqueName();
  return { username, email: `${username}@example.com`, password: PASSWORD, ...overrides };
}

function sendSignIn(email: string, password: string, client = anonymousClient) {
  return client.sendRequest<Credentials>('POST /auth/signin', { email, password });
}

describe('sign-up', () => {
  it('returns a token for a new private member', async () => {
    const input = buildSignUp({ username: ' Maya_1 ', email: ' Maya@Example.com ' });
    const { token } = await anonymousClient.fetchBody<Credentials>('POST /auth/signup', input);

    expect(await createClient(server.url, token).fetchBody('GET /me')).toEqual({
      uid: expect.any(String),
      email: 'maya@example.com',
      username: 'Maya_1',
      usernameLower: 'maya_1',
      isPublic: false,
      isTrainer: false,
      createdAt: expect.any(Number),
    });
  });

  it('stores the password as Argon2id with 19 MiB and 2 passes', async () => {
    const { user } = await anonymousClient.fetchBody<Credentials>(
      'POST /auth/signup',
      buildSignUp(),
    );
    const [row] = await sql`select password_hash from users where uid = ${user.uid}`;

    expect(row?.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('stores only the hash of the token', async () => {
    const { token, user } = await anonymousClient.fetchBody<Credentials>(
      'POST /auth/signup',
      buildSignUp(),
    );
    const rows = await sql`select * from tokens where uid = ${user.uid}`;

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it.each([
    ['email', 'emailTaken'],
    ['username', 'usernameTaken'],
  ] as const)('refuses a taken %s in another case and with stray spaces', async (field, code) => {
    const member = await createMember(server);
    const input = buildSignUp({ [field]: ` ${member[field].toUpperCase()} ` });

    expect(await anonymousClient.sendRequest('POST /auth/signup', input)).toMatchObject({
      status: 409,
      body: { code, fields: { [field]: expect.any(String) } },
    });
  });

  it('gives a username to one of several simultaneous sign-ups', async () => {
    const username = createUniqueName();
    const replies = await runConcurrently(3, () =>
      anonymousClient.sendRequest('POST /auth/signup', buildSignUp({ username })),
    );

    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409, 409]);
  });

  it.each([
    [7, 400],
    [8, 201],
    [128, 201],
    [129, 400],
  ])('answers a password of %i emoji with %i', async (length, status) => {
    const reply = await anonymousClient.sendRequest(
      'POST /auth/signup',
      buildSignUp({ password: '💪'.repeat(length) }),
    );

    expect(reply.status).toBe(status);
  });

  it('ignores isTrainer', async () => {
    const { user } = await anonymousClient.fetchBody<Credentials>(
      'POST /auth/signup',
      buildSignUp({ isTrainer: true }),
    );

    expect(user.isTrainer).toBe(false);
  });
});

describe('sign-in', () => {
  it('accepts the e-mail address in any case and with stray spaces', async () => {
    const { email, uid } = await createMember(server);

    expect((await sendSignIn(` ${email.toUpperCase()} `, PASSWORD)).body.user.uid).toBe(uid);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await createMember(server);
    const wrongPassword = await sendSignIn(email, 'wrong password');

    expect(wrongPassword).toMatchObject({ status: 401, body: { code: 'wrongCredentials' } });
    expect((await sendSignIn('nobody@example.com', PASSWORD)).body).toEqual(wrongPassword.body);
  });

  it('answers only five of many simultaneous wrong passwords', async () => {
    const { email } = await createMember(server);
    const replies = await runConcurrently(8, () => sendSignIn(email, 'wrong password'));

    expect(replies.map((reply) => reply.status).sort()).toEqual([
      401, 401, 401, 401, 401, 429, 429, 429,
    ]);
  });

  it('applies a lock after wrong passwords on every server', async () => {
    const otherServer = await startServer({ ...TEST_SETTINGS, DATABASE_URL: server.databaseUrl });
    onTestFinished(otherServer.close);
    const { email } = await createMember(server);
    await runConcurrently(5, () => sendSignIn(email, 'wrong password'));

    const reply = await sendSignIn(email, PASSWORD, createClient(otherServer.url));

    expect(reply.status).toBe(429);
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('accepts the right password once the lock has ended', async () => {
    const { email, uid } = await createMember(server);
    await runConcurrently(5, () => sendSignIn(email, 'wrong password'));
    await sql`update users set password_locked_until = ${Date.now() - 1} where uid = ${uid}`;

    expect((await sendSignIn(email, PASSWORD)).status).toBe(200);
  });
});

describe('a member with two devices', () => {
  async function signInTwice() {
    const phone = await createMember(server);
    const { token } = (await sendSignIn(phone.email, PASSWORD)).body;
    return { phone, tablet: createClient(server.url, token) };
  }

  it('signs out only the calling device', async () => {
    const { phone, tablet } = await signInTwice();
    await phone.fetchBody('POST /auth/signout');

    expect((await phone.sendRequest('GET /me')).status).toBe(401);
    expect((await tablet.sendRequest('GET /me')).status).toBe(200);
  });

  it('signs out only the other device by changing the password', async () => {
    const { phone, tablet } = await signInTwice();
    await phone.fetchBody('PUT /me/password', {
      currentPassword: PASSWORD,
      newPassword: 'new password',
    });

    expect((await phone.sendRequest('GET /me')).status).toBe(200);
    expect((await tablet.sendRequest('GET /me')).status).toBe(401);
  });
});

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    const member = await createMember(server);
    await member.fetchBody('PUT /me/password', {
      currentPassword: PASSWORD,
      newPassword: 'new password',
    });

    expect((await sendSignIn(member.email, PASSWORD)).status).toBe(401);
    expect((await sendSignIn(member.email, 'new password')).status).toBe(200);
  });

  it('reports a wrong current password as a field error', async () => {
    const member = await createMember(server);
    const change = { currentPassword: 'wrong password', newPassword: 'new password' };

    expect(await member.sendRequest('PUT /me/password', change)).toMatchObject({
      status: 400,
      body: { fields: { currentPassword: "This isn't your current password" } },
    });
  });
});

describe('PATCH /me', () => {
  it('changes isPublic and nothing else', async () => {
    const member = await createMember(server);
    await member.fetchBody('PATCH /me', { isPublic: false, isTrainer: true, username: 'other' });

    expect(await member.fetchBody('GET /me')).toMatchObject({
      isPublic: false,
      isTrainer: false,
      username: member.username,
    });
  });
});
