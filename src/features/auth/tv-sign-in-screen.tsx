import { useEffect, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { View } from 'react-native';

import { FocusScope } from '@/components/tv/focus-scope';
import { TvButton } from '@/components/tv/tv-button';
import { createTvStyles } from '@/components/tv/tv-canvas';
import { TvHeader, TvScreen } from '@/components/tv/tv-screen';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import { getErrorReason } from '@/domain/app-error';
import { TvPairingPanel } from '@/features/pairing/tv-pairing-panel';
import { useDevicePairing } from '@/features/pairing/use-device-pairing';
import { getErrorMessage, useLocale } from '@/i18n';
import { useServices } from '@/services/services-context';
import { colors, tvRadii } from '@/theme';

import type { Credentials } from './credential-schemas';
import { TvKeyboard } from './tv-keyboard';
import { TvTextField } from './tv-text-field';
import { useSignInForm } from './use-sign-in-form';

type FieldName = keyof Credentials;

const FIELD_NAMES = ['email', 'password'] as const;

/** Keeps its height while empty, so that an error moves no control. */
function ErrorLine({ message }: { message: string | null }) {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="assertive" style={styles.errorLine}>
      {!!message && (
        <>
          <TvIcon name="alert-circle" size={34} color="error" />
          <TvText size={30} weight="semibold" color="error" style={styles.errorText}>
            {message}
          </TvText>
        </>
      )}
    </View>
  );
}

export function TvSignInScreen() {
  const { device } = useServices();
  const { t } = useLocale();
  const styles = useStyles();
  const pairingState = useDevicePairing();
  const { form, signIn, reason, notice } = useSignInForm();
  const [fieldError, setFieldError] = useState<string | null>(null);
  const [focusTarget, setFocusTarget] = useState<FieldName | 'submit'>('email');
  const [editedField, setEditedField] = useState<FieldName | null>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  // A TV in standby could not return to Display by itself.
  useEffect(() => (reason === 'offline' ? device.keepScreenAwake() : undefined), [device, reason]);

  function openKeyboard(name: FieldName): void {
    setFocusTarget(name);
    setEditedField(name);
  }

  function closeKeyboard(): void {
    setEditedField(null);
    setIsPasswordVisible(false);
  }

  function editValue(name: FieldName, getNewValue: (value: string) => string): void {
    form.setValue(name, getNewValue(form.getValues(name)));
    setFieldError(null);
    if (signIn.isError) signIn.reset();
  }

  function showFieldError(errors: FieldErrors<Credentials>): void {
    const name = errors.email ? 'email' : 'password';
    setFieldError(t('auth.tv.fieldError', { field: t(`auth.${name}`), message: errors[name]?.message ?? '' }));
    setFocusTarget(name);
  }

  function sendCredentials(credentials: Credentials): void {
    signIn.mutate(credentials, {
      onError: (error) => getErrorReason(error) === 'wrong_credentials' && setFocusTarget('password'),
    });
  }

  function submitForm(): void {
    closeKeyboard();
    setFocusTarget('submit');
    void form.handleSubmit(sendCredentials, showFieldError)();
  }

  const passwordKey = {
    label: t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword'),
    icon: isPasswordVisible ? 'eye-off-outline' : 'eye-outline',
    onPress: () => setIsPasswordVisible(!isPasswordVisible),
  } as const;

  return (
    <TvScreen>
      <TvHeader title={t('common.appName')} />
      <View style={styles.columns}>
        <FocusScope isActive={!editedField}>
          <View style={styles.form}>
            <TvText role="heading" size={76} lineHeightRatio={1.15} weight="extrabold">
              {t('auth.tv.title')}
            </TvText>
            <TvText size={34} color={notice ? 'warning' : 'textSecondary'} style={styles.message}>
              {notice ?? t('auth.tv.message')}
            </TvText>
            <View style={styles.fields}>
              {FIELD_NAMES.map((name) => (
                <TvTextField
                  key={name}
                  control={form.control}
                  name={name}
                  label={t(`auth.${name}`)}
                  isMasked={name === 'password' && !isPasswordVisible}
                  isEditing={editedField === name}
                  hasPreferredFocus={focusTarget === name}
                  onPress={() => openKeyboard(name)}
                />
              ))}
            </View>
            <ErrorLine message={fieldError ?? (signIn.error && getErrorMessage(signIn.error, t))} />
            <TvButton
              label={t('auth.signIn.submit')}
              isBusy={signIn.isPending}
              hasPreferredFocus={focusTarget === 'submit'}
              onPress={submitForm}
            />
          </View>
        </FocusScope>
        <View style={styles.panel}>
          {editedField ? (
            <TvKeyboard
              key={editedField}
              title={t(`auth.${editedField}`)}
              submitLabel={t(editedField === 'email' ? 'auth.keyboard.next' : 'auth.keyboard.go')}
              accessoryKey={editedField === 'password' ? passwordKey : undefined}
              onInsert={(text) => editValue(editedField, (value) => value + text)}
              onDelete={() => editValue(editedField, (value) => value.slice(0, -1))}
              onSubmit={editedField === 'email' ? () => openKeyboard('password') : submitForm}
              onClose={closeKeyboard}
            />
          ) : (
            <TvPairingPanel state={pairingState} />
          )}
        </View>
      </View>
    </TvScreen>
  );
}

const useStyles = createTvStyles({
  columns: { flex: 1, flexDirection: 'row', gap: 110, marginTop: 44 },
  form: { width: 720, justifyContent: 'center' },
  message: { marginTop: 14, marginBottom: 44 },
  fields: { gap: 24 },
  errorLine: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 88, paddingVertical: 12 },
  errorText: { flex: 1 },
  panel: { flex: 1, justifyContent: 'center', borderRadius: tvRadii.card, backgroundColor: colors.surface },
});
