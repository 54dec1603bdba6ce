import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalls } from '../../hooks/calls/useCalls';
import { useOwnNumbers } from '../../hooks/calls/useOwnNumbers';
import { Banner, Button, Sheet, Txt } from '../../ui';
import { NumberSelector } from './NumberSelector';
import { phoneText } from './wording';

interface CallSheet {
  /** Calls at once where there is nothing to choose. Otherwise the sheet asks, or says why it can't be done. */
  call(phones: readonly string[]): void;
  sheet: ReactElement;
}

export function useCallSheet(): CallSheet {
  const { t } = useTranslation();
  const { place } = useCalls();
  const { numbers, chosen, off } = useOwnNumbers();
  const [asking, setAsking] = useState({ open: false, phones: [] as readonly string[] });
  const close = (): void => setAsking({ ...asking, open: false });

  function call(phones: readonly string[]): void {
    const [only] = phones;
    if (chosen && only && phones.length === 1 && numbers.length === 1) void place(chosen, only);
    else setAsking({ open: true, phones });
  }

  const buttons = asking.phones.map((phone, position) => (
    <Button
      key={phone}
      variant={position === 0 ? 'primary' : 'soft'}
      icon={Phone}
      label={t('calls.callNamed', { name: phoneText(phone) })}
      disabled={!chosen}
      onPress={() => {
        close();
        if (chosen) void place(chosen, phone);
      }}
    />
  ));
  const sheet = (
    <Sheet open={asking.open} onClose={close} title={t('calls.call')} footer={buttons}>
      {buttons.length === 0 ? (
        <Banner inset icon={PhoneOff} title={t('calls.off.noPhone')} />
      ) : (
        <>
          {!off && (
            <Txt variant="label" tone="inkSoft">
              {t('calls.from')}
            </Txt>
          )}
          <NumberSelector />
        </>
      )}
    </Sheet>
  );
  return { call, sheet };
}
