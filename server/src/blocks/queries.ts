import { and, eq, inArray } from 'drizzle-orm';

import { getUserByUsername } from '../accounts/queries';
import type { Database } from '../db/database';
import { blocks, shares, users } from '../db/schema';
import { createFieldError } from '../http/HttpError';

export async function hasBlocked(
  database: Database,
  uid: string,
  blockedUid: string,
): Promise<boolean> {
  const isMatch = and(eq(blocks.uid, uid), eq(blocks.blockedUid, blockedUid));
  return (await database.$count(blocks, isMatch)) > 0;
}

/** Blocks the member called `username`, and discards what they have sent. */
export async function addBlock(database: Database, uid: string, username: string): Promise<void> {
  const { uid: blockedUid } = await getUserByUsername(database, username);
  if (blockedUid === uid) {
    throw createFieldError('invalidInput', 'username', "You can't block yourself");
  }
  const discardedShares = database
    .$with('discarded_shares')
    .as(
      database
        .delete(shares)
        .where(and(eq(shares.recipientUid, uid), eq(shares.senderUid, blockedUid))),
    );
  await database
    .with(discardedShares)
    .insert(blocks)
    .values({ uid, blockedUid, blockedAt: Date.now() })
    .onConflictDoNothing();
}

export async function removeBlock(
  database: Database,
  uid: string,
  username: string,
): Promise<void> {
  const namedUid = database
    .select({ uid: users.uid })
    .from(users)
    .where(eq(users.usernameLower, username.toLowerCase()));
  await database
    .delete(blocks)
    .where(and(eq(blocks.uid, uid), inArray(blocks.blockedUid, namedUid)));
}
