import type { User } from '../accounts/account';
import type { Workout } from './workout';

type Viewer = Pick<User, 'uid' | 'isTrainer'>;

export function isEffectivelyPublic(
  workout: Pick<Workout, 'visibility' | 'hiddenReason'>,
  owner: Pick<User, 'isPublic'>,
): boolean {
  return workout.visibility === 'public' && owner.isPublic && workout.hiddenReason === null;
}

/** Anyone who holds a workout's id may view and start it; these are the remaining actions. */
export function getWorkoutPermissions(
  workout: Pick<Workout, 'ownerUid' | 'isPublic' | 'hiddenReason'>,
  viewer: Viewer,
) {
  const isOwner = workout.ownerUid === viewer.uid;
  return {
    canEdit: isOwner,
    canSave: !isOwner && workout.isPublic,
    canCopy: isOwner || workout.isPublic,
    canSend: isOwner || workout.isPublic,
    canReport: !isOwner,
    canFeature: viewer.isTrainer && workout.isPublic,
    canPublishAndFeature: viewer.isTrainer && isOwner && !workout.isPublic && !workout.hiddenReason,
  };
}

/** Returns whether a change by `owner` to a workout's content or photo ends its featuring. */
export function changeEndsFeaturing(owner: Pick<User, 'isTrainer'>): boolean {
  return !owner.isTrainer;
}
