import { TEST_LOGINS } from './testLogins';

const AUTHOR_USERNAMES = [
  'coach_idris',
  'elin_runs',
  'jo_squats',
  'kenji_reps',
  'max_effort',
  'noor_swings',
  'priya_at_home',
  'tomas_lifts',
] as const;

export type DemoAuthor =
  (typeof AUTHOR_USERNAMES)[number] | (typeof TEST_LOGINS)[keyof typeof TEST_LOGINS]['username'];

const TRAINER_USERNAMES: string[] = [TEST_LOGINS.trainer.username, 'coach_idris'];

const FIRST_NAMES = 'ada ben cleo dara emre faye gus hana ivan jade kofi lena'.split(' ');

/** The 60 accounts that own the save and session rows behind the counts. */
export const AUDIENCE_USERNAMES = [...'bkmrw'].flatMap((initial) =>
  FIRST_NAMES.map((firstName) => `${firstName}_${initial}`),
);

export const DEMO_ACCOUNTS = [
  ...Object.values(TEST_LOGINS),
  ...[...AUTHOR_USERNAMES, ...AUDIENCE_USERNAMES].map((username) => ({
    username,
    email: `${username}@setfolk.test`,
  })),
].map(({ username, email }) => ({
  username,
  email,
  isPublic: username !== TEST_LOGINS.member.username && !AUDIENCE_USERNAMES.includes(username),
  isTrainer: TRAINER_USERNAMES.includes(username),
}));
