import { Redirect } from 'expo-router';

import { useRouteAccess } from '@/features/shell/route-access';

export default function IndexRoute() {
  const access = useRouteAccess();
  if (access.isStaff) return <Redirect href="/queue" />;
  if (access.isDisplay) return <Redirect href={access.hasSavedUnit ? '/display' : '/units'} />;
  return <Redirect href={access.lacksStaffUser ? '/welcome' : '/sign-in'} />;
}
