import { useMutation } from '@tanstack/react-query';

import { AppText } from '@/components/app-text';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { FormScreen } from '@/components/screen';
import { useToast } from '@/components/toast';
import { useSchemaForm } from '@/components/use-schema-form';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';

import { CredentialFields } from './credential-fields';
import { signUpSchema, type Credentials } from './credential-schemas';
import { leaveScreen } from './leave-screen';
import { getSessionStore } from './session-store';

export function SignUpScreen() {
  const services = useServices();
  const { t, language } = useLocale();
  const showToast = useToast();
  const form = useSchemaForm(signUpSchema, { email: '', password: '' });
  const signUp = useMutation({
    mutationFn: ({ email, password }: Credentials) => getSessionStore(services).signUp(email, password),
    // Welcome has replaced this screen by now, so a failure is a toast.
    onSuccess: () =>
      services.auth
        .sendVerificationEmail(language)
        .catch(() => showToast({ tone: 'error', message: t('auth.verify.sendFailed') })),
    onError: () => services.device.playHaptic('error'),
    // The variables hold the password.
    gcTime: 0,
  });
  const submitForm = form.handleSubmit((credentials) => signUp.mutate(credentials));
  return (
    <FormScreen title={t('auth.signUp.title')} onBack={leaveScreen}>
      <AppText color="textSecondary">{t('auth.signUp.message')}</AppText>
      <CredentialFields form={form} isNewPassword onSubmit={submitForm} />
      <ErrorBanner error={signUp.error} />
      <Button label={t('auth.signUp.submit')} isBusy={signUp.isPending} onPress={submitForm} />
      <Banner tone="info" message={t('auth.signUp.invitationNote')} />
    </FormScreen>
  );
}
