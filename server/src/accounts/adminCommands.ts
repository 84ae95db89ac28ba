import { randomInt } from 'node:crypto';

import * as v from 'valibot';

import { type User, UsernameSchema } from '../../../src/domain/accounts/account';
import { hashPassword, replacePasswordHash } from '../auth/passwords';
import { connectDatabase, type Database } from '../db/database';
import { describeDatabaseFailure } from '../db/errors';
import { HttpError } from '../http/HttpError';
import { type Environment, parseSettings } from '../settings';
import { getUserByUsername, setTrainerFlag } from './queries';

// No 0, 1, i, l or o, since an operator passes the password on and the member types it.
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const TEMPORARY_PASSWORD_LENGTH = 16;

function createTemporaryPassword(): string {
  const pickCharacter = () => PASSWORD_ALPHABET[randomInt(PASSWORD_ALPHABET.length)];
  return Array.from({ length: TEMPORARY_PASSWORD_LENGTH }, pickCharacter).join('');
}

const COMMANDS: Record<string, (database: Database, user: User) => Promise<string>> = {
  'trainer grant': async (database, user) => {
    await setTrainerFlag(database, user.uid, true);
    return `${user.username} is now a trainer.`;
  },
  'trainer revoke': async (database, user) => {
    await setTrainerFlag(database, user.uid, false);
    return `${user.username} is no longer a trainer.`;
  },
  'password reset': async (database, user) => {
    const password = createTemporaryPassword();
    await replacePasswordHash(database, user.uid, await hashPassword(password));
    return `${user.username} is signed out on every device. Temporary password: ${password}`;
  },
};

/** Resolves to the line to print. A failure rejects with a one-line message. */
export async function runAdminCommand(args: string[], env: Environment): Promise<string> {
  const [subject, action, username] = args;
  const runCommand = COMMANDS[`${subject} ${action}`];
  if (!runCommand || args.length !== 3) {
    throw new Error(`Usage: npm run admin -- (${Object.keys(COMMANDS).join(' | ')}) <username>`);
  }
  const cleanUsername = v.parse(UsernameSchema, username);
  const database = connectDatabase(parseSettings(env).DATABASE_URL);
  try {
    return await runCommand(database, await getUserByUsername(database, cleanUsername));
  } catch (error) {
    throw error instanceof HttpError ? error : new Error(describeDatabaseFailure(error));
  } finally {
    await database.$client.end();
  }
}
