import type { StaffUser } from './documents';

/** A paired display signs in with a custom token, so it is the only StaffUser without an email. */
export function isPairedDisplay(staffUser: StaffUser): boolean {
  return staffUser.role === 'display' && staffUser.email === '';
}
