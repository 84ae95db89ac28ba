import sortBy from 'lodash/sortBy';
import { expect } from 'vitest';

import type { CoreEndpoints } from '@/api/endpoints';
import type { Workout } from '@/domain/workouts/workout';
import { selectPendingCount, selectRefusedWrites } from '@/state/pendingWrites';
import { selectIsWorkoutSaved, selectSaves } from '@/state/saves';
import { selectRecentSessions } from '@/state/sessions';
import { selectStarredExerciseIds } from '@/state/stars';
import { refreshAccount } from '@/state/sync';
import { selectOwnWorkouts } from '@/state/workouts';

import type { TestBackend } from '../stand-ins/createMemoryServer';
import { fetchCollection, PUSH_UP_ID, registerMember } from '../stand-ins/records';
import { startSignedInDevice } from '../stand-ins/signedInDevice';
import { createModel, listMarkers, type Model } from './createModel';
import { createRandom } from './createRandom';
import { createUnreliableNetwork } from './createUnreliableNetwork';
import { type Actor, resolveOneRefusal, SYSTEM_OPERATIONS, WRITE_OPERATIONS } from './operations';

const STEP_COUNT = 60;
const MAX_RECOVERY_ROUNDS = 30;
export const MODEL_EXERCISE_IDS = [PUSH_UP_ID, 'plank'];

const listChosenIds = (choices: Map<string, boolean>) =>
  [...choices.keys()].filter((id) => choices.get(id)).sort();

/** Holds after every step: a device always displays its own writes. */
function checkDisplayedState({ device, model, exerciseId, publicWorkout }: Actor): void {
  const displayedIds = [
    ...device.select(selectOwnWorkouts),
    ...device.select(selectRecentSessions),
  ].map(({ id }) => id);
  expect({
    lostIds: [...model.creators.keys()].filter(
      (id) =>
        model.creators.get(id) === device && !model.deleters.has(id) && !displayedIds.includes(id),
    ),
    duplicateIds: displayedIds.filter((id, index) => displayedIds.indexOf(id) !== index),
    restoredIds: displayedIds.filter((id) => model.deleters.get(id)?.includes(device)),
    isStarred: device.select(selectStarredExerciseIds).has(exerciseId),
    isSaved: device.select(selectIsWorkoutSaved, publicWorkout.id),
    errors: device.crashReports.errors,
  }).toEqual({
    lostIds: [],
    duplicateIds: [],
    restoredIds: [],
    isStarred: model.stars.get(exerciseId) ?? false,
    isSaved: model.saves.get(publicWorkout.id) ?? false,
    errors: [],
  });
}

/** An edit may be absent only with a deletion that came after it, on its device or on the server. */
function listLostEdits(model: Model, workouts: Workout[]) {
  return model.edits
    .filter(({ marker, workoutId, device }) => {
      const workout = workouts.find(({ id }) => id === workoutId);
      return workout
        ? !listMarkers(workout).includes(marker)
        : !model.deleters.get(workoutId)?.includes(device) &&
            !model.acceptedMarkers.has(`${workoutId}/${marker}`);
    })
    .map(({ marker }) => marker);
}

async function checkFinalState(api: CoreEndpoints, model: Model, actors: Actor[]): Promise<void> {
  const workouts = sortBy(await fetchCollection(api, 'workouts'), 'id');
  const sessions = sortBy(await fetchCollection(api, 'sessions'), 'id');
  const expectedIds = [...model.creators.keys()].filter((id) => !model.deleters.has(id));
  expect([...workouts, ...sessions].map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  expect(listLostEdits(model, workouts)).toEqual([]);
  expect(
    workouts.filter(({ id, photoPath }) => model.photos.get(id) === (photoPath === null)),
  ).toEqual([]);

  for (const { device, publicWorkout } of actors) {
    expect(device.select(selectPendingCount)).toBe(0);
    expect(sortBy(device.select(selectOwnWorkouts), 'id')).toEqual(workouts);
    expect(sortBy(device.select(selectRecentSessions), 'id')).toEqual(sessions);
    expect([...device.select(selectStarredExerciseIds)].sort()).toEqual(listChosenIds(model.stars));
    expect(
      device
        .select(selectSaves)
        .map(({ workoutId }) => workoutId)
        .sort(),
    ).toEqual(listChosenIds(model.saves));
    expect((await api.getWorkout(publicWorkout.id)).saveCount).toBe(
      model.saves.get(publicWorkout.id) ? 1 : 0,
    );
  }
}

type ScheduleOptions = {
  seed: number;
  server: TestBackend;
  jpeg?: Blob;
  advanceClock?: () => void;
};

/**
 * Drives two devices of one account through random writes and faults, then lets them recover. In
 * every fourth schedule only one device writes, so any refusal is a false one.
 */
export async function runSchedule({
  seed,
  server,
  jpeg,
  advanceClock,
}: ScheduleOptions): Promise<void> {
  const random = createRandom(String(seed));
  const model = createModel();
  const network = createUnreliableNetwork(random, (reply) => {
    const { id, description } = (reply ?? {}) as Partial<Workout>;
    if (description) {
      listMarkers({ description }).forEach((marker) =>
        model.acceptedMarkers.add(`${id}/${marker}`),
      );
    }
  });
  const member = await registerMember(server);
  const author = await registerMember(server, { isPublic: true });
  const actors: Actor[] = [];
  for (const exerciseId of MODEL_EXERCISE_IDS) {
    const device = await startSignedInDevice(member.login, {
      server,
      jpeg,
      overrides: { generateUuid: random.generateUuid },
    });
    await device.runThunk(refreshAccount());
    device.network.setFault(network.injectFault);
    const publicWorkout = await author.addWorkout({ name: exerciseId }, random.generateUuid());
    actors.push({ device, exerciseId, publicWorkout, model, random, network });
  }
  const writers = seed % 4 === 0 ? actors.slice(0, 1) : actors;
  const steps = [
    ...writers.flatMap((actor) => WRITE_OPERATIONS.map((operation) => () => operation(actor))),
    ...actors.flatMap((actor) => SYSTEM_OPERATIONS.map((operation) => () => operation(actor))),
  ];

  async function runStep(step?: () => Promise<unknown>): Promise<void> {
    await step?.();
    advanceClock?.();
    await network.waitUntilIdle();
    actors.forEach(checkDisplayedState);
    if (writers.length === 1) {
      expect(writers[0]?.device.select(selectRefusedWrites)).toEqual([]);
    }
  }

  async function syncDevices(): Promise<void> {
    for (const { device } of actors) {
      await runStep(() => device.setConnected(true));
    }
  }

  try {
    network.setReliable(false);
    for (let index = 0; index < STEP_COUNT; index += 1) {
      await runStep(random.pickItem(steps));
    }
    network.setReliable(true);
    const hasPendingWrites = () =>
      actors.some(({ device }) => device.select(selectPendingCount) > 0);
    for (let round = 0; round < MAX_RECOVERY_ROUNDS && hasPendingWrites(); round += 1) {
      await syncDevices();
      for (const actor of actors) {
        await runStep(() => resolveOneRefusal(actor));
      }
    }
    await syncDevices();
    await checkFinalState(member.api, model, actors);
  } finally {
    actors.forEach(({ device }) => device.killProcess());
  }
}
