import { and, eq, gte, ne, not, sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { loadCatalogue } from '../../server/catalogue/loadCatalogue';
import { signInMember } from '../../server/src/auth/queries';
import type { Database } from '../../server/src/db/database';
import {
  reports,
  saves,
  sessions,
  shares,
  stars,
  users,
  workouts,
} from '../../server/src/db/schema';
import { workoutFields } from '../../server/src/workouts/workoutFields';
import { indexExercisesById } from '../../src/domain/exercises/exercise';
import { generateWorkout } from '../../src/domain/generator/generateWorkout';
import type { GeneratorRequest } from '../../src/domain/generator/request';
import { DIFFICULTY_VALUES, EQUIPMENT_VALUES } from '../../src/domain/tags';
import { startTestServer, type TestServer } from '../../test/support/server';
import { loadDemoData } from './loadDemoData';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const catalogue = loadCatalogue();
let server: TestServer;

function countRows(database: Database) {
  const tables = [users, workouts, saves, sessions, stars, shares, reports];
  return Promise.all(tables.map((table) => database.$count(table)));
}

beforeAll(async () => {
  server = await startTestServer();
  await loadDemoData(server.database);
});

afterAll(() => server.close());

describe('loadDemoData', () => {
  it('adds no rows on a second call', async () => {
    const expected = await countRows(server.database);
    await loadDemoData(server.database);
    expect(await countRows(server.database)).toEqual(expected);
  });

  it('loads every row after a call that failed on its last insert', async () => {
    const { database, close } = await startTestServer();
    onTestFinished(close);
    await database.execute(sql`alter table reports add constraint reject_rows check (false)`);
    await expect(loadDemoData(database)).rejects.toThrow('insert into "reports"');
    await database.execute(sql`alter table reports drop constraint reject_rows`);

    await loadDemoData(database);

    expect(await countRows(database)).toEqual(await countRows(server.database));
  });

  it('keeps each save count equal to its save rows', async () => {
    const { database } = server;
    const rowCount = database.$count(saves, eq(saves.workoutId, workouts.id));
    expect(await database.$count(workouts, ne(workouts.saveCount, rowCount))).toBe(0);
  });

  it("keeps each completion count equal to other members' session rows", async () => {
    const { database } = server;
    const isCompletion = and(
      eq(sessions.workoutId, workouts.id),
      ne(sessions.uid, workouts.ownerUid),
    );
    const rowCount = database.$count(sessions, isCompletion);
    expect(await database.$count(workouts, ne(workouts.completeCount, rowCount))).toBe(0);
  });

  it('leaves several candidates for a trainer to feature', async () => {
    const isCandidate = and(not(workouts.featured), gte(workouts.saveCount, 25));
    expect(await server.database.$count(workouts, isCandidate)).toBeGreaterThanOrEqual(3);
  });

  it('uses only exercises of the catalogue', async () => {
    const exercisesById = indexExercisesById(catalogue);
    const rows = await server.database.select({ items: workouts.items }).from(workouts);
    const items = rows.flatMap((row) => row.items);
    expect(items.filter((item) => !exercisesById.has(item.exerciseId))).toEqual([]);
  });

  it.each([
    { ...TEST_LOGINS.member, isPublic: false, isTrainer: false },
    { ...TEST_LOGINS.publicMember, isPublic: true, isTrainer: false },
    { ...TEST_LOGINS.trainer, isPublic: true, isTrainer: true },
  ])('lets $email sign in as $label', async ({ email, isPublic, isTrainer }) => {
    const { user } = await signInMember(server.database, { email, password: TEST_PASSWORD });
    expect(user).toMatchObject({ isPublic, isTrainer });
  });
});

describe('the featured demo workouts', () => {
  const chestRequest: GeneratorRequest = {
    goal: 'muscle',
    difficulty: 'intermediate',
    durationMin: 45,
    equipment: ['dumbbells'],
    muscleGroups: ['chest'],
  };

  async function getGenerationKind(overrides: Partial<GeneratorRequest>) {
    const featured = await server.database
      .select(workoutFields)
      .from(workouts)
      .where(eq(workouts.featured, true));
    return generateWorkout({ ...chestRequest, ...overrides }, { catalogue, featured, seed: 1 })
      .kind;
  }

  it.each<Partial<GeneratorRequest>>([
    { muscleGroups: ['chest', 'shoulders', 'triceps'] },
    { muscleGroups: ['back', 'biceps'], equipment: [...EQUIPMENT_VALUES] },
    { muscleGroups: ['back', 'biceps'], durationMin: 30 },
    { muscleGroups: ['quads', 'hamstrings', 'glutes'], equipment: [...EQUIPMENT_VALUES] },
    { muscleGroups: ['quads', 'hamstrings', 'glutes'], durationMin: 30 },
    { muscleGroups: ['fullBody'] },
    { muscleGroups: ['fullBody'], equipment: ['none'], durationMin: 30 },
  ])('match the common request %j', async (overrides) => {
    expect(await getGenerationKind(overrides)).toBe('featured');
  });

  it.each(DIFFICULTY_VALUES)('do not match 45 min of dumbbell chest at %s', async (difficulty) => {
    expect(await getGenerationKind({ difficulty })).toBe('built');
  });
});
