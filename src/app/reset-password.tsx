import { useLocalSearchParams } from 'expo-router';

import { ResetPasswordScreen } from '@/features/auth/reset-password-screen';

export default function ResetPasswordRoute() {
  const { address = '' } = useLocalSearchParams();
  return <ResetPasswordScreen initialEmail={String(address)} />;
}
