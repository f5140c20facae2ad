import type { ReactNode } from 'react';

import { StaffUserContext, useSession } from './use-session';

/** Renders `children` only while signed in. A route guard alone leaves its screen mounted for one more render. */
export function StaffUserBoundary({ children }: { children: ReactNode }) {
  const session = useSession();
  if (session.status !== 'signed_in') return null;
  return <StaffUserContext value={session.staffUser}>{children}</StaffUserContext>;
}
