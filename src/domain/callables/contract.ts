import type { z } from 'zod';

/**
 * Who may call a function: `public` anyone, `account` any signed-in user, `staff` any StaffUser,
 * `operator` operators and admins, `admin` admins.
 */
export type Access = 'public' | 'account' | 'staff' | 'operator' | 'admin';

/** The access level and schemas of one callable function, shared by the app and the server. */
export interface Contract {
  access: Access;
  input: z.ZodType;
  output: z.ZodType;
}

export type CommonErrorReason =
  'unauthenticated' | 'permission_denied' | 'not_found' | 'invalid_input' | 'rate_limited';
