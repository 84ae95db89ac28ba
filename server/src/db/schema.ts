import { type SQL, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Exercise } from '../../../src/domain/exercises/exercise';
import type { LoggedSet } from '../../../src/domain/sessions/completedSession';
import {
  DIFFICULTY_VALUES,
  DURATION_VALUES,
  type DurationMin,
  type Equipment,
  EQUIPMENT_VALUES,
  GOAL_VALUES,
  MUSCLE_GROUP_VALUES,
  type MuscleGroup,
} from '../../../src/domain/tags';
import { REPORT_REASON_VALUES } from '../../../src/domain/workouts/report';
import { WORKOUT_LIMITS, type WorkoutItem } from '../../../src/domain/workouts/workout';
import { requireItemRange, requireOneOf, requireRange, requireSubset } from './constraints';
import { defineDiscoverIndexes } from './discoverIndexes';
import { MASKED_EQUIPMENT, toMaskExpression } from './tagMasks';

const { minNameLength, maxNameLength, maxDescriptionLength, maxItems, maxSets, maxReps } =
  WORKOUT_LIMITS;

// Column builders, named like Drizzle's own.
const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const epochMs = () => bigint({ mode: 'number' }).notNull();
const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.uid, { onDelete: 'cascade' });
const workoutReference = () =>
  uuid()
    .notNull()
    .references(() => workouts.id, { onDelete: 'cascade' });

export const users = pgTable(
  'users',
  {
    uid: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique('users_email_unique'),
    username: text().notNull(),
    usernameLower: text()
      .notNull()
      .generatedAlwaysAs((): SQL => sql`lower(username collate "C")`)
      .unique('users_username_unique'),
    isPublic: boolean().notNull().default(false),
    isTrainer: boolean().notNull().default(false),
    createdAt: epochMs(),
    passwordHash: text().notNull(),
    passwordFailureCount: integer().notNull().default(0),
    passwordLockedUntil: epochMs().default(0),
  },
  (table) => [
    unique('users_owner_key').on(table.uid, table.username, table.isPublic, table.isTrainer),
    check('users_username_format', sql`${table.username} ~ '^[A-Za-z0-9_]{3,20}$'`),
  ],
);

export const tokens = pgTable(
  'tokens',
  { tokenHash: text().primaryKey(), uid: userReference(), createdAt: epochMs() },
  (table) => [index('tokens_by_user').on(table.uid)],
);

type ExerciseColumn = 'id' | 'name' | 'muscleGroups' | 'equipment' | 'difficulty' | 'instructions';

export const exercises = pgTable(
  'exercises',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    formerNames: text().array().notNull().default([]),
    muscleGroups: text().array().$type<Exercise['muscleGroups']>().notNull(),
    equipment: text().array().$type<Equipment[]>().notNull(),
    difficulty: smallint().$type<Exercise['difficulty']>().notNull(),
    instructions: text().notNull(),
    /** The fields that only the app's generator and search read. */
    traits: jsonb().$type<Omit<Exercise, ExerciseColumn>>().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    check('exercises_muscle_groups', requireSubset(table.muscleGroups, MUSCLE_GROUP_VALUES)),
    check('exercises_equipment', requireSubset(table.equipment, EQUIPMENT_VALUES)),
    check('exercises_difficulty', requireRange(table.difficulty, 1, 3)),
  ],
);

