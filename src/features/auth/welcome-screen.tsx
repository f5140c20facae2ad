import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { AppText } from '@/components/app-text';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button, LinkButton } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { FormScreen } from '@/components/screen';
import { useSchemaForm } from '@/components/use-schema-form';
import { adminContracts } from '@/domain/callables/admin';
import { useLocale } from '@/i18n';
import type { Account } from '@/services/firebase/auth-service';
import { useServices } from '@/services/services-context';

import { EntryLayout } from './entry-layout';
import { getSessionStore } from './session-store';

const VERIFICATION_POLL_INTERVAL_MS = 5_000;

/** Returns whether the email is verified. Until it is, this polls, and checks when the user returns to the app. */
function useEmailVerification(account: Account) {
  const { auth, device } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['isEmailVerified', account.uid],
    queryFn: async () => (await auth.reloadAccount()).isEmailVerified,
    initialData: account.isEmailVerified,
    enabled: (query) => !query.state.data,
    refetchInterval: VERIFICATION_POLL_INTERVAL_MS,
  });
  useEffect(() => device.subscribeToResume(() => void refetch()), [device, refetch]);
  return { isVerified: data, error, checkNow: refetch };
}

function VerifyEmailActions({ error, checkNow }: ReturnType<typeof useEmailVerification>) {
  const { auth } = useServices();
  const { t, language } = useLocale();
  const [lastAction, setLastAction] = useState<'check' | 'resend'>();
  const check = useMutation({ mutationFn: () => checkNow(), onSettled: () => setLastAction('check') });
  const resend = useMutation({
    mutationFn: () => auth.sendVerificationEmail(language),
    onSettled: () => setLastAction('resend'),
  });
  const actionError = lastAction === 'resend' ? resend.error : error;
  return (
    <>
      <ErrorBanner error={actionError} />
      {!actionError && lastAction === 'check' && <Banner tone="warning" message={t('auth.verify.notVerified')} />}
      {!actionError && lastAction === 'resend' && <Banner tone="success" message={t('auth.verify.sent')} />}
      <Button label={t('auth.verify.check')} isBusy={check.isPending} onPress={() => check.mutate()} />
      <Button
        label={t('auth.verify.resend')}
        variant="outline"
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}

function OrganisationForm() {
  const { auth, functions } = useServices();
  const { t } = useLocale();
  const form = useSchemaForm(adminContracts.createOrganisation.input, { name: '' });
  const createOrganisation = useMutation({
    async mutationFn(input: { name: string }) {
      // A token from before the verification still has email_verified=false.
      await auth.refreshIdToken();
      await functions.callFunction('createOrganisation', input);
    },
  });
  const submitForm = form.handleSubmit((input) => createOrganisation.mutate(input));
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.organisation.name')}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={createOrganisation.error} />
      <Button label={t('auth.organisation.submit')} isBusy={createOrganisation.isPending} onPress={submitForm} />
      <AppText variant="caption">{t('auth.organisation.invitationNote')}</AppText>
    </>
  );
}

/** For an account with no StaffUser: verify the email, then create the organisation. */
export function WelcomeScreen({ account }: { account: Account }) {
  const { signOut } = getSessionStore(useServices());
  const { t } = useLocale();
  const verification = useEmailVerification(account);
  const step = verification.isVerified ? 'organisation' : 'verify';
  return (
    <FormScreen>
      <EntryLayout title={t(`auth.${step}.title`)} message={t(`auth.${step}.message`, { email: account.email ?? '' })}>
        {verification.isVerified ? <OrganisationForm /> : <VerifyEmailActions {...verification} />}
        <LinkButton label={t('common.signOut')} onPress={signOut} />
      </EntryLayout>
    </FormScreen>
  );
}
