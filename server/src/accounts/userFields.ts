import { users } from '../db/schema';

/** The columns of a `User`. */
export const userFields = {
  uid: users.uid,
  email: users.email,
  username: users.username,
  usernameLower: users.usernameLower,
  isPublic: users.isPublic,
  isTrainer: users.isTrainer,
  createdAt: users.createdAt,
};
