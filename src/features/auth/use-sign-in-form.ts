import { useMutation } from '@tanstack/react-query';

import { useSchemaForm } from '@/components/use-schema-form';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';

import { signInSchema, type Credentials } from './credential-schemas';
import { getSessionStore } from './session-store';
import { useSession } from './use-session';

/** The form and the request that the TV's and the phone's Sign-in share. */
export function useSignInForm() {
  const services = useServices();
  const session = useSession();
  const { t } = useLocale();
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const signIn = useMutation({
    mutationFn: ({ email, password }: Credentials) => getSessionStore(services).signIn(email, password),
    onError: () => services.device.playHaptic('error'),
    // The variables hold the password.
    gcTime: 0,
  });
  const reason = session.status === 'signed_out' ? session.reason : undefined;
  return { form, signIn, reason, notice: reason && t(`auth.notice.${reason}`) };
}
