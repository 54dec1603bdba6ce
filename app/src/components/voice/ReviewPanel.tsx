import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraftPlayback } from '../../hooks/voice/useDraftPlayback';
import { useVoice } from '../../hooks/voice/useVoice';
import type { Draft } from '../../state/drafts';
import { Button } from '../../ui';
import { NotePlayer } from './NotePlayer';
import { Panel } from './Panel';
import { positionText } from './position-text';

interface ReviewPanelProps {
  draft: Draft;
  /** The note can then be heard and deleted, but not sent or added to. */
  windowClosed: boolean;
}

export function ReviewPanel({ draft, windowClosed }: ReviewPanelProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useVoice();
  const { workspaceId, conversationId, durationMs = 0, waveform } = draft;
  const playback = useDraftPlayback(draft);

  return (
    <Panel
      conversationId={conversationId}
      canSend={!windowClosed}
      icon={Headphones}
      title={windowClosed ? t('voice.kept') : t('voice.review')}
      detail={playback.failed ? t('voice.unplayable') : positionText(playback.positionMs, durationMs)}
      action={
        <Button
          variant="secondary"
          pill
          small
          icon={Mic}
          label={t('voice.keepRecording')}
          disabled={windowClosed}
          onPress={() => recorder.start({ workspaceId, conversationId }, 'locked')}
          style={styles.more}
        />
      }
    >
      <NotePlayer playback={playback} durationMs={durationMs} waveform={waveform} />
    </Panel>
  );
}

const styles = StyleSheet.create({ more: { flexShrink: 1 } });
