import type { SignInOptions } from '@staff-messaging/contract/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SignInForm } from '../../auth/useSignInForm';
import { LanguageChip } from '../../components/language/LanguageOpeners';
import { Backdrop } from '../../components/sign-in/Backdrop';
import { CredentialFields } from '../../components/sign-in/CredentialFields';
import { SignInNotice } from '../../components/sign-in/SignInNotice';
import { StaffNote } from '../../components/sign-in/StaffNote';
import { Welcome } from '../../components/sign-in/Welcome';
import { useOffline } from '../../hooks/useOffline';
import type { Ending } from '../../state/sign-in';
import { space } from '../../theme';
import { Button, Txt } from '../../ui';

interface PasswordScreenProps {
  form: SignInForm;
  options: SignInOptions;
  ending: Ending | null;
}

export function PasswordScreen({ form, options, ending }: PasswordScreenProps): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const { password, mailing } = form;
  return (
    <Backdrop
      top={
        <>
          <LanguageChip />
          <SignInNotice ending={ending} />
        </>
      }
      footer={<StaffNote customerServiceUrl={options.customerServiceUrl} />}
    >
      <Welcome title={t('signIn.title')} subtitle={t('signIn.subtitle')} />
      <CredentialFields form={form} />
      <View style={styles.buttons}>
        <Button
          label={t('signIn.title')}
          busy={password.busy}
          disabled={offline || password.waiting}
          onPress={form.submitPassword}
        />
        {options.emailCode && (
          <Button
            label={t('signIn.useCode')}
            variant="secondary"
            icon={KeyRound}
            busy={mailing.busy}
            disabled={offline || mailing.waiting}
            onPress={form.askForCode}
          />
        )}
      </View>
      <Txt variant="hint" tone="inkSoft" center>
        {offline ? t('signIn.offlineKept') : t('signIn.help')}
      </Txt>
    </Backdrop>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.md, marginVertical: space.sm } });
