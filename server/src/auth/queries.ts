import { eq } from 'drizzle-orm';

import type {
  PasswordChange,
  SignInInput,
  SignUpInput,
} from '../../../src/domain/accounts/account';
import type { Credentials } from '../../../src/domain/responses';
import { userFields } from '../accounts/userFields';
import { type Database, getOnlyRow } from '../db/database';
import { users } from '../db/schema';
import { HttpError, createFieldError } from '../http/HttpError';
import { hashPassword, replacePasswordHash, runWithPassword } from './passwords';
import { issueToken } from './tokens';

export async function signUpMember(
  database: Database,
  { email, username, password }: SignUpInput,
): Promise<Credentials> {
  const passwordHash = await hashPassword(password);
  return database.transaction(async (transaction) => {
    const user = getOnlyRow(
      await transaction
        .insert(users)
        .values({ email, username, passwordHash, createdAt: Date.now() })
        .returning(userFields),
    );
    return { token: await issueToken(transaction, user.uid), user };
  });
}

export async function signInMember(
  database: Database,
  { email, password }: SignInInput,
): Promise<Credentials> {
  const [user] = await database.select(userFields).from(users).where(eq(users.email, email));
  if (user) {
    const { uid } = user;
    const outcome = await runWithPassword(database, { uid, password }, (transaction) =>
      issueToken(transaction, uid),
    );
    if (outcome) {
      return { token: outcome.result, user };
    }
  } else {
    // An unknown address takes as long as a wrong password.
    await hashPassword(password);
  }
  throw new HttpError('wrongCredentials', 'Wrong e-mail address or password');
}

export async function changeMemberPassword(
  database: Database,
  { uid, token }: { uid: string; token: string },
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  // Hashed first, so that the transaction does not wait in the hash queue.
  const newHash = await hashPassword(newPassword);
  const outcome = await runWithPassword(
    database,
    { uid, password: currentPassword },
    (transaction) => replacePasswordHash(transaction, uid, newHash, token),
  );
  if (!outcome) {
    // Not a 401, which the app would take for a revoked token.
    throw createFieldError('invalidInput', 'currentPassword', "This isn't your current password");
  }
}
