import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { User } from '../../../src/domain/accounts/account';
import type { Workout } from '../../../src/domain/workouts/workout';
import { blocks, workouts } from '../db/schema';

/** The signed-in member, in every prepared query that depends on who asks. */
export const viewerUid = sql.placeholder('viewerUid');

export function isNotBlockedByViewer(memberUid: SQLWrapper): SQL {
  return sql`${memberUid} not in (select ${blocks.blockedUid} from ${blocks} where ${blocks.uid} = ${viewerUid})`;
}

/** The one condition under which a workout appears in a list. Opening it by id needs none. */
export const isListedForViewer = sql<boolean>`(${workouts.isPublic} and ${isNotBlockedByViewer(workouts.ownerUid)})`;

/** Only the owner and trainers learn why a workout was hidden. */
export function maskHiddenReason(workout: Workout, viewer: User): Workout {
  return viewer.isTrainer || workout.ownerUid === viewer.uid
    ? workout
    : { ...workout, hiddenReason: null };
}
