import type { ReactElement } from 'react';
import { credentials, useSignInForm } from '../../auth/useSignInForm';
import { useSignInOptions } from '../../auth/useSignInOptions';
import type { Ending } from '../../state/sign-in';
import { schemaResolver } from '../../ui';
import { CodeScreen } from './CodeScreen';
import { PasswordScreen } from './PasswordScreen';

const resolver = schemaResolver(credentials);

interface SignInScreensProps {
  ending: Ending | null;
  lastEmail: string | null;
}

export function SignInScreens({ ending, lastEmail }: SignInScreensProps): ReactElement {
  const form = useSignInForm(lastEmail, resolver);
  const options = useSignInOptions();
  if (form.mailed) return <CodeScreen form={form} mailed={form.mailed} />;
  return <PasswordScreen form={form} options={options} ending={ending} />;
}
