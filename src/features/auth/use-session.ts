import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { StaffUser } from '@/domain/documents';
import { useServices } from '@/services/services-context';

import { getSessionStore, type Session } from './session-store';

export function useSession(): Session {
  return useStore(getSessionStore(useServices()));
}

export const StaffUserContext = createContext<StaffUser | null>(null);

/** Returns the signed-in StaffUser, inside a `StaffUserBoundary`. */
export function useStaffUser(): StaffUser {
  const staffUser = use(StaffUserContext);
  if (!staffUser) throw new Error('useStaffUser requires a StaffUserBoundary');
  return staffUser;
}
