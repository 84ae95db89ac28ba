import { eq } from 'drizzle-orm';

import { formatCount, toNameKey, toSearchKey } from '../../../src/domain/text';
import {
  changesFeaturedContent,
  isSameContent,
  pickWorkoutContent,
} from '../../../src/domain/workouts/content';
import { changeEndsFeaturing } from '../../../src/domain/workouts/permissions';
import type {
  Workout,
  WorkoutContent,
  WorkoutCreate,
  WorkoutUpdate,
} from '../../../src/domain/workouts/workout';
import { runWithMemberLock } from '../accounts/memberLock';
import { type Database, getOnlyRow } from '../db/database';
import { deletedWorkouts, workouts } from '../db/schema';
import { HttpError, createWorkoutRemovedError } from '../http/HttpError';
import { SERVER_LIMITS } from '../limits';
import { assertCanEdit, findWorkout, getExistingWorkout } from './queries';
import { workoutFields } from './workoutFields';

function toContentColumns(content: WorkoutContent) {
  return {
    ...pickWorkoutContent(content),
    nameLower: toNameKey(content.name),
    searchKey: toSearchKey(content.name),
  };
}

async function assertCanCreate(database: Database, ownerUid: string, id: string): Promise<void> {
  if ((await database.$count(deletedWorkouts, eq(deletedWorkouts.id, id))) > 0) {
    throw createWorkoutRemovedError();
  }
  const ownedCount = await database.$count(workouts, eq(workouts.ownerUid, ownerUid));
  if (ownedCount >= SERVER_LIMITS.maxWorkoutsPerMember) {
    throw new HttpError(
      'limitReached',
      `You have ${formatCount(ownedCount, 'workout')}. Delete one to make room.`,
    );
  }
}

/** A repeat returns the workout as it is now, and changes nothing. */
export function createOwnWorkout(
  database: Database,
  uid: string,
  input: WorkoutCreate,
): Promise<Workout> {
  return runWithMemberLock(database, uid, async (transaction, owner) => {
    const existing = await findWorkout(transaction, input.id);
    if (existing) {
      assertCanEdit(existing, owner);
      return existing;
    }
    await assertCanCreate(transaction, uid, input.id);
    const now = Date.now();
    const row = {
      ...toContentColumns(input),
      id: input.id,
      ownerUid: uid,
      ownerUsername: owner.username,
      ownerIsPublic: owner.isPublic,
      ownerIsTrainer: owner.isTrainer,
      createdAt: now,
      updatedAt: now,
    };
    return getOnlyRow(await transaction.insert(workouts).values(row).returning(workoutFields));
  });
}

export function updateOwnWorkout(
  database: Database,
  uid: string,
  id: string,
  input: WorkoutUpdate,
): Promise<Workout> {
  return runWithMemberLock(database, uid, async (transaction, owner) => {
    const current = await getExistingWorkout(transaction, id);
    assertCanEdit(current, owner);
    // A repeat carries a stale `updatedAt`, so content is compared first.
    if (isSameContent(current, input)) {
      return current;
    }
    if (input.updatedAt !== current.updatedAt) {
      throw new HttpError('versionConflict', 'This workout was changed on another device');
    }
    const endsFeaturing = changeEndsFeaturing(owner) && changesFeaturedContent(current, input);
    const changes = {
      ...toContentColumns(input),
      ...(endsFeaturing && { featured: false }),
      // `updatedAt` is the version, so it must rise even within one millisecond.
      updatedAt: Math.max(Date.now(), current.updatedAt + 1),
    };
    return getOnlyRow(
      await transaction
        .update(workouts)
        .set(changes)
        .where(eq(workouts.id, id))
        .returning(workoutFields),
    );
  });
}

/** Records an unknown `id` as deleted too, since its create may still be on the way. */
export function deleteOwnWorkout(database: Database, uid: string, id: string): Promise<void> {
  return runWithMemberLock(database, uid, async (transaction, owner) => {
    const workout = await findWorkout(transaction, id);
    if (workout) {
      assertCanEdit(workout, owner);
      await transaction.delete(workouts).where(eq(workouts.id, id));
    }
    await transaction.insert(deletedWorkouts).values({ id }).onConflictDoNothing();
  });
}
