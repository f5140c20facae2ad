import { SignInScreen } from '@/features/auth/sign-in-screen';
import { TvSignInScreen } from '@/features/auth/tv-sign-in-screen';
import { useServices } from '@/services/services-context';

export default function SignInRoute() {
  return useServices().formFactor === 'tv' ? <TvSignInScreen /> : <SignInScreen />;
}
