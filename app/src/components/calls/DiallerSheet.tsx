import { readPhone } from '@staff-messaging/contract/phones';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCalls } from '../../hooks/calls/useCalls';
import { useOwnNumbers } from '../../hooks/calls/useOwnNumbers';
import { useMembership } from '../../hooks/useMembership';
import { space } from '../../theme';
import { Button, Sheet, TextField } from '../../ui';
import { DiallerSuggestions } from './DiallerSuggestions';
import { Keypad } from './Keypad';
import { NumberSelector } from './NumberSelector';

interface DiallerProps {
  onClose: () => void;
}

export function DiallerSheet({ open, onClose }: DiallerProps & { open: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('calls.dial')}>
      <Dialler onClose={onClose} />
    </Sheet>
  );
}

function Dialler({ onClose }: DiallerProps): ReactElement {
  const { t } = useTranslation();
  const { place } = useCalls();
  const { chosen } = useOwnNumbers();
  const { country } = useMembership().workspace;
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function edit(next: string | ((before: string) => string)): void {
    setTyped(next);
    setError(undefined);
  }

  function call(): void {
    const reading = readPhone(typed, country);
    if (!reading.ok) return setError(t(`contacts.phoneFault.${reading.reason}`));
    if (!chosen) return;
    onClose();
    void place(chosen, reading.e164);
  }

  // Suggestions are above the field, so that the keys stay under the thumb as they come and go.
  return (
    <>
      <NumberSelector />
      <DiallerSuggestions typed={typed} onPick={edit} />
      <TextField
        label={t('calls.nameOrNumber')}
        hideLabel
        placeholder={t('calls.nameOrNumber')}
        value={typed}
        error={error}
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={edit}
        onSubmitEditing={call}
        style={styles.field}
      />
      <Keypad
        onKey={(key) => edit((before) => before + key)}
        onErase={() => edit((before) => [...before.trimEnd()].slice(0, -1).join(''))}
      />
      <Button
        icon={Phone}
        label={t('calls.call')}
        disabled={!chosen || typed.trim() === ''}
        onPress={call}
        style={styles.call}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { textAlign: 'center', fontSize: 20, writingDirection: 'ltr' },
  call: { marginTop: space.xs },
});
