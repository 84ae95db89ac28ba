import { and, eq } from 'drizzle-orm';

import type { User } from '../../../src/domain/accounts/account';
import type { ReceivedShare } from '../../../src/domain/library/records';
import type { Page } from '../../../src/domain/responses';
import { getWorkoutPermissions } from '../../../src/domain/workouts/permissions';
import { getUserByUsername } from '../accounts/queries';
import { hasBlocked } from '../blocks/queries';
import { type Database, defineQuery } from '../db/database';
import { shares, users, workouts } from '../db/schema';
import { HttpError, createFieldError } from '../http/HttpError';
import { defineKeyset, FIRST_CURSOR, PAGE_ROW_LIMIT, toPage } from '../http/pagination';
import { getExistingWorkout } from '../workouts/queries';
import { isNotBlockedByViewer, maskHiddenReason, viewerUid } from '../workouts/visibility';
import { workoutFields } from '../workouts/workoutFields';

export const SHARE_KEYSET = defineKeyset({ time: shares.sentAt, id: shares.workoutId });

/** A share delivers the link, so its workout need not be public. */
export const isSharedWithViewer = and(
  eq(shares.recipientUid, viewerUid),
  isNotBlockedByViewer(shares.senderUid),
  isNotBlockedByViewer(workouts.ownerUid),
);

export const shareFields = {
  workoutId: shares.workoutId,
  fromUsername: users.username,
  sentAt: shares.sentAt,
  workout: workoutFields,
};

export function maskShare(share: ReceivedShare, viewer: User): ReceivedShare {
  return { ...share, workout: maskHiddenReason(share.workout, viewer) };
}

const selectSharePage = defineQuery((database) =>
  database
    .select(shareFields)
    .from(shares)
    .innerJoin(workouts, eq(workouts.id, shares.workoutId))
    .innerJoin(users, eq(users.uid, shares.senderUid))
    .where(and(isSharedWithViewer, SHARE_KEYSET.isAfterCursor))
    .orderBy(...SHARE_KEYSET.order)
    .limit(PAGE_ROW_LIMIT)
    .prepare('select_share_page'),
);

export async function listShares(
  database: Database,
  viewer: User,
  cursor = FIRST_CURSOR,
): Promise<Page<ReceivedShare>> {
  const rows = await selectSharePage(database).execute({ viewerUid: viewer.uid, ...cursor });
  const maskedShares = rows.map((share) => maskShare(share, viewer));
  return toPage(maskedShares, (share) => ({ time: share.sentAt, id: share.workoutId }));
}

export async function addShare(
  database: Database,
  sender: User,
  workoutId: string,
  recipientUsername: string,
): Promise<void> {
  const workout = await getExistingWorkout(database, workoutId);
  if (!getWorkoutPermissions(workout, sender).canSend) {
    throw new HttpError('notPublic', "This workout isn't public, so only its owner can send it");
  }
  const recipient = await getUserByUsername(database, recipientUsername);
  if (recipient.uid === sender.uid) {
    throw createFieldError('invalidInput', 'username', "That's your own username");
  }
  // A blocked sender gets the usual reply, so that the block stays private.
  if (await hasBlocked(database, recipient.uid, sender.uid)) {
    return;
  }
  await database
    .insert(shares)
    .values({ recipientUid: recipient.uid, workoutId, senderUid: sender.uid, sentAt: Date.now() })
    .onConflictDoNothing();
}

export async function removeShare(
  database: Database,
  recipientUid: string,
  workoutId: string,
): Promise<void> {
  await database
    .delete(shares)
    .where(and(eq(shares.recipientUid, recipientUid), eq(shares.workoutId, workoutId)));
}
