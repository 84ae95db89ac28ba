import range from 'lodash/range';
import { afterAll, afterEach, beforeAll, describe, it, vi } from 'vitest';

import { loadCatalogue } from '../../server/catalogue/loadCatalogue';
import { type RunningBackend, startRealBackend } from '../contract/realBackend';
import { createMemoryServer } from '../stand-ins/createMemoryServer';
import { createJpegBlob } from '../support/images';
import { MODEL_EXERCISE_IDS, runSchedule } from './runSchedule';

const SCHEDULE_COUNT = Number(process.env.MODEL_SCHEDULE_COUNT ?? 200);
const REAL_SERVER_SCHEDULE_COUNT = Math.ceil(SCHEDULE_COUNT / 20);
const STEP_DURATION_MS = 500;

describe('two devices lose, duplicate and restore nothing', () => {
  describe('against the stand-in', () => {
    const catalogue = loadCatalogue().filter(({ id }) => MODEL_EXERCISE_IDS.includes(id));
    afterEach(() => void vi.useRealTimers().restoreAllMocks());

    it.each(range(SCHEDULE_COUNT))('seed %i', (seed) => {
      // A fixed clock and retry jitter make a seed reproduce exactly.
      vi.useFakeTimers({
        toFake: ['setTimeout', 'clearTimeout', 'Date'],
        now: Date.UTC(2026, 5, 1),
      });
      vi.spyOn(Math, 'random').mockReturnValue(0.5);
      return runSchedule({
        seed,
        server: createMemoryServer(catalogue),
        advanceClock: () => vi.advanceTimersByTime(STEP_DURATION_MS),
      });
    });
  });

  describe('against the real server', () => {
    let server: RunningBackend;
    beforeAll(async () => {
      server = await startRealBackend();
    });
    afterAll(() => server.close());

    it.each(range(REAL_SERVER_SCHEDULE_COUNT))('seed %i', async (seed) =>
      runSchedule({ seed, server, jpeg: await createJpegBlob() }),
    );
  });
});
