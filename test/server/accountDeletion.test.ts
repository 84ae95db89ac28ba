import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { buildSessionInput } from '../stand-ins/records';
import {
  createMember,
  fetchWorkout,
  type Member,
  postPhoto,
  postWorkout,
  runConcurrently,
  startSharedServer,
} from './support/fixtures';

const server = await startSharedServer();
const sql = server.database.$client;

/** Reads the list of tables from PostgreSQL, so that a new table is covered too. */
async function listTables(): Promise<string[]> {
  const rows = await sql`select tablename from pg_tables where schemaname = 'public' order by 1`;
  return rows.map((row) => row.tablename);
}

async function listTablesContaining(values: string[]): Promise<string[]> {
  const tables = [];
  for (const table of await listTables()) {
    const rows =
      await sql`select from ${sql(table)} record where record::text ~ ${values.join('|')}`;
    if (rows.length > 0) {
      tables.push(table);
    }
  }
  return tables;
}

async function interactWithWorkout(member: Member, workoutId: string, recipient: Member) {
  await member.fetchBody(`PUT /saves/${workoutId}`);
  await member.fetchBody('POST /sessions', buildSessionInput({ workoutId }));
  await member.fetchBody(`POST /workouts/${workoutId}/reports`, { reason: 'spam' });
  await member.fetchBody(`POST /workouts/${workoutId}/shares`, { username: recipient.username });
}

/** Gives `member` rows in every table, in both directions with `friend`. */
async function setUpInteractingMembers() {
  const [member, friend] = await Promise.all([createMember(server), createMember(server)]);
  const [membersWorkout, friendsWorkout] = await Promise.all([
    postWorkout(member),
    postWorkout(friend),
  ]);
  await postPhoto(member, membersWorkout.id);
  await interactWithWorkout(member, friendsWorkout.id, friend);
  await interactWithWorkout(friend, membersWorkout.id, member);
  await member.fetchBody('PUT /stars/push-up');
  await member.fetchBody(`DELETE /sessions/${randomUUID()}`);
  const blockedMember = await createMember(server);
  await member.fetchBody(`PUT /blocks/${blockedMember.username}`);
  await blockedMember.fetchBody(`PUT /blocks/${member.username}`);
  return { member, friend, membersWorkout, friendsWorkout };
}

it('leaves no row that names the member', async () => {
  const { member } = await setUpInteractingMembers();
  const identifiers = [member.uid, member.username, member.email];
  const tablesWithoutMembers = ['deleted_workouts', 'exercises', 'photos'];
  const memberTables = (await listTables()).filter(
    (table) => !tablesWithoutMembers.includes(table),
  );
  expect(await listTablesContaining(identifiers)).toEqual(memberTables);

  await member.fetchBody('DELETE /me');

  expect(await listTablesContaining(identifiers)).toEqual([]);
});

it("keeps only the ids of the member's workouts, and others' sessions of them", async () => {
  const { member, membersWorkout } = await setUpInteractingMembers();
  await member.fetchBody('DELETE /me');

  expect(await listTablesContaining([membersWorkout.id])).toEqual(['deleted_workouts', 'sessions']);
});

it("lowers the save count of others' workouts", async () => {
  const { member, friend, friendsWorkout } = await setUpInteractingMembers();
  await member.fetchBody('DELETE /me');

  expect((await fetchWorkout(friend, friendsWorkout.id)).saveCount).toBe(0);
});

it("marks others' sessions as those of a deleted workout", async () => {
  const { member, friend } = await setUpInteractingMembers();
  await member.fetchBody('DELETE /me');

  expect(await friend.fetchAllItems('/sessions')).toMatchObject([
    { isWorkoutDeleted: true, muscleGroups: ['chest'] },
  ]);
});

it("deletes members who saved each other's workouts at the same moment", async () => {
  const members = await runConcurrently(5, () => createMember(server));
  for (const owner of members) {
    const { id } = await postWorkout(owner);
    await Promise.all(members.map((member) => member.fetchBody(`PUT /saves/${id}`)));
  }

  const replies = await Promise.all(members.map((member) => member.sendRequest('DELETE /me')));

  expect(replies.map((reply) => reply.status)).toEqual([204, 204, 204, 204, 204]);
});
