import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngines } from '../../auth/contexts';
import { useUnsent } from '../../hooks/useUnsent';
import { Button } from '../../ui';
import { AskFirst } from './AskFirst';

interface SignOutButtonProps {
  asLink?: boolean;
}

export function SignOutButton({ asLink }: SignOutButtonProps): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useEngines();
  const count = useUnsent().length;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={t('settings.signOut.action')}
        variant={asLink ? 'link' : 'dangerOutline'}
        icon={asLink ? undefined : LogOut}
        small={asLink}
        onPress={() => setAsking(true)}
      />
      <AskFirst
        open={asking}
        onClose={() => setAsking(false)}
        icon={LogOut}
        title={t('settings.signOut.title')}
        body={count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.body')}
        confirmLabel={t('settings.signOut.action')}
        danger={count > 0}
        action={signIn.signOut}
      />
    </>
  );
}
