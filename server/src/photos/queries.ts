import { createHash, randomUUID } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import type { User } from '../../../src/domain/accounts/account';
import { changeEndsFeaturing } from '../../../src/domain/workouts/permissions';
import { runWithMemberLock } from '../accounts/memberLock';
import { type Database, defineQuery } from '../db/database';
import { photos, workouts } from '../db/schema';
import { assertCanEdit, findWorkout, getExistingWorkout } from '../workouts/queries';
import { type ProcessedPhoto, processPhoto } from './processPhoto';

type Rendition = keyof ProcessedPhoto;

function defineRenditionQuery(rendition: Rendition) {
  return defineQuery((database) =>
    database
      .select({ jpeg: photos[rendition] })
      .from(photos)
      .where(eq(photos.id, sql.placeholder('id')))
      .prepare(`select_${rendition}`),
  );
}

const RENDITION_QUERIES = {
  image: defineRenditionQuery('image'),
  thumbnail: defineRenditionQuery('thumbnail'),
};

export async function findPhotoJpeg(
  database: Database,
  id: string,
  rendition: Rendition,
): Promise<Buffer | undefined> {
  const [photo] = await RENDITION_QUERIES[rendition](database).execute({ id });
  return photo?.jpeg;
}

/** Leaves `updatedAt` unchanged, since it versions only the content. */
async function updatePhotoPath(
  transaction: Database,
  owner: User,
  workoutId: string,
  photoPath: string | null,
): Promise<void> {
  await transaction
    .update(workouts)
    .set({ photoPath, ...(changeEndsFeaturing(owner) && { featured: false }) })
    .where(eq(workouts.id, workoutId));
}

/** Returns the new photo's path. A repeat of the current photo keeps its path. */
export async function replacePhoto(
  database: Database,
  uid: string,
  workoutId: string,
  upload: Buffer,
): Promise<string> {
  const renditions = await processPhoto(upload);
  const uploadHash = createHash('sha256').update(upload).digest('hex');

  return runWithMemberLock(database, uid, async (transaction, owner) => {
    const workout = await getExistingWorkout(transaction, workoutId);
    assertCanEdit(workout, owner);
    const isSameUpload = and(eq(photos.workoutId, workoutId), eq(photos.uploadHash, uploadHash));
    if (workout.photoPath && (await transaction.$count(photos, isSameUpload)) > 0) {
      return workout.photoPath;
    }
    const id = randomUUID();
    const photoPath = `/photos/${id}.jpg`;
    await transaction.delete(photos).where(eq(photos.workoutId, workoutId));
    await transaction.insert(photos).values({ id, workoutId, uploadHash, ...renditions });
    await updatePhotoPath(transaction, owner, workoutId, photoPath);
    return photoPath;
  });
}

export function removeWorkoutPhoto(
  database: Database,
  uid: string,
  workoutId: string,
): Promise<void> {
  return runWithMemberLock(database, uid, async (transaction, owner) => {
    const workout = await findWorkout(transaction, workoutId);
    if (!workout) {
      return;
    }
    assertCanEdit(workout, owner);
    if (workout.photoPath) {
      await transaction.delete(photos).where(eq(photos.workoutId, workoutId));
      await updatePhotoPath(transaction, owner, workoutId, null);
    }
  });
}
