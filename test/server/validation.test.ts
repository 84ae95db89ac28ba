import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { HTTP_STATUS_BY_ERROR_CODE } from '@/domain/errors';

import { buildSessionInput } from '../stand-ins/records';
import {
  buildEdit,
  buildWorkoutInput,
  createMember,
  PASSWORD,
  postWorkout,
  startSharedServer,
} from './support/fixtures';

const SEED = 20_260_612;

const server = await startSharedServer();
const trainer = await createMember(server, { isTrainer: true });
const friend = await createMember(server);
const ownWorkout = await postWorkout(trainer);
const friendsWorkout = await postWorkout(friend);

describe('a 400 names the field', () => {
  it.each<[string, object, string, string]>([
    ['a missing tag', { durationMin: undefined }, 'durationMin', 'Choose a duration'],
    [
      'a missing nested field',
      { items: [{ exerciseId: 'plank', sets: 3 }] },
      'items.0.reps',
      'This is required',
    ],
    ['a NUL', { name: 'Leg\0day' }, 'name', 'broken character'],
    ['a lone surrogate', { description: '\uD83D' }, 'description', 'broken character'],
    [
      'a huge number',
      { items: [{ exerciseId: 'plank', sets: 1e308, reps: 1 }] },
      'items.0.sets',
      'from 1 to 10',
    ],
    [
      'an unknown exercise',
      { items: [{ exerciseId: 'moon-walk', sets: 1, reps: 1 }] },
      'items.0.exerciseId',
      'exercise list',
    ],
    [
      'an eleventh exercise',
      { items: Array(11).fill(ownWorkout.items[0]) },
      'items',
      'Maximum 10 exercises',
    ],
    ['a malformed id', { id: '123' }, 'id', 'UUID'],
  ])('for %s in a workout', async (_, overrides, field, message) => {
    expect(await trainer.sendRequest('POST /workouts', buildWorkoutInput(overrides))).toMatchObject(
      {
        status: 400,
        body: { code: 'invalidInput', fields: { [field]: expect.stringContaining(message) } },
      },
    );
  });

  it.each<[object, string]>([
    [{ date: '2026-02-30' }, 'date'],
    [{ date: '0000-01-01' }, 'date'],
    [{ startedAt: 2 ** 63 }, 'startedAt'],
    [{ finishedAt: 0 }, 'finishedAt'],
    [
      { sets: [{ exerciseId: 'moon-walk', setIndex: 0, reps: 1, done: true }] },
      'sets.0.exerciseId',
    ],
  ])('for %j in a session', async (overrides, field) => {
    const { status, body } = await trainer.sendRequest('POST /sessions', {
      ...buildSessionInput(),
      ...overrides,
    });

    expect([status, Object.keys(body.fields ?? {})]).toEqual([400, [field]]);
  });

  it.each([
    ['/workouts/not-an-id', 'id'],
    ['/users/a%00b', 'username'],
    ['/saves?cursor=abc', 'cursor'],
    [`/workouts/discover?cursor=99999999999_1_${ownWorkout.id}`, 'cursor.count'],
    ['/workouts/discover?durationMin=20', 'durationMin.0'],
    ['/workouts/discover?q=%00', 'q'],
    [`/workouts/discover?q=${'a'.repeat(101)}`, 'q'],
  ])('for a bad path or query (case %#)', async (path, field) => {
    const { status, body } = await trainer.sendRequest(`GET ${path}`);

    expect([status, Object.keys(body.fields ?? {})]).toEqual([400, [field]]);
  });
});

describe('a request that cannot be read', () => {
  it.each([
    ['broken JSON', 'POST /workouts', '{"name":', 'application/json', 'invalidInput'],
    ['an empty body', 'POST /workouts', '', 'application/json', 'invalidInput'],
    [
      'a __proto__ key',
      'PATCH /me',
      '{"__proto__":{"isPublic":true}}',
      'application/json',
      'invalidInput',
    ],
    [
      'an oversized body',
      'POST /workouts',
      `"${'a'.repeat(140_000)}"`,
      'application/json',
      'tooLarge',
    ],
    [
      'a form body',
      'PATCH /me',
      'isPublic=true',
      'application/x-www-form-urlencoded',
      'unsupportedMediaType',
    ],
    ['a broken escape in the path', 'PUT /saves/%zz', '', 'application/json', 'invalidInput'],
    ['an oversized path', `PUT /saves/${'a'.repeat(500)}`, '', 'application/json', 'invalidInput'],
    ['an unknown path', 'POST /unknown', '{}', 'application/json', 'notFound'],
  ])('gets the error shape for %s', async (_, route, body, contentType, code) => {
    const reply = await trainer.sendRequest(route, body, { 'content-type': contentType });

    expect(reply.body).toMatchObject({ code, message: expect.any(String) });
  });
});

