import { randomBytes, randomUUID } from 'node:crypto';

import { afterAll } from 'vitest';

import type { User } from '@/domain/accounts/account';
import type { Workout, WorkoutCreate } from '@/domain/workouts/workout';

import { userFields } from '../../../server/src/accounts/userFields';
import { hashPassword } from '../../../server/src/auth/passwords';
import { issueToken } from '../../../server/src/auth/tokens';
import { getOnlyRow } from '../../../server/src/db/database';
import { users } from '../../../server/src/db/schema';
import { buildContent } from '../../stand-ins/records';
import { drawImage } from '../../support/images';
import { startTestServer, type TestServer } from '../../support/server';
import { buildPhotoForm, type Client, createClient } from './client';

export const PASSWORD = 'correct horse battery';
const passwordHash = await hashPassword(PASSWORD);

export type Member = Client & User & { token: string };

/** Starts a server that the tests of one file share. */
export async function startSharedServer(...args: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...args);
  afterAll(server.close);
  return server;
}

export function createUniqueName(): string {
  return `Name_${randomBytes(5).toString('hex')}`;
}

/** Inserts a signed-in member, so that no test computes a password hash. */
export async function createMember(
  server: Pick<TestServer, 'url' | 'database'>,
  flags: Partial<Pick<User, 'isPublic' | 'isTrainer'>> = {},
): Promise<Member> {
  const username = createUniqueName();
  const row = {
    username,
    email: `${username.toLowerCase()}@example.com`,
    passwordHash,
    createdAt: Date.now(),
    isPublic: true,
    ...flags,
  };
  const user = getOnlyRow(await server.database.insert(users).values(row).returning(userFields));
  const token = await issueToken(server.database, user.uid);
  return { ...user, ...createClient(server.url, token), token };
}

export function buildWorkoutInput(overrides: Partial<WorkoutCreate> = {}): WorkoutCreate {
  const content = buildContent({
    name: createUniqueName(),
    difficulty: 'beginner',
    visibility: 'public',
  });
  return { id: randomUUID(), ...content, ...overrides };
}

export function postWorkout(owner: Client, overrides?: Partial<WorkoutCreate>): Promise<Workout> {
  return owner.fetchBody('POST /workouts', buildWorkoutInput(overrides));
}

export function fetchWorkout(viewer: Client, id: string): Promise<Workout> {
  return viewer.fetchBody(`GET /workouts/${id}`);
}

/** Returns the body of a PUT that applies `changes` to `workout`. */
export function buildEdit(workout: Workout, changes: Partial<Workout> = {}) {
  const { featured, ...editableFields } = workout;
  return { ...editableFields, ...changes };
}

export async function fetchWorkoutIds(viewer: Client, path: string): Promise<string[]> {
  return (await viewer.fetchAllItems<Workout>(path)).map((workout) => workout.id);
}

/** Uploads `jpeg`, or a small plain photo, and returns its path. */
export async function postPhoto(owner: Client, workoutId: string, jpeg?: Buffer): Promise<string> {
  const form = buildPhotoForm(jpeg ?? (await drawImage().jpeg().toBuffer()));
  const { photoPath } = await owner.fetchBody<{ photoPath: string }>(
    `POST /workouts/${workoutId}/photo`,
    form,
  );
  return photoPath;
}

export function runConcurrently<Result>(
  count: number,
  runTask: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}
