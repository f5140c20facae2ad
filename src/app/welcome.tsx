import { Redirect } from 'expo-router';

import { TvWelcomeScreen } from '@/features/auth/tv-welcome-screen';
import { useSession } from '@/features/auth/use-session';
import { WelcomeScreen } from '@/features/auth/welcome-screen';
import { useRouteAccess } from '@/features/shell/route-access';

export default function WelcomeRoute() {
  const session = useSession();
  const { isTv, isAdmin } = useRouteAccess();
  // Whoever has just created the organisation continues with the checklist in Manage.
  if (isAdmin) return <Redirect href="/manage" />;
  if (session.status !== 'no_staff_user') return null;
  return isTv ? <TvWelcomeScreen account={session.account} /> : <WelcomeScreen account={session.account} />;
}
