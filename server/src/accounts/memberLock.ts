import { eq, sql } from 'drizzle-orm';

import type { User } from '../../../src/domain/accounts/account';
import { type Database, defineQuery } from '../db/database';
import { users } from '../db/schema';
import { createSignedOutError } from '../http/HttpError';
import { userFields } from './userFields';

const lockUser = defineQuery((database) =>
  database
    .select(userFields)
    .from(users)
    .where(eq(users.uid, sql.placeholder('uid')))
    .for('no key update')
    .prepare('lock_user'),
);

/**
 * Runs `write` in a transaction that holds the member's row, which serialises their own writes:
 * a repeat, or a delete that races its create, sees the other's result.
 * Every transaction locks a member before any workout.
 */
export function runWithMemberLock<Result>(
  database: Database,
  uid: string,
  write: (transaction: Database, member: User) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const [member] = await lockUser(transaction).execute({ uid });
    if (!member) {
      throw createSignedOutError();
    }
    return write(transaction, member);
  });
}
