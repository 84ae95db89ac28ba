import { inArray, sql } from 'drizzle-orm';

import { loadCatalogue } from '../../server/catalogue/loadCatalogue';
import { setPublicFlag, setTrainerFlag } from '../../server/src/accounts/queries';
import { signUpMember } from '../../server/src/auth/queries';
import { addReport, updateFeatured } from '../../server/src/curation/queries';
import type { Database } from '../../server/src/db/database';
import { users } from '../../server/src/db/schema';
import { addSave } from '../../server/src/saves/queries';
import { recordSession } from '../../server/src/sessions/queries';
import { addShare } from '../../server/src/shares/queries';
import { addStar } from '../../server/src/stars/queries';
import { createOwnWorkout } from '../../server/src/workouts/writes';
import type { User } from '../../src/domain/accounts/account';
import { type ExercisesById, indexExercisesById } from '../../src/domain/exercises/exercise';
import type { Workout } from '../../src/domain/workouts/workout';
import { AUDIENCE_USERNAMES, DEMO_ACCOUNTS } from './demoAccounts';
import { buildDemoSession, getSessionStart, listMemberHistory } from './demoSessions';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';
import { toWorkoutCreate } from './workouts/demoWorkout';
import { FEATURED_WORKOUTS } from './workouts/featuredWorkouts';
import { GYM_WORKOUTS } from './workouts/gymWorkouts';
import { HOME_WORKOUTS } from './workouts/homeWorkouts';
import { LOGIN_WORKOUTS } from './workouts/loginWorkouts';

const DEMO_WORKOUTS = [...FEATURED_WORKOUTS, ...GYM_WORKOUTS, ...HOME_WORKOUTS, ...LOGIN_WORKOUTS];
const SAVES_PER_COMPLETION = 6;

const MEMBER_SAVED_WORKOUT_NAMES = [
  'Hotel Room Bands',
  'Core in 15',
  'Push Day Classic',
  'Two Dumbbells, Whole Body',
];
const MEMBER_STARRED_EXERCISE_IDS = [
  'barbell-back-squat',
  'barbell-bench-press',
  'cable-face-pull',
  'dumbbell-romanian-deadlift',
  'lat-pulldown',
  'side-plank',
];

type DemoRecords = {
  exercisesById: ExercisesById;
  usersByName: ReadonlyMap<string, User>;
  workoutsByName: ReadonlyMap<string, Workout>;
};

function getByName<Value>(recordsByName: ReadonlyMap<string, Value>, name: string): Value {
  const record = recordsByName.get(name);
  if (!record) {
    throw new Error(`Expected a demo record with the name "${name}"`);
  }
  return record;
}

async function insertAccounts(database: Database) {
  const usersByName = new Map<string, User>();
  for (const { email, username, isPublic, isTrainer } of DEMO_ACCOUNTS) {
    let { user } = await signUpMember(database, { email, username, password: TEST_PASSWORD });
    if (isPublic) user = await setPublicFlag(database, user.uid, true);
    if (isTrainer) user = await setTrainerFlag(database, user.uid, true);
    usersByName.set(username, user);
  }
  return usersByName;
}

async function insertWorkouts(
  database: Database,
  { exercisesById, usersByName }: Omit<DemoRecords, 'workoutsByName'>,
) {
  const workoutsByName = new Map<string, Workout>();
  for (const demoWorkout of DEMO_WORKOUTS) {
    const { uid } = getByName(usersByName, demoWorkout.author);
    const input = toWorkoutCreate(demoWorkout, exercisesById);
    workoutsByName.set(demoWorkout.name, await createOwnWorkout(database, uid, input));
    if (FEATURED_WORKOUTS.includes(demoWorkout)) await updateFeatured(database, input.id, true);
  }
  return workoutsByName;
}

async function insertAudienceActivity(database: Database, records: DemoRecords) {
  const { exercisesById, usersByName, workoutsByName } = records;
  const audience = AUDIENCE_USERNAMES.map((username) => getByName(usersByName, username));
  for (const { name, saveCount } of DEMO_WORKOUTS) {
    const workout = getByName(workoutsByName, name);
    for (const { uid } of audience.slice(0, saveCount)) {
      await addSave(database, uid, workout.id);
    }
    const completeCount = Math.floor(saveCount / SAVES_PER_COMPLETION);
    for (const [index, { uid }] of audience.slice(0, completeCount).entries()) {
      const startTime = getSessionStart(new Date(), index + 1);
      await recordSession(database, uid, buildDemoSession(workout, startTime, exercisesById));
    }
  }
}

async function insertLoginActivity(database: Database, records: DemoRecords) {
  const { exercisesById, usersByName, workoutsByName } = records;
  const member = getByName(usersByName, TEST_LOGINS.member.username);
  const publicMember = getByName(usersByName, TEST_LOGINS.publicMember.username);
  const getWorkout = (name: string) => getByName(workoutsByName, name);

  for (const name of MEMBER_SAVED_WORKOUT_NAMES) {
    await addSave(database, member.uid, getWorkout(name).id);
  }
  for (const exerciseId of MEMBER_STARRED_EXERCISE_IDS) {
    await addStar(database, member.uid, exerciseId);
  }
  for (const { workoutName, startTime } of listMemberHistory(new Date())) {
    const session = buildDemoSession(getWorkout(workoutName), startTime, exercisesById);
    await recordSession(database, member.uid, session);
  }
  await addShare(database, publicMember, getWorkout('Saturday Full Body').id, member.username);
  await addReport(database, publicMember, getWorkout('300 Burpee Challenge').id, 'unsafe');
}

/**
 * Does nothing if any demo account exists, so changes made in the app are kept. The load is one
 * transaction: an interrupted one leaves no rows, and the next call starts again.
 */
export function loadDemoData(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('setfolk demo data'))`);
    const emails = DEMO_ACCOUNTS.map((account) => account.email);
    if ((await transaction.$count(users, inArray(users.email, emails))) > 0) {
      return;
    }
    const exercisesById = indexExercisesById(loadCatalogue());
    const usersByName = await insertAccounts(transaction);
    const workoutsByName = await insertWorkouts(transaction, { exercisesById, usersByName });
    const records = { exercisesById, usersByName, workoutsByName };
    await insertAudienceActivity(transaction, records);
    await insertLoginActivity(transaction, records);
  });
}
