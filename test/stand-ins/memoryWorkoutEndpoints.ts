import { randomUUID } from 'node:crypto';

import type { CoreEndpoints } from '@/api/endpoints';
import { NAME_TAKEN_MESSAGE, WORKOUT_REMOVED_MESSAGE } from '@/domain/errors';
import type { ExercisesById } from '@/domain/exercises/exercise';
import { matchesWorkoutFilters } from '@/domain/filters';
import { toNameKey, toSearchKey } from '@/domain/text';
import { changesFeaturedContent, isSameContent } from '@/domain/workouts/content';
import { completeEquipmentTag } from '@/domain/workouts/deriveTags';
import { changeEndsFeaturing, getWorkoutPermissions } from '@/domain/workouts/permissions';
import { PHOTO_LIMITS } from '@/domain/workouts/photo';
import { type WorkoutContent, WorkoutContentSchema } from '@/domain/workouts/workout';
import { parseInput } from '@/state/core/tasks';

import { assertRule } from './assertRule';
import type { MemberRow, MemoryTables, WorkoutRow } from './memoryTables';

export function createWorkoutEndpoints(
  tables: MemoryTables,
  exercisesById: ExercisesById,
  authenticate: () => MemberRow,
) {
  function parseContent(input: WorkoutContent): WorkoutContent {
    const content = parseInput(WorkoutContentSchema, input);
    assertRule(
      content.items.every(({ exerciseId }) => exercisesById.has(exerciseId)),
      'invalidInput',
      'Choose an exercise from the list',
    );
    return completeEquipmentTag(content, exercisesById);
  }

  function assertNameIsFree(workoutId: string, name: string): void {
    const owner = authenticate();
    const isTaken = [...tables.workouts.values()].some(
      (row) =>
        row.owner === owner && row.id !== workoutId && toNameKey(row.name) === toNameKey(name),
    );
    assertRule(!isTaken, 'nameTaken', NAME_TAKEN_MESSAGE, 'name');
  }

  function getOwnRow(workoutId: string): WorkoutRow {
    const { user } = authenticate();
    assertRule(
      getWorkoutPermissions(tables.getWorkout(workoutId), user).canEdit,
      'forbidden',
      'Only its owner can change this workout',
    );
    return tables.getWorkoutRow(workoutId);
  }

  function setPhotoPath(row: WorkoutRow, photoPath: string | null): void {
    if (changeEndsFeaturing(row.owner.user) && row.photoPath !== photoPath) {
      row.featured = false;
    }
    row.photoPath = photoPath;
  }

  return {
    async listDiscover({ q = '', ...filters }) {
      authenticate();
      const items = tables
        .listWorkouts()
        .filter((workout) => workout.isPublic && matchesWorkoutFilters(workout, filters))
        .filter(({ name }) => toSearchKey(name).includes(toSearchKey(q)))
        .sort((left, right) => right.saveCount - left.saveCount);
      return { items, nextCursor: null, featured: items.filter(({ featured }) => featured) };
    },

    async getWorkout(workoutId) {
      authenticate();
      return tables.getWorkout(workoutId);
    },

    async createWorkout({ id, ...input }) {
      const owner = authenticate();
      const content = parseContent(input);
      assertRule(!tables.deletedIds.has(id), 'notFound', WORKOUT_REMOVED_MESSAGE);
      if (!tables.workouts.has(id)) {
        assertNameIsFree(id, content.name);
        const now = Date.now();
        tables.workouts.set(id, {
          ...content,
          id,
          owner,
          photoPath: null,
          hiddenReason: null,
          featured: false,
          completeCount: 0,
          createdAt: now,
          updatedAt: now,
        });
      }
      return tables.getWorkout(getOwnRow(id).id);
    },

    async updateWorkout(workoutId, input) {
      const row = getOwnRow(workoutId);
      const content = parseContent(input);
      if (!isSameContent(row, content)) {
        assertRule(
          input.updatedAt === row.updatedAt,
          'versionConflict',
          'This workout was changed on another device',
        );
        assertNameIsFree(workoutId, content.name);
        if (changeEndsFeaturing(row.owner.user) && changesFeaturedContent(row, content)) {
          row.featured = false;
        }
        Object.assign(row, content, { updatedAt: Math.max(Date.now(), row.updatedAt + 1) });
      }
      return tables.getWorkout(workoutId);
    },

    async deleteWorkout(workoutId) {
      authenticate();
      if (tables.workouts.has(workoutId)) {
        getOwnRow(workoutId);
      }
      tables.deleteWorkout(workoutId);
    },

    async uploadPhoto(workoutId, jpeg) {
      const row = getOwnRow(workoutId);
      assertRule(jpeg.size <= PHOTO_LIMITS.maxBytes, 'tooLarge', 'This photo is too large');
      assertRule(jpeg.type === 'image/jpeg', 'unsupportedMediaType', 'This photo is not a JPEG');
      const photoPath = `/photos/${randomUUID()}.jpg`;
      setPhotoPath(row, photoPath);
      return { photoPath };
    },

    async deletePhoto(workoutId) {
      authenticate();
      if (tables.workouts.has(workoutId)) {
        setPhotoPath(getOwnRow(workoutId), null);
      }
    },

    async setFeatured(workoutId, featured) {
      const { user } = authenticate();
      assertRule(user.isTrainer, 'forbidden', 'Only trainers can do this');
      const { canFeature } = getWorkoutPermissions(tables.getWorkout(workoutId), user);
      assertRule(canFeature || !featured, 'notPublic', 'Only a public workout can be featured');
      tables.getWorkoutRow(workoutId).featured = featured;
      return tables.getWorkout(workoutId);
    },
  } satisfies Partial<CoreEndpoints>;
}
