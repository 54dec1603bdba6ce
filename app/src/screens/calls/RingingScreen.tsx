import type { LiveCall } from '@staff-messaging/contract/calls';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PartyCard } from '../../components/calls/PartyCard';
import { RoundButton, RoundButtons } from '../../components/calls/RoundButton';
import { useCalls } from '../../hooks/calls/useCalls';
import { LiveTxt } from '../../ui';

export function RingingScreen({ call }: { call: LiveCall }): ReactElement {
  const { t } = useTranslation();
  const { accept, decline } = useCalls();
  return (
    <>
      <PartyCard call={{ ...call, farE164: call.fromE164 }}>
        <LiveTxt variant="subheading" tone="accent" center>
          {t('notifications.incoming')}
        </LiveTxt>
      </PartyCard>
      <RoundButtons>
        <RoundButton
          icon={PhoneOff}
          fill="dangerFill"
          label={t('calls.decline')}
          onPress={() => decline(call.id)}
        />
        <RoundButton
          icon={Phone}
          fill="goodFill"
          label={t('calls.accept')}
          onPress={() => void accept(call.id)}
        />
      </RoundButtons>
    </>
  );
}
