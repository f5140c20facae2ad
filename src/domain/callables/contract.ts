import type { z } from 'zod';

/**
 * Who may call a function: `public` anyone, `account` any signed-in user, `staff` any StaffUser,
 * `operator` operators and admins, `admin` admins.
 */
export type Access = 'public' | 'account' | 'staff' | 'operator' | 'admin';

/** What the app and the server agree on for one callable function. */
export interface Contract {
  access: Access;
  input: z.ZodType;
  output: z.ZodType;
}

export type CommonErrorReason =
  'unauthenticated' | 'permission_denied' | 'not_found' | 'invalid_input' | 'rate_limited';
