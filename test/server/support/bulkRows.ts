import type postgres from 'postgres';

/** Inserts `count` copies of the workout `workoutId`, for the same owner. */
export async function copyWorkout(sql: postgres.Sql, workoutId: string, count: number) {
  const copiedColumns = sql`
    owner_uid, owner_username, owner_is_public, owner_is_trainer, description, items, difficulty,
    goal, muscle_groups, duration_min, equipment, visibility, featured, created_at, updated_at`;
  await sql`
    insert into workouts (id, name, name_lower, search_key, ${copiedColumns})
    select gen_random_uuid(), 'Copy ' || n, 'copy ' || n, 'copy ' || n, ${copiedColumns}
    from workouts, generate_series(1, ${count}::int) n where id = ${workoutId}`;
}

/** Saves every workout of `ownerUid` for `saverUid`. */
export async function saveAllWorkouts(sql: postgres.Sql, ownerUid: string, saverUid: string) {
  await sql`
    with saved as (update workouts set save_count = save_count + 1 where owner_uid = ${ownerUid} returning *)
    insert into saves (uid, workout_id, name, saved_at) select ${saverUid}, id, name, 0 from saved`;
}

/** Inserts `count` copies of the session `sessionId`, spread over the ten years before it. */
export async function copySession(sql: postgres.Sql, sessionId: string, count: number) {
  const copiedColumns = sql`uid, workout_id, workout_name, started_at, finished_at, sets, muscle_groups`;
  await sql`
    insert into sessions (id, date, month, ${copiedColumns})
    select gen_random_uuid(), day, to_char(day, 'YYYY-MM'), ${copiedColumns}
    from sessions, generate_series(1, ${count}::int) n,
      lateral (select date - n * 3650 / ${count}::int as day) copy
    where id = ${sessionId}`;
}
