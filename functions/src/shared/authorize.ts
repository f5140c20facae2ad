import type { CallableRequest } from 'firebase-functions/https';

import { AppError } from '@/domain/app-error';
import type { Access } from '@/domain/callables/contract';
import type { Role, StaffUser } from '@/domain/documents';

import { readDocument } from './documents';

interface Account {
  uid: string;
  email: string | null;
  isEmailVerified: boolean;
}

export interface StaffCaller extends StaffUser {
  /** When this session signed in, rounded down to a second. A token refresh does not change it. */
  signedInAtMs: number;
}

/** What a handler knows about its caller at each access level. */
export interface CallerByAccess {
  public: { ipAddress: string };
  account: Account;
  staff: StaffCaller;
  operator: StaffCaller;
  admin: StaffCaller;
}

const ALLOWED_ROLES: Record<'staff' | 'operator' | 'admin', Role[]> = {
  staff: ['admin', 'operator', 'display'],
  operator: ['admin', 'operator'],
  admin: ['admin'],
};

/** Google's front end appends the peer address to X-Forwarded-For; earlier entries are client-controlled. */
function getIpAddress({ rawRequest }: CallableRequest): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? 'unknown';
}

/** Returns the caller of `request`, or throws if the caller does not have `access`. */
export async function authorizeCaller(request: CallableRequest, access: Access): Promise<CallerByAccess[Access]> {
  if (access === 'public') return { ipAddress: getIpAddress(request) };
  if (!request.auth) throw new AppError('unauthenticated', `access=${access} requires an ID token`);

  const { uid, token } = request.auth;
  if (access === 'account') return { uid, email: token.email ?? null, isEmailVerified: token.email_verified === true };

  const staffUser = await readDocument('staffUsers', uid);
  if (!staffUser || !ALLOWED_ROLES[access].includes(staffUser.role)) {
    throw new AppError('permission_denied', `access=${access} is not granted to role=${staffUser?.role ?? 'none'}`);
  }
  return { ...staffUser, signedInAtMs: token.auth_time * 1_000 };
}