it('accepts an empty JSON body on a call that takes none', async () => {
  expect((await trainer.sendRequest('PUT /stars/plank', '')).status).toBe(204);
});

it('reads an empty cursor as the first page', async () => {
  expect(await trainer.fetchBody('GET /workouts/discover?cursor=')).toEqual(
    await trainer.fetchBody('GET /workouts/discover'),
  );
});

describe('arbitrary input causes no 500', () => {
  const hostileText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.constantFrom(
      '\0',
      'ﷺ'.repeat(40),
      '\u200D'.repeat(3),
      '\u0301'.repeat(3),
      'İß\\"%_',
      'constructor',
      '-1',
      '1e999',
      ',',
    ),
    fc
      .tuple(fc.bigInt(0n, 2n ** 70n), fc.bigInt(0n, 2n ** 70n), fc.uuid())
      .map((parts) => parts.join('_')),
  );
  const hostileValue = fc.oneof(
    hostileText,
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(undefined, 'abc\uDC00', 2 ** 31, 2 ** 53, -1, 0.5, 1e308),
  );

  /** Replaces `value`, or one value at any depth inside it. */
  function mutateValue(value: unknown): fc.Arbitrary<unknown> {
    if (typeof value !== 'object' || value === null) {
      return hostileValue;
    }
    const mutations = Object.entries(value).map(([key, child]) =>
      mutateValue(child).map((mutated) =>
        Object.assign(structuredClone(value), { [key]: mutated }),
      ),
    );
    return fc.oneof(hostileValue, ...mutations);
  }

  async function expectNoServerError(route: string, json?: string): Promise<void> {
    const { status, body } = await trainer.sendRequest(route, json);
    expect(status).toBeLessThan(500);
    if (status >= 400) {
      expect(HTTP_STATUS_BY_ERROR_CODE[body.code]).toBe(status);
    }
  }

  // Replaced in each run, since a repeated create never reaches the insert.
  const NEW_ID = 'NEW_ID';

  it.each<[string, object]>([
    ['POST /auth/signup', { email: 'new@example.com', username: 'newcomer', password: PASSWORD }],
    ['POST /auth/signin', { email: friend.email, password: PASSWORD }],
    ['PUT /me/password', { currentPassword: PASSWORD, newPassword: PASSWORD }],
    ['PATCH /me', { isPublic: true }],
    ['POST /sync', { versions: { 'sessions/2026-06': 'abc', 'saves/zz': 'abc' } }],
    ['POST /workouts', buildWorkoutInput({ id: NEW_ID, name: NEW_ID })],
    ['PUT /workouts/:own', buildEdit(ownWorkout)],
    ['POST /sessions', buildSessionInput({ id: NEW_ID })],
    ['POST /workouts/:other/shares', { username: friend.username }],
    ['POST /workouts/:other/reports', { reason: 'spam' }],
    ['PUT /workouts/:other/featured', { featured: true }],
    ['PUT /workouts/:other/hidden', { reason: null }],
  ])('in the body of %s', async (route, validBody) => {
    const filledRoute = route.replace(':own', ownWorkout.id).replace(':other', friendsWorkout.id);
    const property = fc.asyncProperty(mutateValue(validBody), (body) =>
      expectNoServerError(
        filledRoute,
        JSON.stringify(body ?? null).replaceAll(NEW_ID, randomUUID()),
      ),
    );

    await fc.assert(property, { seed: SEED, numRuns: 20 * Object.keys(validBody).length });
  });

  it.each([
    'GET /workouts/',
    'GET /users/',
    'GET /photos/',
    'PUT /saves/',
    'PUT /stars/',
    'PUT /blocks/',
    'DELETE /sessions/',
    ...['q', 'goal', 'durationMin', 'muscleGroups', 'equipment', 'cursor'].map(
      (name) => `GET /workouts/discover?${name}=`,
    ),
    ...['/saves', '/sessions', '/shares', '/workouts/reported'].map(
      (path) => `GET ${path}?cursor=`,
    ),
  ])('after %s', async (routePrefix) => {
    const property = fc.asyncProperty(hostileText, (text) =>
      expectNoServerError(routePrefix + encodeURIComponent(text)),
    );

    await fc.assert(property, { seed: SEED, numRuns: 50 });
  });
});
