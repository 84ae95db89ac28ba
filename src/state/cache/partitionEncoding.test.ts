import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { Partition } from '@/domain/sync/partition';

import { buildSessionInput } from '../../../test/stand-ins/records';
import { decodePartition, encodePartition } from './partitionEncoding';

const setArbitrary = fc.record({
  exerciseId: fc.constantFrom('push-up', 'plank'),
  setIndex: fc.nat(3),
  reps: fc.nat(999),
  done: fc.boolean(),
});

it('restores any list of sets exactly', () => {
  fc.assert(
    fc.property(fc.array(setArbitrary), (sets) => {
      const session = { ...buildSessionInput({ sets }), uid: 'uid', isWorkoutDeleted: false };
      const partition: Partition = {
        collection: 'sessions',
        bucket: '2026-06',
        version: 'a',
        records: [session],
      };
      expect(decodePartition(encodePartition(partition), 'uid')).toEqual(partition);
    }),
    { seed: 1, numRuns: 500 },
  );
});
