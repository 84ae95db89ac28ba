import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import fastq from 'fastq';

import { formatCount } from '../../../src/domain/text';
import type { Database } from '../db/database';
import { users } from '../db/schema';
import { HttpError } from '../http/HttpError';
import { revokeMemberTokens } from './tokens';

// The library's default algorithm is Argon2id. `memoryCost` is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const FAILURES_BEFORE_LOCK = 5;
const FIRST_LOCK_MS = 5000;
const MAX_LOCK_MS = 15 * 60_000;

// One hash and one verification at a time. Each holds 19 MiB and one of Node's four pool threads,
// so a burst of sign-ins would otherwise stall compression and photos.
const hashQueue = fastq.promise((password: string) => hash(password, ARGON2_OPTIONS), 1);
const verifyQueue = fastq.promise(
  ([passwordHash, password]: [string, string]) => verify(passwordHash, password),
  1,
);

export function hashPassword(password: string): Promise<string> {
  return hashQueue.push(password);
}

function selectPasswordState(database: Database, uid: string) {
  return database
    .select({
      passwordHash: users.passwordHash,
      failureCount: users.passwordFailureCount,
      lockedUntil: users.passwordLockedUntil,
    })
    .from(users)
    .where(eq(users.uid, uid));
}

/** Returns the end of the lock, whose length doubles with each further failure. */
function getLockedUntil(failureCount: number): number {
  const exponent = failureCount - FAILURES_BEFORE_LOCK;
  return exponent < 0 ? 0 : Date.now() + Math.min(FIRST_LOCK_MS * 2 ** exponent, MAX_LOCK_MS);
}

function assertNotLocked(lockedUntil: number): void {
  const seconds = Math.ceil((lockedUntil - Date.now()) / 1000);
  if (seconds > 0) {
    const delay =
      seconds < 60
        ? formatCount(seconds, 'second')
        : formatCount(Math.ceil(seconds / 60), 'minute');
    throw new HttpError('rateLimited', `Too many wrong passwords. Try again in ${delay}.`, {
      retryAfterSeconds: seconds,
    });
  }
}

/**
 * Runs `write` in a transaction if `password` is the member's. Otherwise it counts the failure
 * and returns undefined. Throws while earlier failures lock the account.
 */
export async function runWithPassword<Result>(
  database: Database,
  { uid, password }: { uid: string; password: string },
  write: (transaction: Database) => Promise<Result>,
): Promise<{ result: Result } | undefined> {
  const [initial] = await selectPasswordState(database, uid);
  if (!initial) {
    return undefined;
  }
  assertNotLocked(initial.lockedUntil);
  // Hashing is slow, so it holds no connection.
  const matchesHash = await verifyQueue.push([initial.passwordHash, password]);

  return database.transaction(async (transaction) => {
    const [current] = await selectPasswordState(transaction, uid).for('no key update');
    if (current?.passwordHash !== initial.passwordHash) {
      return undefined;
    }
    // Checked again under the row lock, or parallel guesses would all be answered.
    assertNotLocked(current.lockedUntil);
    const failureCount = matchesHash ? 0 : current.failureCount + 1;
    await transaction
      .update(users)
      .set({
        passwordFailureCount: failureCount,
        passwordLockedUntil: getLockedUntil(failureCount),
      })
      .where(eq(users.uid, uid));
    return matchesHash ? { result: await write(transaction) } : undefined;
  });
}

/** Stores `passwordHash`, clears any lock, and revokes every token but `keptToken`. */
export async function replacePasswordHash(
  database: Database,
  uid: string,
  passwordHash: string,
  keptToken?: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({ passwordHash, passwordFailureCount: 0, passwordLockedUntil: 0 })
      .where(eq(users.uid, uid));
    await revokeMemberTokens(transaction, uid, keptToken);
  });
}
