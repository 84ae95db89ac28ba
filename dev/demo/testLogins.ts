/** The password of every demo account. */
export const TEST_PASSWORD = 'setfolk-demo';

export const TEST_LOGINS = {
  member: { label: 'Private member', email: 'member@setfolk.test', username: 'alex_trains' },
  publicMember: { label: 'Public member', email: 'public@setfolk.test', username: 'sam_shares' },
  trainer: { label: 'Trainer', email: 'trainer@setfolk.test', username: 'coach_maya' },
} as const;
