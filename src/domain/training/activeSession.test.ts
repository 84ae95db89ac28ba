import { randomUUID } from 'node:crypto';

import * as v from 'valibot';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { loadCatalogue } from '../../../server/catalogue/loadCatalogue';
import { listPerformedExercises, summarizeWeek } from '../calendar/history';
import { getWeekOfDate } from '../calendar/localDate';
import { indexExercisesById } from '../exercises/exercise';
import { MAX_LOGGED_REPS, SessionCreateSchema } from '../sessions/completedSession';
import type { WorkoutItem } from '../workouts/workout';
import {
  type ActiveSession,
  changeSetReps,
  createActiveSession,
  moveToRow,
  tickSet,
  untickSet,
} from './activeSession';
import { buildSessionRecord } from './buildSessionRecord';

const START_TIME = Date.parse('2026-06-12T10:00:00Z');
const BENCH_PRESS = { exerciseId: 'barbell-bench-press', sets: 2, reps: 5 };
const PLANK = { exerciseId: 'plank', sets: 1, reps: 10 };
const exercisesById = indexExercisesById(loadCatalogue());

function startSession(items: WorkoutItem[] = [BENCH_PRESS, PLANK], now = START_TIME) {
  return createActiveSession({ id: randomUUID(), name: 'Push day', items }, randomUUID(), now);
}

function tickSets(session: ActiveSession, setIndexes: number[]) {
  return setIndexes.reduce((current, setIndex) => tickSet(current, setIndex, START_TIME), session);
}

function buildRecord(session: ActiveSession, now = START_TIME) {
  return buildSessionRecord(session, exercisesById, now);
}

afterEach(() => vi.unstubAllEnvs());

describe('tickSet', () => {
  it('marks one set as done with the planned reps', () => {
    expect(tickSets(startSession(), [0]).rows[0]?.sets).toEqual([
      { reps: 5, done: true },
      { reps: 5, done: false },
    ]);
  });

  it('stays on a row that has a set left', () => {
    expect(tickSets(startSession(), [1]).rowIndex).toBe(0);
  });

  it("moves on after a row's last tick", () => {
    expect(tickSets(startSession(), [0, 1]).rowIndex).toBe(1);
  });

  it('returns to a skipped row after the last row', () => {
    expect(tickSets(moveToRow(startSession(), 1), [0]).rowIndex).toBe(0);
  });

  it('starts no rest after the final set', () => {
    expect(tickSets(startSession(), [0, 1, 0]).restStartedAt).toBeNull();
  });

  it('is reverted by untickSet', () => {
    const session = startSession();
    expect(untickSet(tickSets(session, [0]), 0).rows).toEqual(session.rows);
  });

  it('keeps two rows of one exercise separate', () => {
    const session = startSession([BENCH_PRESS, { ...BENCH_PRESS, sets: 4, reps: 10 }]);
    expect(tickSets(session, [0, 1]).rows[1]?.sets).toEqual(
      Array(4).fill({ reps: 10, done: false }),
    );
  });
});

describe('changeSetReps', () => {
  it.each([
    { input: 12, expected: 12 },
    { input: 0, expected: 5 },
    { input: 9999, expected: MAX_LOGGED_REPS },
  ])('stores $expected in one set for an input of $input', ({ input, expected }) => {
    const { rows } = changeSetReps(startSession(), 1, input);
    expect(rows[0]?.sets.map(({ reps }) => reps)).toEqual([5, expected]);
  });
});

describe('buildSessionRecord', () => {
  const twoBenchRows = [BENCH_PRESS, { ...BENCH_PRESS, sets: 4, reps: 10 }];

  it('counts setIndex across the rows of one exercise', () => {
    const { sets } = buildRecord(startSession(twoBenchRows));
    expect(sets.map(({ setIndex }) => setIndex)).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('gives the calendar both schemes of two rows of one exercise', () => {
    const { sets } = buildRecord(tickSets(startSession(twoBenchRows), [0, 1, 0, 1, 2, 3]));
    expect(listPerformedExercises(sets).flatMap(({ schemes }) => schemes)).toEqual([
      { sets: 2, reps: 5 },
      { sets: 4, reps: 10 },
    ]);
  });

  it('gives the week 2 sets with the planned reps when 2 of 12 are ticked', () => {
    const session = startSession([
      { ...BENCH_PRESS, sets: 6 },
      { ...PLANK, sets: 6 },
    ]);
    const record = buildRecord(tickSets(session, [0, 1]));

    expect(summarizeWeek(getWeekOfDate(record.date), [record], exercisesById).setCount).toBe(2);
    expect(record.sets.filter((set) => set.done).map(({ reps }) => reps)).toEqual([5, 5]);
  });

  it('takes muscle groups from ticked sets only', () => {
    const session = tickSets(startSession([PLANK, BENCH_PRESS]), [0]);
    expect(buildRecord(session).muscleGroups).toEqual(['core']);
  });

  it('is valid when the clock was set back after Start', () => {
    const record = buildRecord(tickSets(startSession(), [0]), START_TIME - 3_600_000);
    expect(v.parse(SessionCreateSchema, record).finishedAt).toBe(START_TIME);
  });

  it('dates a session from 23:50 to 00:20 on its first day', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const session = startSession([PLANK], Date.parse('2026-06-12T23:50:00+02:00'));
    expect(buildRecord(session, Date.parse('2026-06-13T00:20:00+02:00')).date).toBe('2026-06-12');
  });

  it('keeps the date when the time zone changes before Finish', () => {
    vi.stubEnv('TZ', 'Asia/Kolkata');
    const session = startSession([PLANK], Date.parse('2025-12-18T00:55:00+05:30'));
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(buildRecord(session).date).toBe('2025-12-18');
  });
});