export const workouts = pgTable(
  'workouts',
  {
    id: uuid().primaryKey(),
    // The foreign key below keeps these four equal to the owner's row, so no list joins `users`.
    ownerUid: uuid().notNull(),
    ownerUsername: text().notNull(),
    ownerIsPublic: boolean().notNull(),
    ownerIsTrainer: boolean().notNull(),
    name: text().notNull(),
    nameLower: text().notNull(),
    searchKey: text().notNull(),
    description: text().notNull(),
    photoPath: text(),
    items: jsonb().$type<WorkoutItem[]>().notNull(),
    difficulty: text({ enum: DIFFICULTY_VALUES }).notNull(),
    goal: text({ enum: GOAL_VALUES }).notNull(),
    muscleGroups: text().array().$type<MuscleGroup[]>().notNull(),
    durationMin: smallint().$type<DurationMin>().notNull(),
    equipment: text().array().$type<Equipment[]>().notNull(),
    muscleGroupMask: integer()
      .notNull()
      .generatedAlwaysAs(toMaskExpression('muscle_groups', MUSCLE_GROUP_VALUES)),
    equipmentMask: integer()
      .notNull()
      .generatedAlwaysAs(toMaskExpression('equipment', MASKED_EQUIPMENT)),
    visibility: text({ enum: ['private', 'public'] }).notNull(),
    hiddenReason: text({ enum: REPORT_REASON_VALUES }),
    /** Effective visibility: the SQL form of the domain's `isEffectivelyPublic`. */
    isPublic: boolean()
      .notNull()
      .generatedAlwaysAs(sql`visibility = 'public' and owner_is_public and hidden_reason is null`),
    featured: boolean().notNull().default(false),
    saveCount: integer().notNull().default(0),
    completeCount: integer().notNull().default(0),
    createdAt: epochMs(),
    updatedAt: epochMs(),
  },
  (table) => [
    foreignKey({
      name: 'workouts_owner',
      columns: [table.ownerUid, table.ownerUsername, table.ownerIsPublic, table.ownerIsTrainer],
      foreignColumns: [users.uid, users.username, users.isPublic, users.isTrainer],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    unique('workouts_name_unique').on(table.ownerUid, table.nameLower),
    ...defineDiscoverIndexes(table),
    index('workouts_hidden')
      .on(table.id)
      .where(sql`hidden_reason is not null`),
    check(
      'workouts_name_length',
      requireRange(sql`char_length(${table.name})`, minNameLength, maxNameLength),
    ),
    check(
      'workouts_description_length',
      requireRange(sql`char_length(${table.description})`, 0, maxDescriptionLength),
    ),
    check(
      'workouts_item_count',
      requireRange(sql`jsonb_array_length(${table.items})`, 1, maxItems),
    ),
    check('workouts_sets', requireItemRange(table.items, 'sets', maxSets)),
    check('workouts_reps', requireItemRange(table.items, 'reps', maxReps)),
    check('workouts_difficulty', requireOneOf(table.difficulty, DIFFICULTY_VALUES)),
    check('workouts_goal', requireOneOf(table.goal, GOAL_VALUES)),
    check('workouts_duration', requireOneOf(table.durationMin, DURATION_VALUES)),
    check('workouts_muscle_groups', requireSubset(table.muscleGroups, MUSCLE_GROUP_VALUES)),
    check('workouts_equipment', requireSubset(table.equipment, EQUIPMENT_VALUES)),
    check('workouts_visibility', requireOneOf(table.visibility, ['private', 'public'])),
    check('workouts_hidden_reason', requireOneOf(table.hiddenReason, REPORT_REASON_VALUES)),
    check('workouts_counts', sql`${table.saveCount} >= 0 and ${table.completeCount} >= 0`),
  ],
);

/** Stops a repeated create from restoring a workout, and marks its sessions "Deleted workout". */
export const deletedWorkouts = pgTable('deleted_workouts', { id: uuid().primaryKey() });

export const photos = pgTable('photos', {
  id: uuid().primaryKey(),
  workoutId: workoutReference().unique('photos_workout_unique'),
  /** SHA-256 of the uploaded bytes, which identifies a repeated upload. */
  uploadHash: text().notNull(),
  image: bytea().notNull(),
  thumbnail: bytea().notNull(),
});

export const saves = pgTable(
  'saves',
  {
    uid: userReference(),
    workoutId: workoutReference(),
    name: text().notNull(),
    savedAt: epochMs(),
  },
  (table) => [
    primaryKey({ name: 'saves_pkey', columns: [table.workoutId, table.uid] }),
    index('saves_by_user').on(table.uid, table.savedAt, table.workoutId),
  ],
);

export const stars = pgTable(
  'stars',
  {
    uid: userReference(),
    exerciseId: text()
      .notNull()
      .references(() => exercises.id),
    savedAt: epochMs(),
  },
  (table) => [primaryKey({ name: 'stars_pkey', columns: [table.uid, table.exerciseId] })],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    uid: userReference(),
    workoutId: uuid().notNull(),
    workoutName: text().notNull(),
    date: date().notNull(),
    /** The sync bucket of `date`. */
    month: text().notNull(),
    startedAt: epochMs(),
    finishedAt: epochMs(),
    sets: jsonb().$type<LoggedSet[]>().notNull(),
    muscleGroups: text().array().$type<MuscleGroup[]>().notNull(),
  },
  (table) => [
    index('sessions_by_start').on(table.uid, table.startedAt, table.id),
    // Covers the sync digest, which then never reads the wide rows.
    index('sessions_by_month').on(table.uid, table.month, table.workoutId, table.id),
    check('sessions_time_order', sql`${table.finishedAt} >= ${table.startedAt}`),
    check(
      'sessions_set_count',
      requireRange(sql`jsonb_array_length(${table.sets})`, 1, maxItems * maxSets),
    ),
    check('sessions_muscle_groups', requireSubset(table.muscleGroups, MUSCLE_GROUP_VALUES, 0)),
  ],
);

/** Stops a repeated create from restoring a session. */
export const deletedSessions = pgTable(
  'deleted_sessions',
  { uid: userReference(), id: uuid().notNull() },
  (table) => [primaryKey({ name: 'deleted_sessions_pkey', columns: [table.uid, table.id] })],
);

export const shares = pgTable(
  'shares',
  {
    recipientUid: userReference(),
    workoutId: workoutReference(),
    senderUid: userReference(),
    sentAt: epochMs(),
  },
  (table) => [
    primaryKey({ name: 'shares_pkey', columns: [table.workoutId, table.recipientUid] }),
    index('shares_by_recipient').on(table.recipientUid, table.sentAt, table.workoutId),
    index('shares_by_sender').on(table.senderUid),
  ],
);

export const blocks = pgTable(
  'blocks',
  { uid: userReference(), blockedUid: userReference(), blockedAt: epochMs() },
  (table) => [
    primaryKey({ name: 'blocks_pkey', columns: [table.uid, table.blockedUid] }),
    index('blocks_by_blocked_user').on(table.blockedUid),
    check('blocks_not_self', sql`${table.uid} <> ${table.blockedUid}`),
  ],
);

/** Open reports only: a trainer's decision deletes them. */
export const reports = pgTable(
  'reports',
  {
    workoutId: workoutReference(),
    reporterUid: userReference(),
    reason: text({ enum: REPORT_REASON_VALUES }).notNull(),
  },
  (table) => [
    primaryKey({ name: 'reports_pkey', columns: [table.workoutId, table.reporterUid] }),
    index('reports_by_reporter').on(table.reporterUid),
    check('reports_reason', requireOneOf(table.reason, REPORT_REASON_VALUES)),
  ],
);
