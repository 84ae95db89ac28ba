import * as v from 'valibot';

import { UsernameSchema } from '../../../src/domain/accounts/account';
import { UuidSchema } from '../../../src/domain/scalars';

export const IdParamsSchema = v.object({ id: UuidSchema });
export const WorkoutIdParamsSchema = v.object({ workoutId: UuidSchema });
export const UsernameObjectSchema = v.object({ username: UsernameSchema });

export const NO_CONTENT_RESPONSE = { 204: v.void() };
