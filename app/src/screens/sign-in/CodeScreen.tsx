import { CODE_DIGITS } from '@staff-messaging/contract/auth';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEngines } from '../../auth/contexts';
import type { MailedCode, SignInForm } from '../../auth/useSignInForm';
import { Backdrop } from '../../components/sign-in/Backdrop';
import { BackdropLink } from '../../components/sign-in/BackdropLink';
import { CodeBoxes } from '../../components/sign-in/CodeBoxes';
import { ResendCode } from '../../components/sign-in/ResendCode';
import { SignInNotice } from '../../components/sign-in/SignInNotice';
import { useAttempt } from '../../hooks/useAttempt';
import { useOffline } from '../../hooks/useOffline';
import { onHardwareBack } from '../../native/hardware-back';
import { space } from '../../theme';
import { Button, FieldError, IconButton, Txt } from '../../ui';

interface CodeScreenProps {
  form: SignInForm;
  mailed: MailedCode;
}

export function CodeScreen({ form, mailed }: CodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useEngines();
  const offline = useOffline();
  const attempt = useAttempt();
  const [code, setCode] = useState('');
  const { leaveCode, mailing } = form;
  useEffect(() => onHardwareBack(leaveCode), [leaveCode]);

  const mayVerify = (digits: string): boolean =>
    digits.length === CODE_DIGITS && !offline && !attempt.waiting;
  const verify = (digits: string): void => void attempt.run(() => signIn.withCode(mailed.email, digits));
  // A wrong code is emptied from the boxes, ready for the next.
  const shown = attempt.code === 'invalid_code' ? '' : code;
  const error = attempt.error ?? mailing.error;

  function type(digits: string): void {
    setCode(digits);
    if (!attempt.waiting) attempt.clear();
    if (mayVerify(digits)) verify(digits);
  }

  const top = (
    <>
      <View style={styles.back}>
        <IconButton icon={ArrowLeft} label={t('common.back')} variant="outline" mirror onPress={leaveCode} />
      </View>
      <SignInNotice />
    </>
  );
  return (
    <Backdrop top={top}>
      <View>
        <Txt variant="display" role="heading" style={styles.title}>
          {t('signIn.code.title')}
        </Txt>
        <Txt tone="inkSoft">{t('signIn.code.sentTo')}</Txt>
        <View style={styles.address}>
          <Txt weight={600} style={styles.email}>
            {mailed.email}
          </Txt>
          <BackdropLink label={t('signIn.code.change')} onPress={leaveCode} />
        </View>
      </View>
      <CodeBoxes value={shown} onChange={type} invalid={attempt.code === 'invalid_code'} />
      <FieldError error={error} />
      <ResendCode
        at={mailed.resendAt}
        disabled={offline || mailing.busy || mailing.waiting}
        onPress={form.askForCode}
      />
      <Button
        label={t('signIn.code.verify')}
        busy={attempt.busy}
        disabled={!mayVerify(shown)}
        onPress={() => verify(shown)}
      />
      <BackdropLink label={t('signIn.usePassword')} onPress={leaveCode} />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start' },
  title: { marginBottom: space.sm },
  address: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  email: { flexShrink: 1 },
});
