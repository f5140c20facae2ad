import { useLocalSearchParams } from 'expo-router';

import { SignInScreen } from '@/features/auth/sign-in-screen';
import { StaffUserBoundary } from '@/features/auth/staff-user-boundary';
import { PairTvScreen } from '@/features/pairing/pair-tv-screen';
import { useRouteAccess } from '@/features/shell/route-access';

/** Signing in happens on this route, so the code from the deep link is still there afterwards. */
export default function PairRoute() {
  const linkedCode = String(useLocalSearchParams().code ?? '');
  if (useRouteAccess().isSignedOut) return <SignInScreen isForPairing />;
  return (
    <StaffUserBoundary>
      <PairTvScreen key={linkedCode} linkedCode={linkedCode} />
    </StaffUserBoundary>
  );
}
