import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInForm } from '../../auth/useSignInForm';
import { useOffline } from '../../hooks/useOffline';
import { fieldErrorText } from '../../i18n/errors';
import { FormField, IconButton } from '../../ui';

interface CredentialFieldsProps {
  form: SignInForm;
}

export function CredentialFields({ form }: CredentialFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, password, mailing } = form;
  const [shown, setShown] = useState(false);
  // Offline, the banner says it all.
  const offline = useOffline();

  function emailChanged(): void {
    password.clear();
    mailing.clear();
  }

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        icon={Mail}
        error={offline ? undefined : mailing.error}
        errorFor={(code) => (code === 'invalid' ? t('signIn.emailInvalid') : fieldErrorText(code))}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={emailChanged}
        onSubmitEditing={form.focusPassword}
      />
      <FormField
        control={control}
        name="password"
        label={t('signIn.password')}
        icon={Lock}
        error={offline ? undefined : password.error}
        secureTextEntry={!shown}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={password.waiting ? undefined : password.clear}
        onSubmitEditing={form.submitPassword}
        trailing={
          <IconButton
            icon={shown ? EyeOff : Eye}
            label={shown ? t('signIn.hidePassword') : t('signIn.showPassword')}
            tone="inkFaint"
            onPress={() => setShown(!shown)}
          />
        }
      />
    </>
  );
}
