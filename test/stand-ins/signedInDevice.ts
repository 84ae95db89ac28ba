import type { SignInInput } from '@/domain/accounts/account';
import type { PhotoChange } from '@/domain/workouts/photo';
import type { WorkoutContent } from '@/domain/workouts/workout';
import { signIn } from '@/state/auth';
import { selectCachedWorkout } from '@/state/workouts';
import { updateWorkout } from '@/state/workoutWrites';

import { createMemoryServer, type TestBackend } from './createMemoryServer';
import type { TestServicesOptions } from './createTestServices';
import { registerMember } from './records';
import { startTestDevice, type TestDevice } from './startTestDevice';

export async function startSignedInDevice(login: SignInInput, options: TestServicesOptions) {
  const device = await startTestDevice(options);
  await device.runThunk(signIn(login));
  return device;
}

/** Returns a new member, and one device on which they are signed in. */
export async function setUpMemberDevice(server: TestBackend = createMemoryServer()) {
  const member = await registerMember(server);
  const addDevice = () => startSignedInDevice(member.login, { server });
  return { server, member, device: await addDevice(), addDevice };
}

/** Edits a workout as the builder does, starting from what `device` displays. */
export function editDisplayedWorkout(
  device: Pick<TestDevice, 'select' | 'runThunk'>,
  workoutId: string,
  changes: Partial<WorkoutContent>,
  photo?: PhotoChange,
) {
  const original = device.select(selectCachedWorkout, workoutId);
  if (!original) {
    throw new Error(`Workout ${workoutId} is not on the device`);
  }
  return device.runThunk(
    updateWorkout({ workoutId, original, content: { ...original, ...changes }, photo }),
  );
}
