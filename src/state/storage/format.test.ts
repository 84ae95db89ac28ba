import * as v from 'valibot';
import { beforeAll, describe, expect, it } from 'vitest';

import { UserSchema } from '@/domain/accounts/account';
import { ExerciseSchema } from '@/domain/exercises/exercise';
import { ReceivedShareSchema, SavedWorkoutSchema } from '@/domain/library/records';
import { CompletedSessionSchema } from '@/domain/sessions/completedSession';
import { WorkoutSchema } from '@/domain/workouts/workout';

import { startTestDevice, type TestDevice } from '../../../test/stand-ins/startTestDevice';
import { selectAuthStatus, selectUser } from '../auth';
import { selectCatalogue, selectExercisesById } from '../catalogue';
import { selectAppearance } from '../device';
import { defineLocalDocument } from '../localDocument';
import { selectCorruptCount, selectPendingWrites, selectRefusedWrites } from '../pendingWrites';
import { selectSaves } from '../saves';
import { selectRecentSessions } from '../sessions';
import { selectShares } from '../shares';
import { selectStarredExerciseIds } from '../stars';
import { selectOwnWorkouts } from '../workouts';
import fixture from './formatV1.fixture.json';

// The fixture stands for members' devices. If this fails, write a migration; never regenerate it.
describe('storage written in format 1', () => {
  let device: TestDevice;
  beforeAll(async () => {
    device = await startTestDevice();
    await device.setConnected(false);
    device.vault.token = fixture.token;
    Object.entries(fixture.items).forEach(([key, text]) => device.storage.items.set(key, text));
    await device.restartApp();
  });

  it('restores the sign-in, the device values and the documents', () => {
    expect(device.select(selectAuthStatus)).toBe('signedIn');
    expect(device.select(selectAppearance)).toBe('dark');
    expect([...device.select(selectExercisesById).keys()]).toEqual(['push-up', 'plank']);
    expect(device.select(defineLocalDocument('note', v.string(), '').selectValue)).toBe('Draft');
  });

  it('restores every kind of outbox entry', () => {
    expect(device.select(selectCorruptCount)).toBe(0);
    expect(new Set(device.select(selectPendingWrites).map(({ kind }) => kind)).size).toBe(12);
    expect(device.select(selectRefusedWrites)).toMatchObject([{ refusal: { code: 'nameTaken' } }]);
  });

  it('restores the cached records with the entries applied', () => {
    expect(
      device
        .select(selectOwnWorkouts)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Created offline', 'Edited offline', 'SYNCED']);
    expect(device.select(selectSaves).map(({ name }) => name)).toEqual(['Saved offline', 'Saved']);
    expect(device.select(selectShares)).toMatchObject([{ workout: { name: 'Saved' } }]);
    expect(device.select(selectStarredExerciseIds)).toEqual(new Set(['push-up']));
    expect(device.select(selectRecentSessions)).toMatchObject([
      {
        date: '2026-06-12',
        sets: [
          { reps: 12, done: true },
          { reps: 10, done: false },
        ],
      },
      { date: '2026-06-14' },
    ]);
  });

  it("holds records that today's schemas accept, since the cache is not validated at start", () => {
    const schema = v.tuple([
      v.array(ExerciseSchema),
      v.array(WorkoutSchema),
      v.array(SavedWorkoutSchema),
      v.array(ReceivedShareSchema),
      v.array(CompletedSessionSchema),
      UserSchema,
    ]);
    const records = [
      selectCatalogue,
      selectOwnWorkouts,
      selectSaves,
      selectShares,
      selectRecentSessions,
      selectUser,
    ].map((selector) => selector(device.store.getState()));
    expect(v.safeParse(schema, records).issues).toBeUndefined();
  });
});
