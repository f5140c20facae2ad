import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { IconButton } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { useLocale } from '@/i18n';

import { MIN_PASSWORD_LENGTH, type Credentials } from './credential-schemas';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  isNewPassword?: boolean;
  onSubmit: () => void;
}

/** The email and password fields, set up for password managers. */
export function CredentialFields({ form, isNewPassword, onSubmit }: CredentialFieldsProps) {
  const { t } = useLocale();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={isNewPassword ? t('common.validation.tooShort', { min: MIN_PASSWORD_LENGTH }) : undefined}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={!isPasswordVisible}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        endAccessory={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="textSecondary"
            label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </>
  );
}
