import { RequestError } from '@/api/RequestError';
import type { User } from '@/domain/accounts/account';
import { SIGNED_OUT_MESSAGE, WORKOUT_REMOVED_MESSAGE } from '@/domain/errors';
import type { ReceivedShare, SavedExercise, SavedWorkout } from '@/domain/library/records';
import type { CompletedSession, SessionCreate } from '@/domain/sessions/completedSession';
import { toNameKey } from '@/domain/text';
import { isEffectivelyPublic } from '@/domain/workouts/permissions';
import type { Workout } from '@/domain/workouts/workout';

export type MemberRow = {
  user: User;
  password: string;
  saves: Map<string, Omit<SavedWorkout, 'workout'>>;
  stars: Map<string, SavedExercise>;
  shares: Map<string, Omit<ReceivedShare, 'workout'>>;
  sessions: Map<string, SessionCreate>;
};

type DerivedField =
  'nameLower' | 'ownerUid' | 'ownerUsername' | 'ownerIsTrainer' | 'isPublic' | 'saveCount';
export type WorkoutRow = Omit<Workout, DerivedField> & { owner: MemberRow };

/** The data of the in-memory server. */
export class MemoryTables {
  readonly members = new Set<MemberRow>();
  readonly membersByToken = new Map<string, MemberRow>();
  readonly workouts = new Map<string, WorkoutRow>();
  /** The ids of deleted workouts and sessions. */
  readonly deletedIds = new Set<string>();

  findMember(predicate: (member: MemberRow) => boolean): MemberRow | undefined {
    return [...this.members].find(predicate);
  }

  getMemberByUsername(username: string): MemberRow {
    const member = this.findMember(({ user }) => user.usernameLower === username.toLowerCase());
    if (!member) {
      throw new RequestError({ code: 'notFound', message: 'No member has this username' });
    }
    return member;
  }

  getMemberByToken(token: string | null): MemberRow {
    const member = this.membersByToken.get(token ?? '');
    if (!member || !this.members.has(member)) {
      throw new RequestError({ code: 'unauthenticated', message: SIGNED_OUT_MESSAGE });
    }
    return member;
  }

  getWorkoutRow(workoutId: string): WorkoutRow {
    const row = this.workouts.get(workoutId);
    if (!row) {
      throw new RequestError({ code: 'notFound', message: WORKOUT_REMOVED_MESSAGE });
    }
    return row;
  }

  getWorkout(workoutId: string): Workout {
    const { owner, ...row } = this.getWorkoutRow(workoutId);
    return {
      ...row,
      nameLower: toNameKey(row.name),
      ownerUid: owner.user.uid,
      ownerUsername: owner.user.username,
      ownerIsTrainer: owner.user.isTrainer,
      isPublic: isEffectivelyPublic(row, owner.user),
      saveCount: [...this.members].filter(({ saves }) => saves.has(workoutId)).length,
    };
  }

  listWorkouts(): Workout[] {
    return [...this.workouts.keys()].map((workoutId) => this.getWorkout(workoutId));
  }

  deleteWorkout(workoutId: string): void {
    this.workouts.delete(workoutId);
    this.deletedIds.add(workoutId);
    for (const { saves, shares } of this.members) {
      saves.delete(workoutId);
      shares.delete(workoutId);
    }
  }

  toCompletedSession(member: MemberRow, session: SessionCreate): CompletedSession {
    return {
      ...session,
      uid: member.user.uid,
      isWorkoutDeleted: this.deletedIds.has(session.workoutId),
    };
  }
}
