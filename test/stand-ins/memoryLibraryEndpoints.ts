import type { CoreEndpoints } from '@/api/endpoints';
import type { ExercisesById } from '@/domain/exercises/exercise';
import { SessionCreateSchema } from '@/domain/sessions/completedSession';
import { completeMuscleGroups } from '@/domain/sessions/trainedMuscleGroups';
import { getWorkoutPermissions } from '@/domain/workouts/permissions';
import { parseInput } from '@/state/core/tasks';

import { assertRule } from './assertRule';
import type { MemberRow, MemoryTables } from './memoryTables';

export function createLibraryEndpoints(
  tables: MemoryTables,
  exercisesById: ExercisesById,
  authenticate: () => MemberRow,
) {
  function authorizeSessionId(sessionId: string): MemberRow {
    const member = authenticate();
    const owner = tables.findMember(({ sessions }) => sessions.has(sessionId)) ?? member;
    assertRule(owner === member, 'forbidden', 'This session belongs to another member');
    return member;
  }

  function countCompletion(workoutId: string, member: MemberRow): void {
    const row = tables.workouts.get(workoutId);
    if (row && row.owner !== member && tables.getWorkout(workoutId).isPublic) {
      row.completeCount += 1;
    }
  }

  return {
    async saveWorkout(workoutId) {
      const { user, saves } = authenticate();
      const workout = tables.getWorkout(workoutId);
      if (workout.ownerUid !== user.uid && !saves.has(workoutId)) {
        assertRule(
          getWorkoutPermissions(workout, user).canSave,
          'notPublic',
          "This workout isn't public, so it can't be saved",
        );
        saves.set(workoutId, { workoutId, name: workout.name, savedAt: Date.now() });
      }
      return { saveCount: tables.getWorkout(workoutId).saveCount };
    },

    async unsaveWorkout(workoutId) {
      authenticate().saves.delete(workoutId);
      return {
        saveCount: tables.workouts.has(workoutId) ? tables.getWorkout(workoutId).saveCount : 0,
      };
    },

    async starExercise(exerciseId) {
      const { stars } = authenticate();
      assertRule(exercisesById.has(exerciseId), 'notFound', 'Choose an exercise from the list');
      stars.set(exerciseId, stars.get(exerciseId) ?? { exerciseId, savedAt: Date.now() });
    },

    async unstarExercise(exerciseId) {
      authenticate().stars.delete(exerciseId);
    },

    async dismissShare(workoutId) {
      authenticate().shares.delete(workoutId);
    },

    async createSession(input) {
      const member = authorizeSessionId(input.id);
      const session =
        member.sessions.get(input.id) ??
        completeMuscleGroups(parseInput(SessionCreateSchema, input), exercisesById);
      assertRule(!tables.deletedIds.has(session.id), 'notFound', 'This session was deleted');
      if (!member.sessions.has(session.id)) {
        member.sessions.set(session.id, session);
        countCompletion(session.workoutId, member);
      }
      return tables.toCompletedSession(member, session);
    },

    async deleteSession(sessionId) {
      authorizeSessionId(sessionId).sessions.delete(sessionId);
      tables.deletedIds.add(sessionId);
    },
  } satisfies Partial<CoreEndpoints>;
}
