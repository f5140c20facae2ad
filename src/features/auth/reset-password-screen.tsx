import { useMutation } from '@tanstack/react-query';

import { AppText } from '@/components/app-text';
import { ErrorBanner } from '@/components/banner';
import { Button, LinkButton } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { FormScreen } from '@/components/screen';
import { EmptyState } from '@/components/state-views';
import { useSchemaForm } from '@/components/use-schema-form';
import { useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';

import { EMAIL_INPUT_PROPS } from './credential-fields';
import { resetPasswordSchema } from './credential-schemas';
import { leaveScreen } from './leave-screen';

/** Sends Firebase's password-reset link, which is also how invited staff set their first password. */
export function ResetPasswordScreen({ initialEmail }: { initialEmail: string }) {
  const { auth } = useServices();
  const { t, language } = useLocale();
  const form = useSchemaForm(resetPasswordSchema, { email: initialEmail });
  const sendLink = useMutation({ mutationFn: (email: string) => auth.sendPasswordResetEmail(email, language) });
  const submitForm = form.handleSubmit(({ email }) => sendLink.mutate(email));
  return (
    <FormScreen title={t('auth.reset.title')} onBack={leaveScreen}>
      {sendLink.isSuccess ? (
        <EmptyState
          icon="mail-outline"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: sendLink.variables })}
        >
          <Button label={t('auth.reset.backToSignIn')} onPress={leaveScreen} />
          <LinkButton label={t('auth.reset.useOtherEmail')} onPress={sendLink.reset} />
        </EmptyState>
      ) : (
        <>
          <AppText color="textSecondary">{t('auth.reset.message')}</AppText>
          <FormTextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            {...EMAIL_INPUT_PROPS}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
          <ErrorBanner error={sendLink.error} />
          <Button label={t('auth.reset.submit')} isBusy={sendLink.isPending} onPress={submitForm} />
        </>
      )}
    </FormScreen>
  );
}
