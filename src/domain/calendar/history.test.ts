import { describe, expect, it } from 'vitest';

import { loadCatalogue } from '../../../server/catalogue/loadCatalogue';
import { indexExercisesById } from '../exercises/exercise';
import type { LoggedSet } from '../sessions/completedSession';
import { findLastTrainedDates, listPerformedExercises, summarizeWeek } from './history';
import { getWeekOfDate } from './localDate';

const SUNDAY = '2026-06-14';
const MONDAY = '2026-06-15';
const exercisesById = indexExercisesById(loadCatalogue());

function buildSets(exerciseId: string, repCounts: number[], done = true): LoggedSet[] {
  return repCounts.map((reps, setIndex) => ({ exerciseId, setIndex, reps, done }));
}

describe('summarizeWeek', () => {
  it('counts a ticked set once for each of its muscle groups, highest count first', () => {
    const sets = [
      ...buildSets('barbell-bench-press', [5]),
      ...buildSets('plank', [10, 10]),
      ...buildSets('push-up', [10], false),
    ];
    const summary = summarizeWeek(getWeekOfDate(MONDAY), [{ date: MONDAY, sets }], exercisesById);

    expect(summary.muscleSetCounts).toEqual([
      { muscleGroup: 'core', setCount: 2 },
      { muscleGroup: 'chest', setCount: 1 },
      { muscleGroup: 'shoulders', setCount: 1 },
      { muscleGroup: 'triceps', setCount: 1 },
    ]);
  });

  it('puts a Sunday and the next Monday in different weeks', () => {
    const sessions = [
      { date: SUNDAY, sets: buildSets('plank', [10]) },
      { date: MONDAY, sets: buildSets('plank', [10, 10]) },
    ];
    const setCounts = [SUNDAY, MONDAY].map(
      (date) => summarizeWeek(getWeekOfDate(date), sessions, exercisesById).setCount,
    );
    expect(setCounts).toEqual([1, 2]);
  });
});

describe('listPerformedExercises', () => {
  it('groups consecutive sets with equal reps', () => {
    expect(listPerformedExercises(buildSets('push-up', [10, 10, 8]))[0]?.schemes).toEqual([
      { sets: 2, reps: 10 },
      { sets: 1, reps: 8 },
    ]);
  });

  it('omits an exercise without a ticked set', () => {
    const sets = [...buildSets('push-up', [10], false), ...buildSets('plank', [10])];
    expect(listPerformedExercises(sets).map(({ exerciseId }) => exerciseId)).toEqual(['plank']);
  });
});

describe('findLastTrainedDates', () => {
  it('returns the latest date of each muscle group, in any session order', () => {
    const lastDates = findLastTrainedDates([
      { date: MONDAY, muscleGroups: ['chest'] },
      { date: SUNDAY, muscleGroups: ['chest', 'core'] },
    ]);
    expect(Object.fromEntries(lastDates)).toEqual({ chest: MONDAY, core: SUNDAY });
  });
});
