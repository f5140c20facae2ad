import { router } from 'expo-router';

import { Banner, ErrorBanner } from '@/components/banner';
import { Button, LinkButton } from '@/components/button';
import { ListGroup, ListRow } from '@/components/list';
import { FormScreen } from '@/components/screen';
import { useLocale } from '@/i18n';

import { CredentialFields } from './credential-fields';
import { EntryLayout } from './entry-layout';
import { useSignInForm } from './use-sign-in-form';

/** Sign-in on a phone, a tablet and the web. `isForPairing` is true when a pairing link led here. */
export function SignInScreen({ isForPairing = false }: { isForPairing?: boolean }) {
  const { t } = useLocale();
  const { form, signIn, notice } = useSignInForm();
  const submitForm = form.handleSubmit((credentials) => signIn.mutate(credentials));
  return (
    <FormScreen>
      <EntryLayout
        title={t('auth.signIn.title')}
        message={t(isForPairing ? 'auth.signIn.pairingMessage' : 'auth.signIn.message')}
      >
        {notice && <Banner tone="warning" message={notice} />}
        <CredentialFields form={form} onSubmit={submitForm} />
        <ErrorBanner error={signIn.error} />
        <Button label={t('auth.signIn.submit')} isBusy={signIn.isPending} onPress={submitForm} />
        <LinkButton
          label={t('auth.signIn.forgotPassword')}
          onPress={() => router.push({ pathname: '/reset-password', params: { address: form.getValues('email') } })}
        />
        {!isForPairing && (
          <ListGroup>
            <ListRow icon="person-add-outline" title={t('auth.signUp.title')} onPress={() => router.push('/sign-up')} />
            <ListRow
              icon="tv-outline"
              title={t('pairing.asDisplay.title')}
              onPress={() => router.push('/use-as-display')}
            />
          </ListGroup>
        )}
      </EntryLayout>
    </FormScreen>
  );
}
