import type { Workout } from '@/domain/workouts/workout';

import type { TestDevice } from '../stand-ins/startTestDevice';

/** What the member did and the app confirmed, against which the outcome is checked. */
export function createModel() {
  return {
    /** Map the id of a workout or session to the device that created it, and those that deleted it. */
    creators: new Map<string, TestDevice>(),
    deleters: new Map<string, TestDevice[]>(),
    /** Each create and edit appends a unique marker to the workout's description. */
    edits: [] as { marker: string; workoutId: string; device: TestDevice }[],
    /** The markers that the server has stored at some time, as `workoutId/marker`. */
    acceptedMarkers: new Set<string>(),
    /** The last choice for each exercise to star, workout to save and workout's photo. */
    stars: new Map<string, boolean>(),
    saves: new Map<string, boolean>(),
    photos: new Map<string, boolean>(),
  };
}

export type Model = ReturnType<typeof createModel>;

export function listMarkers({ description }: Pick<Workout, 'description'>): string[] {
  return description.split(' ');
}
