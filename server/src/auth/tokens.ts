import { hash, randomBytes } from 'node:crypto';

import { and, eq, ne, sql } from 'drizzle-orm';

import type { User } from '../../../src/domain/accounts/account';
import { userFields } from '../accounts/userFields';
import { type Database, defineQuery } from '../db/database';
import { tokens, users } from '../db/schema';

const TOKEN_BYTES = 32;

const hasTokenHash = eq(tokens.tokenHash, sql.placeholder('tokenHash'));

const selectUserByToken = defineQuery((database) =>
  database
    .select(userFields)
    .from(tokens)
    .innerJoin(users, eq(users.uid, tokens.uid))
    .where(hasTokenHash)
    .prepare('select_user_by_token'),
);

const deleteToken = defineQuery((database) =>
  database.delete(tokens).where(hasTokenHash).prepare('delete_token'),
);

// A token has 256 random bits, so an unsalted fast hash is enough.
function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function issueToken(database: Database, uid: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database.insert(tokens).values({ tokenHash: hashToken(token), uid, createdAt: Date.now() });
  return token;
}

export async function findUserByToken(
  database: Database,
  token: string,
): Promise<User | undefined> {
  const [user] = await selectUserByToken(database).execute({ tokenHash: hashToken(token) });
  return user;
}

export async function revokeToken(database: Database, token: string): Promise<void> {
  await deleteToken(database).execute({ tokenHash: hashToken(token) });
}

export async function revokeMemberTokens(
  database: Database,
  uid: string,
  keptToken?: string,
): Promise<void> {
  const isOtherToken = keptToken ? ne(tokens.tokenHash, hashToken(keptToken)) : undefined;
  await database.delete(tokens).where(and(eq(tokens.uid, uid), isOtherToken));
}
