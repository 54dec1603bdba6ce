import { limits } from '@staff-messaging/contract/limits';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVoice } from '../../hooks/voice/useVoice';
import { timerText } from '../../i18n/format';
import { Button } from '../../ui';
import { LiveLevel } from './LiveLevel';
import { Panel } from './Panel';

export function LockedPanel({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useVoice();
  return (
    <Panel
      conversationId={conversationId}
      recording
      canSend
      icon={Lock}
      title={t('voice.handsFree')}
      detail={t('voice.max', { time: timerText(limits.voiceMaxMs) })}
      action={
        <Button
          variant="secondary"
          pill
          small
          icon={Pause}
          label={t('voice.pause')}
          onPress={recorder.pause}
        />
      }
    >
      <LiveLevel />
    </Panel>
  );
}
