import { randomBytes, randomUUID } from 'node:crypto';

import type { CoreEndpoints } from '@/api/endpoints';
import type { SignUpInput } from '@/domain/accounts/account';
import type { SessionCreate } from '@/domain/sessions/completedSession';
import {
  type CollectionName,
  type CollectionRecord,
  getPartitionKey,
} from '@/domain/sync/partition';
import type { WorkoutContent } from '@/domain/workouts/workout';

import type { TestBackend } from './createMemoryServer';

/** In the shipped catalogue, and needs no equipment. */
export const PUSH_UP_ID = 'push-up';

export function buildLogin(): SignUpInput {
  const username = `member_${randomBytes(5).toString('hex')}`;
  return { username, email: `${username}@example.com`, password: 'correct horse battery' };
}

export function buildContent(overrides?: Partial<WorkoutContent>): WorkoutContent {
  return {
    name: 'Push day',
    description: '',
    items: [{ exerciseId: PUSH_UP_ID, sets: 3, reps: 10 }],
    difficulty: 'intermediate',
    goal: 'muscle',
    muscleGroups: ['chest'],
    durationMin: 30,
    equipment: ['none'],
    visibility: 'private',
    ...overrides,
  };
}

export function buildSessionInput(overrides?: Partial<SessionCreate>): SessionCreate {
  const date = overrides?.date ?? '2026-06-12';
  const startedAt = Date.parse(`${date}T10:00:00Z`);
  return {
    id: randomUUID(),
    workoutId: randomUUID(),
    workoutName: 'Push day',
    date,
    startedAt,
    finishedAt: startedAt + 30 * 60_000,
    sets: [{ exerciseId: PUSH_UP_ID, setIndex: 0, reps: 10, done: true }],
    muscleGroups: ['chest'],
    ...overrides,
  };
}

/** Creates an account directly on `server`, with no device. */
export async function registerMember(server: TestBackend, { isPublic = false } = {}) {
  const login = buildLogin();
  const { token } = await server.connectApi(null).signUp(login);
  const api = server.connectApi(token);
  return {
    login,
    token,
    api,
    user: await api.updateMe({ isPublic }),
    /** The workout is as visible as the profile unless `overrides` says otherwise. */
    addWorkout: (overrides?: Partial<WorkoutContent>, id: string = randomUUID()) =>
      api.createWorkout({
        id,
        ...buildContent({ visibility: isPublic ? 'public' : 'private', ...overrides }),
      }),
  };
}

/** Returns what the server holds of one collection, as a new device would receive it. */
export async function fetchCollection<Name extends CollectionName>(api: CoreEndpoints, name: Name) {
  const versions: Record<string, string> = {};
  const allRecords: unknown[] = [];
  for (let hasMore = true; hasMore;) {
    const changes = await api.fetchChanges({ versions });
    for (const { collection, bucket, version, records } of changes.partitions) {
      versions[getPartitionKey(collection, bucket)] = version ?? '';
      allRecords.push(...(collection === name ? records : []));
    }
    hasMore = changes.hasMore;
  }
  return allRecords as CollectionRecord<Name>[];
}
