import { CODE_RESEND_SEC, passwordSignIn } from '@staff-messaging/contract/auth';
import { useState } from 'react';
import { useForm, type Control, type Resolver } from 'react-hook-form';
import { useAttempt, type Attempt } from '../hooks/useAttempt';
import { useOffline } from '../hooks/useOffline';
import { useEngines } from './contexts';

export const credentials = passwordSignIn.pick({ email: true, password: true });

export interface Credentials {
  email: string;
  password: string;
}

export interface MailedCode {
  email: string;
  resendAt: number;
}

export interface SignInForm {
  control: Control<Credentials>;
  /** The two ways of signing in fail and are limited apart, so a lock on one leaves the other open. */
  password: Attempt;
  mailing: Attempt;
  /** Set while a code is to be entered. */
  mailed: MailedCode | null;
  submitPassword(): void;
  askForCode(): void;
  leaveCode(): void;
  focusPassword(): void;
}

/** Outlives both sign-in screens, so that going from one to the other loses nothing typed. */
export function useSignInForm(lastEmail: string | null, resolver: Resolver<Credentials>): SignInForm {
  const { signIn } = useEngines();
  const offline = useOffline();
  const form = useForm<Credentials>({ resolver, defaultValues: { email: lastEmail ?? '', password: '' } });
  const password = useAttempt();
  const mailing = useAttempt();
  const [lastMailed, setLastMailed] = useState<MailedCode | null>(null);
  const [enteringCode, setEnteringCode] = useState(false);

  async function mail(email: string): Promise<void> {
    // The code mailed a moment ago still works, and the server would not send another yet.
    if (lastMailed?.email !== email || Date.now() >= lastMailed.resendAt) {
      await signIn.requestCode(email);
      setLastMailed({ email, resendAt: Date.now() + CODE_RESEND_SEC * 1000 });
    }
    setEnteringCode(true);
  }

  async function askForCode(): Promise<void> {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    await mailing.run(() => mail(credentials.shape.email.parse(form.getValues('email'))));
  }

  const submit = form.handleSubmit((typed) =>
    password.run(() => signIn.withPassword(typed.email, typed.password)),
  );

  return {
    control: form.control,
    password,
    mailing,
    mailed: enteringCode ? lastMailed : null,
    submitPassword: () => void (offline || password.waiting || submit()),
    askForCode: () => void askForCode(),
    leaveCode: () => setEnteringCode(false),
    focusPassword: () => form.setFocus('password'),
  };
}
