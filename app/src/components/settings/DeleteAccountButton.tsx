import { foldText } from '@staff-messaging/contract/fold';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngines } from '../../auth/contexts';
import { Button, TextField } from '../../ui';
import { AskFirst } from './AskFirst';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useEngines();
  const [asking, setAsking] = useState(false);
  const [typed, setTyped] = useState('');
  const word = t('settings.deleteAccount.word');

  function ask(): void {
    setTyped('');
    setAsking(true);
  }

  return (
    <>
      <Button label={t('settings.deleteAccount.action')} variant="dangerLink" onPress={ask} />
      <AskFirst
        open={asking}
        onClose={() => setAsking(false)}
        icon={UserX}
        title={t('settings.deleteAccount.title')}
        body={t('settings.deleteAccount.body')}
        confirmLabel={t('common.delete')}
        confirmDisabled={foldText(typed.trim()) !== foldText(word)}
        danger
        action={signIn.deleteAccount}
      >
        <TextField
          label={t('settings.deleteAccount.prompt', { word })}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      </AskFirst>
    </>
  );
}
