import type { ConnectApi, CoreEndpoints } from '@/api/endpoints';
import { RequestError, UNAVAILABLE_FAILURE } from '@/api/RequestError';
import { type Exercise, indexExercisesById } from '@/domain/exercises/exercise';
import { ChangesRequestSchema } from '@/domain/sync/partition';
import { parseInput } from '@/state/core/tasks';

import { loadCatalogue } from '../../server/catalogue/loadCatalogue';
import { createAccountEndpoints } from './memoryAccountEndpoints';
import { computeVersion, listChangedPartitions } from './memoryChanges';
import { createLibraryEndpoints } from './memoryLibraryEndpoints';
import { MemoryTables } from './memoryTables';
import { createWorkoutEndpoints } from './memoryWorkoutEndpoints';

/** A server as tests see it: the in-memory stand-in, or the real one over HTTP. */
export type TestBackend = {
  connectApi: ConnectApi;
  grantTrainer(username: string): Promise<void>;
  /** Puts a workout in the recipient's "Shared with you". */
  deliverShare(senderToken: string, workoutId: string, recipientUsername: string): Promise<void>;
};

const rejectAsUnavailable = () => Promise.reject(new RequestError(UNAVAILABLE_FAILURE));

/**
 * Implements CoreEndpoints in memory, with lists on a single page. The remaining endpoints answer
 * 503, apart from the server info. `createTestNetwork` adds delays and failures.
 */
export function createMemoryServer(catalogue: Exercise[] = loadCatalogue()): TestBackend {
  const tables = new MemoryTables();
  const exercisesById = indexExercisesById(catalogue);
  const catalogueVersion = computeVersion(catalogue);

  function connectCoreEndpoints(token: string | null): CoreEndpoints {
    const authenticate = () => tables.getMemberByToken(token);
    return {
      ...createAccountEndpoints(tables, token),
      ...createWorkoutEndpoints(tables, exercisesById, authenticate),
      ...createLibraryEndpoints(tables, exercisesById, authenticate),
      async listExercises() {
        authenticate();
        return { items: catalogue, nextCursor: null, version: catalogueVersion };
      },
      async fetchChanges(request) {
        const member = authenticate();
        return {
          user: member.user,
          catalogueVersion,
          ...listChangedPartitions(tables, member, parseInput(ChangesRequestSchema, request)),
        };
      },
    };
  }

  return {
    connectApi: (token) => ({
      ...connectCoreEndpoints(token),
      getServerInfo: async () => ({ publicUrl: null, supportContact: null }),
      changePassword: rejectAsUnavailable,
      sendWorkout: rejectAsUnavailable,
      reportWorkout: rejectAsUnavailable,
      blockMember: rejectAsUnavailable,
      unblockMember: rejectAsUnavailable,
      listFeatured: rejectAsUnavailable,
      listCandidates: rejectAsUnavailable,
      listReported: rejectAsUnavailable,
      dismissReports: rejectAsUnavailable,
      setHiddenReason: rejectAsUnavailable,
    }),
    async grantTrainer(username) {
      const member = tables.getMemberByUsername(username);
      member.user = { ...member.user, isTrainer: true };
    },
    async deliverShare(senderToken, workoutId, recipientUsername) {
      const fromUsername = tables.getMemberByToken(senderToken).user.username;
      tables
        .getMemberByUsername(recipientUsername)
        .shares.set(workoutId, { workoutId, fromUsername, sentAt: Date.now() });
    },
  };
}
