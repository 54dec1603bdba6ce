import type { LiveCall } from '@staff-messaging/contract/calls';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Grip from 'lucide-react-native/icons/grip';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Loudspeaker from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CallStatus } from '../../components/calls/CallStatus';
import { Keypad } from '../../components/calls/Keypad';
import { PartyCard } from '../../components/calls/PartyCard';
import { RoundButton, RoundButtons } from '../../components/calls/RoundButton';
import { SecondCall } from '../../components/calls/SecondCall';
import { useCalls } from '../../hooks/calls/useCalls';
import { useShortWindow } from '../../hooks/useShortWindow';
import { keepLeftToRight } from '../../i18n/direction';
import type { HeldCall } from '../../state/calls/call-state';
import { BAR_GROWTH } from '../../theme';
import { IconButton, Txt } from '../../ui';

const SHOWN_DIGITS = 18;

interface HeldCallScreenProps {
  call: HeldCall;
  second: LiveCall | undefined;
  onMinimise: () => void;
}

export function HeldCallScreen({ call, second, onMinimise }: HeldCallScreenProps): ReactElement {
  const { t } = useTranslation();
  const { hangUp, setMuted, setSpeaker, sendDigit } = useCalls();
  const [keypad, setKeypad] = useState(false);
  const { muted, speaker, digits, phase } = call;
  const short = useShortWindow();
  const keypadButton = (
    <RoundButton
      icon={Grip}
      label={t('calls.keypad')}
      selected={keypad}
      disabled={phase !== 'active'}
      onPress={() => setKeypad(!keypad)}
    />
  );
  const hangUpButton = (
    <RoundButton icon={PhoneOff} fill="dangerFill" label={t('calls.hangUp')} onPress={hangUp} />
  );
  return (
    <>
      {second ? (
        <SecondCall call={second} />
      ) : (
        <IconButton icon={ChevronDown} tone="ink" label={t('calls.minimise')} onPress={onMinimise} />
      )}
      <PartyCard call={call} compact={keypad || (short && second !== undefined)}>
        <CallStatus
          call={call}
          variant="subheading"
          center
          maxFontSizeMultiplier={BAR_GROWTH}
          timerStyle={!keypad && styles.timer}
        />
        {keypad && (
          <Txt variant="title" weight={500} tabular center numberOfLines={1} style={styles.digits}>
            {keepLeftToRight(digits.slice(-SHOWN_DIGITS))}
          </Txt>
        )}
      </PartyCard>
      {keypad && <Keypad onKey={sendDigit} />}
      {keypad && short ? (
        <RoundButtons>
          {keypadButton}
          {hangUpButton}
        </RoundButtons>
      ) : (
        <>
          <RoundButtons>
            <RoundButton
              icon={MicOff}
              label={t('calls.mute')}
              selected={muted}
              onPress={() => setMuted(!muted)}
            />
            {keypadButton}
            <RoundButton
              icon={Loudspeaker}
              label={t('calls.speaker')}
              selected={speaker}
              onPress={() => setSpeaker(!speaker)}
            />
          </RoundButtons>
          <RoundButtons>{hangUpButton}</RoundButtons>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timer: { fontSize: 36, lineHeight: 44 },
  digits: { minHeight: 30 },
});
