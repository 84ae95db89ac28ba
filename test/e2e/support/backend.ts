import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { createHttpApi } from '@/api/createHttpApi';
import type { Endpoints } from '@/api/endpoints';
import type { WorkoutContent } from '@/domain/workouts/workout';

import { startTestServer } from '../../support/server';

const WEB_ROOT = path.resolve(__dirname, '../../../dist/web');

const DEFAULT_WORKOUT: WorkoutContent = {
  name: 'Push Day',
  description: 'Presses first, then the floor.',
  items: [
    { exerciseId: 'barbell-bench-press', sets: 2, reps: 8 },
    { exerciseId: 'push-up', sets: 2, reps: 12 },
  ],
  difficulty: 'intermediate',
  goal: 'muscle',
  muscleGroups: ['chest'],
  durationMin: 30,
  equipment: ['barbell', 'bench'],
  visibility: 'public',
};

export type Member = { username: string; email: string; password: string; api: Endpoints };
export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Starts the real server and the production web build on an empty database. */
export async function startBackend(settings: Record<string, string>) {
  const server = await startTestServer(settings, { webRoot: WEB_ROOT });
  const connectApi = createHttpApi(server.url);

  async function createMember(
    username: string,
    { isPublic = false, isTrainer = false } = {},
  ): Promise<Member> {
    const account = {
      username,
      email: `${username.toLowerCase()}@example.com`,
      password: randomUUID(),
    };
    const { token, user } = await connectApi(null).signUp(account);
    const api = connectApi(token);
    await api.updateMe({ isPublic });
    await server.database
      .$client`update users set is_trainer = ${isTrainer} where uid = ${user.uid}`;
    return { ...account, api };
  }

  return { ...server, createMember };
}

/** Creates a workout with public visibility through the API. */
export function postWorkout(owner: Member, content: Partial<WorkoutContent> = {}) {
  return owner.api.createWorkout({ id: randomUUID(), ...DEFAULT_WORKOUT, ...content });
}
