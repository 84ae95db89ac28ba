import { expect, it } from 'vitest';

import { getWorkoutPermissions } from './permissions';

const TRAINER = { uid: 'trainer', isTrainer: true };
const PRIVATE_WORKOUT = { ownerUid: TRAINER.uid, isPublic: false, hiddenReason: null };

it('lets a trainer publish and feature their own private workout', () => {
  expect(getWorkoutPermissions(PRIVATE_WORKOUT, TRAINER).canPublishAndFeature).toBe(true);
});

it.each([
  ['a hidden workout', { ...PRIVATE_WORKOUT, hiddenReason: 'spam' }, TRAINER],
  ["another member's workout", { ...PRIVATE_WORKOUT, ownerUid: 'other' }, TRAINER],
  ['an owner who is not a trainer', PRIVATE_WORKOUT, { ...TRAINER, isTrainer: false }],
] as const)('denies publishing and featuring for %s', (_description, workout, viewer) => {
  expect(getWorkoutPermissions(workout, viewer).canPublishAndFeature).toBe(false);
});
