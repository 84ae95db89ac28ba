import { expect, it } from 'vitest';

import { runAdminCommand } from '../../server/src/accounts/adminCommands';
import { createClient } from './support/client';
import {
  createMember,
  fetchWorkout,
  PASSWORD,
  postWorkout,
  runConcurrently,
  startSharedServer,
} from './support/fixtures';

const server = await startSharedServer();

function runCommand(commandLine: string): Promise<string> {
  return runAdminCommand(commandLine.split(' '), { DATABASE_URL: server.databaseUrl });
}

async function getSignInStatus(email: string, password?: string): Promise<number> {
  return (await createClient(server.url).sendRequest('POST /auth/signin', { email, password }))
    .status;
}

it('appoints a trainer, whose workouts get the badge', async () => {
  const member = await createMember(server);
  const { id } = await postWorkout(member);

  expect(await runCommand(`trainer grant @${member.usernameLower}`)).toBe(
    `${member.username} is now a trainer.`,
  );
  expect((await member.sendRequest('GET /workouts/candidates')).status).toBe(200);
  expect((await fetchWorkout(member, id)).ownerIsTrainer).toBe(true);
});

it('removes a trainer at once', async () => {
  const member = await createMember(server, { isTrainer: true });
  await runCommand(`trainer revoke ${member.username}`);

  expect((await member.sendRequest('GET /workouts/candidates')).status).toBe(403);
});

it('gives a locked-out member a temporary password', async () => {
  const { username, email } = await createMember(server);
  await runConcurrently(5, () => getSignInStatus(email, 'forgotten'));

  const temporaryPassword = (await runCommand(`password reset ${username}`)).split(' ').at(-1);

  expect(await getSignInStatus(email, temporaryPassword)).toBe(200);
  expect(await getSignInStatus(email, PASSWORD)).toBe(401);
});

it('signs out every device on a password reset', async () => {
  const member = await createMember(server);
  await runCommand(`password reset ${member.username}`);

  expect((await member.sendRequest('GET /me')).status).toBe(401);
});

it('names an unknown username', async () => {
  await expect(runCommand('trainer grant nobody_here')).rejects.toThrow(
    'No member is called nobody_here',
  );
});

it.each(['trainer grant', 'trainer promote maya', 'trainer grant maya ben'])(
  'prints the usage for %j',
  async (commandLine) => {
    await expect(runCommand(commandLine)).rejects.toThrow(/^Usage: npm run admin/);
  },
);
