import { findFreeName } from '@/domain/workouts/findFreeName';
import type { PhotoChange } from '@/domain/workouts/photo';
import type { Workout } from '@/domain/workouts/workout';
import { storeDraftPhoto } from '@/state/draftPhotos';
import { selectRefusedWrites } from '@/state/pendingWrites';
import { resolveRefusal } from '@/state/resolveRefusal';
import { saveWorkout, unsaveWorkout } from '@/state/saves';
import { createSession, deleteSession, selectRecentSessions } from '@/state/sessions';
import { setExerciseStarred } from '@/state/stars';
import { selectOwnWorkoutNames, selectOwnWorkouts } from '@/state/workouts';
import { createWorkout, deleteWorkout } from '@/state/workoutWrites';

import { buildContent, buildSessionInput } from '../stand-ins/records';
import { editDisplayedWorkout } from '../stand-ins/signedInDevice';
import type { TestDevice } from '../stand-ins/startTestDevice';
import type { Model } from './createModel';
import type { Random } from './createRandom';
import type { UnreliableNetwork } from './createUnreliableNetwork';

export type Actor = {
  device: TestDevice;
  /** Only this device stars `exerciseId` and saves `publicWorkout`, so its last choice must win. */
  exerciseId: string;
  publicWorkout: Workout;
  model: Model;
  random: Random;
  network: UnreliableNetwork;
};

type Operation = (actor: Actor) => Promise<unknown>;

/** Few names, so that devices clash and reuse the names that they free. */
const NAMES = ['Legs', 'Push', 'Pull'];
const DATES = ['2026-05-31', '2026-06-01'];

function pickFreeName({ device, random }: Actor): string {
  return findFreeName(random.pickItem(NAMES) ?? '', device.select(selectOwnWorkoutNames));
}

function recordEdit({ device, model }: Actor, workoutId: string): string {
  const marker = `m${model.edits.length}`;
  model.edits.push({ marker, workoutId, device });
  return marker;
}

function recordDeletion({ device, model }: Actor, id: string): void {
  model.deleters.set(id, [...(model.deleters.get(id) ?? []), device]);
}

function toggleChoice(choices: Map<string, boolean>, id: string): boolean {
  const isChosen = !choices.get(id);
  choices.set(id, isChosen);
  return isChosen;
}

function createWorkoutOperation(
  operate: (actor: Actor, workout: Workout) => Promise<unknown>,
): Operation {
  return async (actor) => {
    const workout = actor.random.pickItem(actor.device.select(selectOwnWorkouts));
    return workout && operate(actor, workout);
  };
}

const addWorkout: Operation = (actor) => {
  const workoutId = actor.random.generateUuid();
  actor.model.creators.set(workoutId, actor.device);
  const content = buildContent({
    name: pickFreeName(actor),
    description: recordEdit(actor, workoutId),
  });
  return actor.device.runThunk(createWorkout({ workoutId, content }));
};

const editWorkout = createWorkoutOperation((actor, { id, name, description }) =>
  editDisplayedWorkout(actor.device, id, {
    name: actor.random.pickInteger(3) === 0 ? pickFreeName(actor) : name,
    description: `${description} ${recordEdit(actor, id)}`,
  }),
);

const removeWorkout = createWorkoutOperation((actor, { id }) => {
  recordDeletion(actor, id);
  return actor.device.runThunk(deleteWorkout(id));
});

const togglePhoto = createWorkoutOperation(async ({ device, model }, { id }) => {
  if (model.creators.get(id) === device) {
    const photo: PhotoChange = toggleChoice(model.photos, id)
      ? { kind: 'replaced', photoId: await device.runThunk(storeDraftPhoto('file:///photo.jpg')) }
      : { kind: 'removed' };
    await editDisplayedWorkout(device, id, {}, photo);
  }
});

const addSession: Operation = ({ device, model, random }) => {
  const session = buildSessionInput({ id: random.generateUuid(), date: random.pickItem(DATES) });
  model.creators.set(session.id, device);
  return device.runThunk(createSession(session));
};

const removeSession: Operation = async (actor) => {
  const session = actor.random.pickItem(actor.device.select(selectRecentSessions));
  if (session) {
    recordDeletion(actor, session.id);
    await actor.device.runThunk(deleteSession(session));
  }
};

const toggleStar: Operation = ({ device, model, exerciseId }) =>
  device.runThunk(setExerciseStarred(exerciseId, toggleChoice(model.stars, exerciseId)));

const toggleSave: Operation = ({ device, model, publicWorkout }) =>
  device.runThunk(
    toggleChoice(model.saves, publicWorkout.id)
      ? saveWorkout(publicWorkout)
      : unsaveWorkout(publicWorkout.id),
  );

/** Chooses the resolution that keeps the member's work. */
export const resolveOneRefusal: Operation = async (actor) => {
  const { device, model } = actor;
  const [refused] = device.select(selectRefusedWrites);
  if (!refused) {
    return;
  }
  if (refused.refusal.code === 'nameTaken') {
    return device.runThunk(
      resolveRefusal(refused.entryId, { kind: 'rename', name: pickFreeName(actor) }),
    );
  }
  await device.runThunk(resolveRefusal(refused.entryId, { kind: 'keepCopy' }));
  const copyId =
    device.select(selectOwnWorkouts).find(({ id }) => !model.creators.has(id))?.id ??
    'missing copy';
  model.creators.set(copyId, device);
  // A photo moves to the copy only if it was still queued, so it has no single expected state.
  model.photos.delete(refused.recordId);
  for (const edit of model.edits) {
    const isAccepted = model.acceptedMarkers.has(`${edit.workoutId}/${edit.marker}`);
    if (edit.device === device && edit.workoutId === refused.recordId && !isAccepted) {
      edit.workoutId = copyId;
    }
  }
};

const killDuringSync: Operation = async ({ device, network, random }) => {
  device.killProcess(random.pickInteger(25));
  await device.enterForeground();
  await network.waitUntilIdle();
  await device.restartApp();
};

/** An operation that is listed twice is chosen twice as often. */
export const WRITE_OPERATIONS = [
  addWorkout,
  addWorkout,
  editWorkout,
  editWorkout,
  editWorkout,
  editWorkout,
  removeWorkout,
  togglePhoto,
  addSession,
  addSession,
  removeSession,
  toggleStar,
  toggleSave,
  resolveOneRefusal,
];

export const SYSTEM_OPERATIONS: Operation[] = [
  killDuringSync,
  ({ device }) => device.enterForeground(),
  ({ device }) => device.setConnected(false),
  ({ device }) => device.setConnected(true),
  ({ device }) => device.setConnected(true),
  async ({ network }) => network.releaseOneReply(),
  async ({ network }) => network.releaseOneReply(),
  async ({ network }) => network.releaseOneReply(),
];
