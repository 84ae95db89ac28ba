import * as v from 'valibot';

import { TimestampSchema, UuidSchema } from '../scalars';
import { checkCodePointCount, cleanName, createTextSchema } from '../text';

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 128;

const EmailSchema = v.pipe(
  createTextSchema('Enter your e-mail address'),
  v.transform(cleanName),
  v.toLowerCase(),
  v.nonEmpty('Enter your e-mail address'),
  v.check(
    // The length test comes first so that the pattern never runs on oversized input.
    (email) => email.length <= MAX_EMAIL_LENGTH && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email),
    'Enter an e-mail address like name@example.com',
  ),
);

/** Accepts a username with stray spaces or a leading @, and keeps its case. */
export const UsernameSchema = v.pipe(
  v.string('Enter a username'),
  v.transform((username) => cleanName(username).replace(/^@/, '')),
  v.nonEmpty('Enter a username'),
  v.regex(/^\w*$/, 'Use only letters A–Z, digits and underscores'),
  checkCodePointCount(3, 20, 'A username has 3 to 20 characters'),
);

// NFC makes an accented password equal on keyboards that compose it differently.
const PasswordTextSchema = v.pipe(createTextSchema('Enter a password'), v.normalize('NFC'));

const NewPasswordSchema = v.pipe(
  PasswordTextSchema,
  checkCodePointCount(8, MAX_PASSWORD_LENGTH, 'A password has 8 to 128 characters'),
);

const CurrentPasswordSchema = v.pipe(
  PasswordTextSchema,
  v.nonEmpty('Enter your password'),
  checkCodePointCount(0, MAX_PASSWORD_LENGTH, 'A password has at most 128 characters'),
);

export const SignUpSchema = v.object({
  email: EmailSchema,
  username: UsernameSchema,
  password: NewPasswordSchema,
});

export const SignInSchema = v.object({ email: EmailSchema, password: CurrentPasswordSchema });

export const PasswordChangeSchema = v.object({
  currentPassword: CurrentPasswordSchema,
  newPassword: NewPasswordSchema,
});

export const UserPatchSchema = v.object({ isPublic: v.boolean('Expected true or false') });

/** The signed-in member's own record. Other members never receive it. */
export const UserSchema = v.object({
  uid: UuidSchema,
  email: v.string(),
  username: v.string(),
  usernameLower: v.string(),
  isPublic: v.boolean(),
  isTrainer: v.boolean(),
  createdAt: TimestampSchema,
});

export type SignUpInput = v.InferOutput<typeof SignUpSchema>;
export type SignInInput = v.InferOutput<typeof SignInSchema>;
export type PasswordChange = v.InferOutput<typeof PasswordChangeSchema>;
export type UserPatch = v.InferOutput<typeof UserPatchSchema>;
export type User = v.InferOutput<typeof UserSchema>;
